/** Paths are relative to the project root, where npm runs scripts. */
import { join } from 'node:path';

export const CACHE_DIRECTORY = '.cache/character';
export const PREVIEW_DIRECTORY = '.cache/previews';
export const MOVEMENT_ASSET_DIRECTORY = 'assets/movements';
export const COACH_ASSET_DIRECTORY = 'assets/coach';
export const ASSET_MAP_DIRECTORY = 'src/catalog/media/generated';
export const CONTACT_SHEET_DIRECTORY = 'docs/images';
export const MANIFEST_DIRECTORY = 'scripts/media/manifests';

export function getVideoPath(clipId: string): string {
  return join(MOVEMENT_ASSET_DIRECTORY, `${clipId}.mp4`);
}

export function getStillPath(clipId: string): string {
  return join(MOVEMENT_ASSET_DIRECTORY, `${clipId}.webp`);
}
