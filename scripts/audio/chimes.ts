import { INSTRUMENTS, synthesizeNote } from './instruments';
import { parsePitch } from './pitch';
import { applyReverb } from './reverb';
import { createSignal, applyFadeOut, mixSamples, type StereoSignal } from './signal';

interface Chime {
  pitches: string[];
  intervalSec: number;
  /** Time in which each note dies away. */
  ringSec: number;
}

const TAIL_SEC = 0.3;
const NOTE_GAIN = 0.5;
const REVERB = { decaySec: 1.2, wetGain: 0.08, isLoop: false };

/** G, A and D belong to the keys of all three loops. A step starts on a rising pair and ends on one lower note. */
export const CHIMES: Record<string, Chime> = {
  'step-start': { pitches: ['A5', 'D6'], intervalSec: 0.14, ringSec: 0.9 },
  'step-end': { pitches: ['D5'], intervalSec: 0, ringSec: 1.2 },
  'session-end': { pitches: ['D5', 'G5', 'A5', 'D6'], intervalSec: 0.2, ringSec: 2.4 },
};

export function renderChime({ pitches, intervalSec, ringSec }: Chime): StereoSignal {
  const signal = createSignal((pitches.length - 1) * intervalSec + ringSec + TAIL_SEC);
  pitches.forEach((pitch, index) => {
    const samples = synthesizeNote({ ...INSTRUMENTS.bell, releaseSec: ringSec }, parsePitch(pitch), 0);
    mixSamples(signal, samples, index * intervalSec, NOTE_GAIN, 0);
  });
  return applyFadeOut(applyReverb(signal, REVERB), TAIL_SEC);
}
