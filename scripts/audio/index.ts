/** Entry point of `npm run audio`: synthesizes the music loops and the chimes. */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { CHIMES, renderChime } from './chimes';
import { writeAudio } from './ffmpeg';
import { renderMusic } from './music';
import { SCORES } from './scores';
import { SAMPLE_RATE, type StereoSignal } from './signal';

const OUTPUT_DIRECTORY = 'assets/audio';
const MUSIC_LUFS = -23;
const CHIME_LUFS = -18;

function writeAsset(name: string, signal: StereoSignal, targetLufs: number): void {
  const outputPath = join(OUTPUT_DIRECTORY, `${name}.m4a`);
  const { lufs, truePeakDb } = writeAudio(signal, targetLufs, outputPath);
  console.log(
    `${outputPath}: ${(signal.left.length / SAMPLE_RATE).toFixed(1)} s, ${lufs} LUFS, peak ${truePeakDb} dBTP`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, chime] of Object.entries(CHIMES)) writeAsset(`chime-${name}`, renderChime(chime), CHIME_LUFS);
for (const [name, score] of Object.entries(SCORES)) writeAsset(`music-${name}`, renderMusic(score), MUSIC_LUFS);
