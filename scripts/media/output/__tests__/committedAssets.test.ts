import { readdirSync, statSync } from 'node:fs';

import { MOVEMENTS } from '@/catalog';
import { getMovementStill, getMovementVideo } from '@/catalog/media';

import { CLIPS, CLIPS_BY_STYLE } from '../../clips';
import { getVideoPath, MOVEMENT_ASSET_DIRECTORY } from '../../paths';
import { isClipStale } from '../manifest';

const MAX_TOTAL_VIDEO_BYTES = 30_000_000;

const clipIds = CLIPS.map(({ id }) => id);
const movementIds = MOVEMENTS.map(({ id }) => id);

test('clips and catalog movements correspond one to one', () => {
  expect(clipIds.toSorted()).toEqual(movementIds.toSorted());
});

test.each(Object.entries(CLIPS_BY_STYLE))('no %s clip needs `npm run media`', (style, clips) => {
  expect(clips.filter((clip) => isClipStale(style, clip)).map(({ id }) => id)).toEqual([]);
});

test('every file in the asset directory belongs to a clip', () => {
  const expectedNames = clipIds.flatMap((id) => [`${id}.mp4`, `${id}.webp`]);
  const names = readdirSync(MOVEMENT_ASSET_DIRECTORY).filter((name) => !name.startsWith('.'));
  expect(names.filter((name) => !expectedNames.includes(name))).toEqual([]);
});

test('the app bundles a video and a still for every movement', () => {
  expect(movementIds.filter((id) => !getMovementVideo(id) || !getMovementStill(id))).toEqual([]);
});

test('the videos total at most 30 MB', () => {
  const totalBytes = clipIds.reduce((total, id) => total + statSync(getVideoPath(id)).size, 0);
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_VIDEO_BYTES);
});
