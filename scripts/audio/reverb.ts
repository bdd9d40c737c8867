/** Feedback delay network with a Householder matrix and a low-pass filter in each line. */
import { SAMPLE_RATE, type StereoSignal } from './signal';

interface ReverbOptions {
  /** Time in which the tail falls by 60 dB. */
  decaySec: number;
  wetGain: number;
  /** Whether the tail of the signal's end continues at its start. */
  isLoop: boolean;
}

/** Prime lengths in samples, so that the echoes do not coincide. */
const DELAY_LENGTHS = [1153, 1373, 1597, 1867, 2129, 2417, 2729, 3067, 3433, 3821, 4243, 4691];
const LOW_PASS_COEFFICIENT = 0.55;

export function applyReverb(input: StereoSignal, { decaySec, wetGain, isLoop }: ReverbOptions): StereoSignal {
  const { length } = input.left;
  const output = { left: input.left.slice(), right: input.right.slice() };
  const lines = DELAY_LENGTHS.map((delayLength, index) => ({
    buffer: new Float32Array(delayLength),
    gain: 10 ** ((-3 * delayLength) / (decaySec * SAMPLE_RATE)),
    source: index % 2 === 0 ? input.left : input.right,
    target: index % 2 === 0 ? output.left : output.right,
    sign: index % 4 < 2 ? 1 : -1,
    filtered: 0,
  }));
  // A loop first runs the network over its own end without output, which leaves that tail in the lines.
  const warmUpLength = isLoop ? Math.min(length, Math.round(2 * decaySec * SAMPLE_RATE)) : 0;
  for (let step = 0; step < warmUpLength + length; step++) {
    const index = (step - warmUpLength + length) % length;
    let sum = 0;
    for (const line of lines) {
      line.filtered += LOW_PASS_COEFFICIENT * (line.gain * line.buffer[step % line.buffer.length] - line.filtered);
      sum += line.filtered;
    }
    for (const line of lines) {
      line.buffer[step % line.buffer.length] =
        line.filtered - (2 * sum) / lines.length + line.sign * line.source[index];
      if (step >= warmUpLength) line.target[index] += wetGain * line.filtered;
    }
  }
  return output;
}
