import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import { VIDEO_SIZE } from '../render/framing';
import type { RgbaImage } from '../render/renderer';
import { FRAME_RATE } from '../rig/timeline';

/** Encodes one H.264 GOP. The zones raise the quality on both sides of the loop seam. */
export async function encodeVideo(
  frameCount: number,
  renderFrame: (index: number) => RgbaImage,
  outputPath: string,
): Promise<void> {
  const lastIndex = frameCount - 1;
  const options = [
    `-y -v error -f rawvideo -pixel_format rgba -video_size ${VIDEO_SIZE.width}x${VIDEO_SIZE.height}`,
    `-framerate ${FRAME_RATE} -i - -filter_threads 1`,
    '-vf scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p',
    '-c:v libx264 -threads 1 -preset slow -tune animation -crf 23 -profile:v high -level 3.1',
    `-x264-params keyint=infinite:scenecut=0:zones=0,0,q=16/${lastIndex},${lastIndex},q=16`,
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
    '-movflags +faststart -an',
  ];
  const ffmpeg = spawn('ffmpeg', [...options.join(' ').split(' '), outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  function* generateFrames() {
    for (let index = 0; index < frameCount; index++) yield Buffer.from(renderFrame(index).pixels.buffer);
  }
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(generateFrames, ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while writing ${outputPath}`);
}
