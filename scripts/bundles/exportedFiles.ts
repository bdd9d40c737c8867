import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

/** Reads what `npm run export:native` wrote for `platform`. */
export function readPlatformMetadata(platform: Platform): PlatformMetadata {
  return readExportedJson<{ fileMetadata: Record<Platform, PlatformMetadata> }>('metadata.json').fileMetadata[platform];
}

/** Returns the path of each module in the bundle, from the project's root and with a leading slash. */
export function listBundleSources(platform: Platform): string[] {
  return readExportedJson<{ sources: string[] }>(`${readPlatformMetadata(platform).bundle}.map`).sources;
}

export function getExportedByteCount(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}
