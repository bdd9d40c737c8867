/** Records which data each committed clip was rendered from. There is one manifest per style. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getStillPath, getVideoPath, MANIFEST_DIRECTORY } from '../paths';
import { encodePose, extendPose } from '../rig/channels';
import type { Clip } from '../rig/format';

/** Increment this after a change to the character, solver, renderer or encoder that should reach every clip. */
const RENDERER_VERSION = 1;

/** Hashes by clip id. */
type Manifest = Record<string, string>;

/** Hashes the resolved values, so that restructuring a clip's source does not make it stale. */
export function computeClipHash(clip: Clip): string {
  const keyframes = clip.keyframes.map((keyframe) => {
    const pose = extendPose(clip.base, keyframe);
    const { holdSec = 0, transitionSec = 0, steppingLimbs, slidingLimbs, breath } = keyframe;
    const lists = [pose.contacts, pose.selfContacts, steppingLimbs, slidingLimbs].map((list = []) => list.toSorted());
    return [encodePose(pose), lists, holdSec, transitionSec, breath];
  });
  const { camera, posterSec = 0, oscillation, hasClosedEyes = false } = clip;
  const values = [
    RENDERER_VERSION,
    keyframes,
    [camera.azimuth, camera.elevation, posterSec, hasClosedEyes],
    oscillation && [oscillation.count, encodePose(oscillation.amplitude)],
  ];
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 16);
}

function getManifestPath(style: string): string {
  return join(MANIFEST_DIRECTORY, `${style}.json`);
}

export function readManifest(style: string): Manifest {
  const path = getManifestPath(style);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
}

export function writeManifest(style: string, manifest: Manifest): void {
  mkdirSync(MANIFEST_DIRECTORY, { recursive: true });
  writeFileSync(getManifestPath(style), `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}

export function hasRenderedFiles(clipId: string): boolean {
  return existsSync(getVideoPath(clipId)) && existsSync(getStillPath(clipId));
}

export function isClipStale(style: string, clip: Clip): boolean {
  return !hasRenderedFiles(clip.id) || readManifest(style)[clip.id] !== computeClipHash(clip);
}
