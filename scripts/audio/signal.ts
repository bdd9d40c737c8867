export const SAMPLE_RATE = 44_100;

export interface StereoSignal {
  left: Float32Array;
  right: Float32Array;
}

/** AAC pads its last frame with silence, so a gapless loop needs a whole number of frames. */
const AAC_FRAME_LENGTH = 1024;

/** Returns silence of at least `durationSec`. */
export function createSignal(durationSec: number): StereoSignal {
  const length = Math.ceil((durationSec * SAMPLE_RATE) / AAC_FRAME_LENGTH) * AAC_FRAME_LENGTH;
  return { left: new Float32Array(length), right: new Float32Array(length) };
}

/** Adds `samples` to `signal`, wrapping around its end. `pan` runs from -1 (left) to 1 (right). */
export function mixSamples(
  signal: StereoSignal,
  samples: Float32Array,
  startSec: number,
  gain: number,
  pan: number,
): void {
  const angle = ((pan + 1) * Math.PI) / 4;
  const leftGain = gain * Math.cos(angle);
  const rightGain = gain * Math.sin(angle);
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  for (let index = 0; index < samples.length; index++) {
    const targetIndex = (startIndex + index) % signal.left.length;
    signal.left[targetIndex] += leftGain * samples[index];
    signal.right[targetIndex] += rightGain * samples[index];
  }
}

/** Rises from 0 to 1 with zero slope at both ends, so that a fade has no click. */
export function computeFade(progress: number): number {
  return progress >= 1 ? 1 : progress * progress * (3 - 2 * progress);
}

export function applyFadeOut(signal: StereoSignal, durationSec: number): StereoSignal {
  const [left, right] = [signal.left, signal.right].map((channel) =>
    channel.map((sample, index) => sample * computeFade((channel.length - 1 - index) / (durationSec * SAMPLE_RATE))),
  );
  return { left, right };
}
