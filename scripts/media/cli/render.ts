import { rmSync, statSync } from 'node:fs';

import type { Character } from '../character/rigCharacter';
import { CLIPS, CLIPS_BY_STYLE } from '../clips';
import { checkClip, solveClip, type SolvedClip } from './check';
import { writeAssetMap } from '../output/assetMap';
import { encodeVideo } from '../output/encodeVideo';
import { convertToCanvas, writeImage } from '../output/images';
import { computeClipHash, hasRenderedFiles, isClipStale, readManifest, writeManifest } from '../output/manifest';
import { getStillPath, getVideoPath } from '../paths';
import { createClipRenderer } from '../render/renderer';
import type { Clip } from '../rig/format';
import { sampleTimeline } from '../rig/timeline';

async function writeClipFiles(character: Character, { timeline, frames, shot }: SolvedClip): Promise<void> {
  const { id, posterSec = 0 } = timeline.clip;
  const { renderStill, renderVideoFrame } = createClipRenderer(character, timeline, shot);
  writeImage(convertToCanvas(renderStill(sampleTimeline(timeline, posterSec))), getStillPath(id));
  await encodeVideo(frames.length, (index) => renderVideoFrame(frames[index]), getVideoPath(id));
  console.log(`  ${timeline.duration.toFixed(1)} s, ${Math.round(statSync(getVideoPath(id)).size / 1000)} kB`);
}

/** Adds `newHashes` to the style's manifest and asset map, and deletes the files of clips that no longer exist. */
async function updateIndexes(style: string, newHashes: Record<string, string> = {}): Promise<void> {
  const entries = Object.entries({ ...readManifest(style), ...newHashes });
  for (const [id] of entries.filter(([id]) => !CLIPS.some((clip) => clip.id === id))) {
    for (const path of [getVideoPath(id), getStillPath(id)]) rmSync(path, { force: true });
  }
  const manifest = Object.fromEntries(
    entries.filter(([id]) => hasRenderedFiles(id) && CLIPS_BY_STYLE[style].some((clip) => clip.id === id)),
  );
  writeManifest(style, manifest);
  await writeAssetMap(style, Object.keys(manifest));
}

/** Renders each of `clips` that is stale and passes the checks. */
export async function renderClips(character: Character, clips: Clip[], isForced: boolean): Promise<void> {
  for (const [style, styleClips] of Object.entries(CLIPS_BY_STYLE)) {
    await updateIndexes(style);
    for (const clip of styleClips) {
      if (!clips.includes(clip) || !(isForced || isClipStale(style, clip))) continue;
      const solvedClip = solveClip(character, clip);
      if (!checkClip(character, solvedClip)) continue;
      await writeClipFiles(character, solvedClip);
      await updateIndexes(style, { [clip.id]: computeClipHash(clip) });
    }
  }
}
