import { CHIMES, renderChime } from '../chimes';
import { synthesizeNote } from '../instruments';
import { parsePitch } from '../pitch';
import { applyReverb } from '../reverb';
import { createSignal, mixSamples, SAMPLE_RATE } from '../signal';

const SINE = { attackSec: 0.01, releaseSec: 0.1, partials: [[1, 1, 10]] };

test.each([
  ['A4', 440],
  ['A3', 220],
  ['C4', 261.63],
  ['F#5', 739.99],
  ['Bb2', 116.54],
])('%s is %d Hz', (pitch, expectedFrequency) => {
  expect(parsePitch(pitch)).toBeCloseTo(expectedFrequency, 1);
});

test('a note has the requested frequency', () => {
  const samples = synthesizeNote(SINE, 440, 0.9);
  const cycleCount = samples.filter((sample, index) => sample < 0 && samples[index - 1] >= 0).length;
  expect(cycleCount / (samples.length / SAMPLE_RATE)).toBe(440);
});

test('a note and its reverb cross the loop seam without a discontinuity', () => {
  const signal = createSignal(1);
  mixSamples(signal, synthesizeNote(SINE, 110, 0.5), 0.7, 1, 0);
  const { left } = applyReverb(signal, { decaySec: 0.5, wetGain: 1, isLoop: true });
  const extrapolated = 2 * left.at(-1) - left.at(-2);
  expect(Math.abs(left[0])).toBeGreaterThan(0.05);
  expect(left[0]).toBeCloseTo(extrapolated, 2);
});

test('a chime starts and ends in silence', () => {
  const { left } = renderChime(CHIMES['step-start']);
  expect(left.some((sample) => sample > 0.1)).toBe(true);
  expect([left[0], left.at(-1)].map(Math.abs)).toEqual([0, 0]);
});
