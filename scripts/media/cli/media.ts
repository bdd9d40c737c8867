/** Entry point of `npm run media`. docs/media.md describes the commands. */
import { parseArgs } from 'node:util';

import { loadCharacter } from '../character/loadCharacter';
import { selectClips } from '../clips';
import { PREVIEW_DIRECTORY } from '../paths';
import { checkClip, solveClip } from './check';
import { writePortraits } from './coach';
import { inspectClip } from './inspect';
import { renderClips } from './render';
import { writeBlindFilmstrips, writeContactSheets, writePreview, type TileOptions } from './sheets';

const DEFAULT_TILE_WIDTH = 400;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string' },
    width: { type: 'string' },
    frames: { type: 'string' },
    time: { type: 'string' },
    azimuth: { type: 'string' },
    elevation: { type: 'string' },
    force: { type: 'boolean', default: false },
    verbose: { type: 'boolean', default: false },
  },
});

function parseNumbers(name: 'width' | 'frames' | 'time' | 'azimuth' | 'elevation', minimum: number, maximum: number) {
  return values[name]?.split(',').map((text) => {
    const value = Number(text);
    if (value >= minimum && value <= maximum) return value;
    throw new Error(`--${name} is "${text}"; expected a number from ${minimum} to ${maximum}`);
  });
}

function parseTileOptions(): TileOptions {
  return {
    width: Math.round(parseNumbers('width', 100, 2000)?.[0] ?? DEFAULT_TILE_WIDTH),
    frameCount: parseNumbers('frames', 1, 100)?.[0],
    times: parseNumbers('time', 0, 600),
    azimuths: parseNumbers('azimuth', -360, 360),
    elevation: parseNumbers('elevation', 0, 89)?.[0],
  };
}

const [command = 'render', ...selectors] = positionals;
const clips = selectClips(selectors);
const character = await loadCharacter();
const commands: Record<string, () => unknown> = {
  check: () => clips.forEach((clip) => checkClip(character, solveClip(character, clip), values.verbose)),
  inspect: () => clips.forEach((clip) => inspectClip(clip, values.verbose)),
  preview: () => writePreview(character, clips, parseTileOptions(), values.output ?? PREVIEW_DIRECTORY),
  render: () => renderClips(character, clips, values.force),
  coach: () => writePortraits(character),
  sheets: () => writeContactSheets(character, clips, values.output),
  blind: () => writeBlindFilmstrips(character, clips, values.output ?? PREVIEW_DIRECTORY),
};
if (!Object.hasOwn(commands, command)) {
  throw new Error(`Unknown command "${command}"; expected one of ${Object.keys(commands).join(', ')}`);
}
await commands[command]();
