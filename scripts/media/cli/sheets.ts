/** Images for review: previews, contact sheets and unlabelled filmstrips. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Character } from '../character/rigCharacter';
import { CLIPS_BY_STYLE } from '../clips';
import { composeGrid, writeImage, type Tile } from '../output/images';
import { CONTACT_SHEET_DIRECTORY } from '../paths';
import { computeShot, sampleSweptPoints } from '../render/framing';
import { createClipRenderer } from '../render/renderer';
import type { Clip } from '../rig/format';
import { buildTimeline, sampleTimeline, type Timeline } from '../rig/timeline';

export interface TileOptions {
  width: number;
  /** Evenly spaced frames. Without `frameCount` and `times`, the tiles show the keyframes. */
  frameCount?: number;
  times?: number[];
  azimuths?: number[];
  elevation?: number;
}

const MAX_SHEET_WIDTH = 1620;
const CONTACT_SHEET = { tileWidth: 264, columnCount: 6, webpQuality: 80 };
const BLIND_FILMSTRIP = { tileWidth: 360, frameCount: 8, columnCount: 4 };

function selectTimes({ keyframes, duration }: Timeline, { frameCount, times }: TileOptions): number[] {
  if (times) return times.map((time) => time % duration);
  if (frameCount) return Array.from({ length: frameCount }, (_, index) => (index * duration) / frameCount);
  const keyframeTimes = keyframes.map(({ start }) => start);
  if (keyframes.length !== 2) return keyframeTimes;
  const { holdSec, transitionSec } = keyframes[0];
  return [0, 0.4, 0.6, 1].map((progress) => holdSec + progress * transitionSec);
}

function renderTiles(character: Character, clip: Clip, options: TileOptions): Tile[] {
  const timeline = buildTimeline(clip);
  const points = sampleSweptPoints(character, timeline);
  const frames = selectTimes(timeline, options).map((time) => sampleTimeline(timeline, time));
  return (options.azimuths ?? [clip.camera.azimuth]).flatMap((azimuth) => {
    const shot = computeShot(points, { azimuth, elevation: options.elevation ?? clip.camera.elevation });
    const { renderStill } = createClipRenderer(character, timeline, shot, options.width);
    return frames.map((frame) => ({ image: renderStill(frame), label: `${clip.id} · ${frame.time.toFixed(1)} s` }));
  });
}

export function writePreview(character: Character, clips: Clip[], options: TileOptions, outputDirectory: string): void {
  const tiles = clips.flatMap((clip) => renderTiles(character, clip, options));
  const outputPath = join(outputDirectory, `${clips[0].id}${clips.length > 1 ? `+${clips.length - 1}` : ''}.png`);
  writeImage(composeGrid(tiles, Math.max(1, Math.floor(MAX_SHEET_WIDTH / options.width))), outputPath);
  console.log(outputPath);
}

export function writeContactSheets(
  character: Character,
  clips: Clip[],
  outputDirectory = CONTACT_SHEET_DIRECTORY,
): void {
  for (const [style, styleClips] of Object.entries(CLIPS_BY_STYLE)) {
    if (!styleClips.some((clip) => clips.includes(clip))) continue;
    const tiles = styleClips.map((clip) => {
      const [{ image }] = renderTiles(character, clip, {
        width: CONTACT_SHEET.tileWidth,
        times: [clip.posterSec ?? 0],
      });
      return { image, label: clip.id };
    });
    const outputPath = join(outputDirectory, `movements-${style}.webp`);
    writeImage(composeGrid(tiles, CONTACT_SHEET.columnCount), outputPath, CONTACT_SHEET.webpQuality);
    console.log(outputPath);
  }
}

/** Writes `filmstrips/<number>.png` in random order, and the clip id of each number to `answer-key.json`. */
export function writeBlindFilmstrips(character: Character, clips: Clip[], outputDirectory: string): void {
  const shuffled = clips
    .map((clip) => ({ clip, rank: Math.random() }))
    .sort((first, second) => first.rank - second.rank);
  const answerKey = shuffled.map(({ clip }, index) => {
    const number = String(index + 1).padStart(3, '0');
    const tiles = renderTiles(character, clip, {
      width: BLIND_FILMSTRIP.tileWidth,
      frameCount: BLIND_FILMSTRIP.frameCount,
    });
    const numberedTiles = tiles.map(({ image }, frameIndex) => ({ image, label: `${number}.${frameIndex + 1}` }));
    writeImage(
      composeGrid(numberedTiles, BLIND_FILMSTRIP.columnCount),
      join(outputDirectory, 'filmstrips', `${number}.png`),
    );
    return { number, id: clip.id };
  });
  writeFileSync(join(outputDirectory, 'answer-key.json'), JSON.stringify(answerKey, null, 2));
  console.log(outputDirectory);
}
