import { spawnSync } from 'node:child_process';

import { SAMPLE_RATE, type StereoSignal } from './signal';

const BIT_RATE = '96k';
const RAW_INPUT_ARGUMENTS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2', '-i', '-'];

/** Returns ffmpeg's log. */
function runFfmpeg(ffmpegArguments: string[], input?: Float32Array): string {
  const { error, status, stderr } = spawnSync('ffmpeg', ['-y', '-hide_banner', '-nostats', ...ffmpegArguments], {
    input,
    encoding: 'utf8',
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`ffmpeg exited with code ${status}: ${stderr}`);
  return stderr;
}

function measureLoudness(inputArguments: string[], input?: Float32Array) {
  const log = runFfmpeg([...inputArguments, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'], input);
  const match = /I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(log.slice(log.lastIndexOf('Summary')));
  if (!match) throw new Error(`The ffmpeg log has no ebur128 summary: ${log}`);
  return { lufs: Number(match[1]), truePeakDb: Number(match[2]) };
}

/** Encodes `signal` as AAC at `targetLufs`, and returns the measured loudness of the file. */
export function writeAudio({ left, right }: StereoSignal, targetLufs: number, outputPath: string) {
  const interleaved = new Float32Array(left.length * 2);
  for (let index = 0; index < left.length; index++) {
    interleaved[index * 2] = left[index];
    interleaved[index * 2 + 1] = right[index];
  }
  const gainDb = targetLufs - measureLoudness(RAW_INPUT_ARGUMENTS, interleaved).lufs;
  const encoderArguments = [
    '-c:a',
    'aac',
    '-b:a',
    BIT_RATE,
    '-movflags',
    '+faststart',
    '-movie_timescale',
    String(SAMPLE_RATE),
  ];
  runFfmpeg([...RAW_INPUT_ARGUMENTS, '-af', `volume=${gainDb}dB`, ...encoderArguments, outputPath], interleaved);
  return measureLoudness(['-i', outputPath]);
}
