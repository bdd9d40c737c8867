/** Arranges a score and renders it as a loop. */
import { INSTRUMENTS, synthesizeNote, type Instrument } from './instruments';
import { parsePitch } from './pitch';
import { applyReverb } from './reverb';
import type { Chord, Score } from './scores';
import { createSignal, mixSamples, type StereoSignal } from './signal';

interface Note {
  instrument: Instrument;
  frequency: number;
  /** Relative to the start of the chord. */
  startBeat: number;
  beatCount: number;
  gain: number;
  pan: number;
}

const REVERB_GAIN = 0.16;
const MAX_TIMING_OFFSET_SEC = 0.012;
const MAX_GAIN_REDUCTION = 0.2;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function countBeats([, , melody]: Chord): number {
  return melody.split(' ').length;
}

function arrangeMelody(score: Score, chord: Chord): Note[] {
  const [, , melody] = chord;
  const onsets = melody
    .split(' ')
    .flatMap((token, beat) => token.split(',').map((pitch, half) => ({ pitch, startBeat: beat + half / 2 })))
    .filter(({ pitch }) => pitch !== '-');
  return onsets.map(({ pitch, startBeat }, index) => ({
    instrument: score.melodyInstrument,
    frequency: parsePitch(pitch),
    startBeat,
    beatCount: (onsets[index + 1]?.startBeat ?? countBeats(chord)) - startBeat,
    gain: score.gains.melody,
    pan: 0.1,
  }));
}

function arrangeAccompaniment({ gains, bassBeats, arpeggioInstrument, arpeggioPattern }: Score, chord: Chord): Note[] {
  const beatCount = countBeats(chord);
  const [bassPitch, voicingPitches] = chord;
  const voicing = voicingPitches.split(' ').map(parsePitch);
  const arpeggioFrequencies = [...voicing, ...voicing.map((frequency) => 2 * frequency)];
  const pad = voicing.map((frequency, index) => ({
    instrument: INSTRUMENTS.pad,
    frequency,
    startBeat: 0,
    beatCount,
    gain: gains.pad,
    pan: index % 2 === 0 ? -0.4 : 0.4,
  }));
  const bass = bassBeats.map((startBeat, index) => ({
    instrument: INSTRUMENTS.bass,
    frequency: parsePitch(bassPitch),
    startBeat,
    beatCount: (bassBeats[index + 1] ?? beatCount) - startBeat - 0.5,
    gain: gains.bass,
    pan: 0,
  }));
  const arpeggio = [...arpeggioPattern.matchAll(/\d/g)].map(({ 0: digit, index }) => ({
    instrument: arpeggioInstrument,
    frequency: arpeggioFrequencies[Number(digit)],
    startBeat: index / 2,
    beatCount: 0.5,
    gain: gains.arpeggio * (index % 2 === 0 ? 1 : 0.8),
    pan: Number(digit) * 0.16 - 0.4,
  }));
  return [...pad, ...bass, ...arpeggio].filter(({ startBeat }) => startBeat < beatCount);
}

export function renderMusic(score: Score): StereoSignal {
  const beatSec = 60 / score.beatsPerMinute;
  const passages = [
    ...score.form.flatMap(({ section, hasMelody }) => score.sections[section].map((chord) => ({ chord, hasMelody }))),
    { chord: score.finalChord, hasMelody: true },
  ];
  const signal = createSignal(
    passages.reduce((total, { chord }) => total + countBeats(chord) * beatSec, score.tailSec),
  );
  let chordBeat = 0;
  let noteCount = 0;
  for (const { chord, hasMelody } of passages) {
    for (const note of [...arrangeAccompaniment(score, chord), ...(hasMelody ? arrangeMelody(score, chord) : [])]) {
      // A low-discrepancy sequence varies timing and loudness as a player would, and gives the same result every run.
      const variation = (noteCount++ * GOLDEN_RATIO) % 1;
      const startSec = (chordBeat + note.startBeat) * beatSec + variation * MAX_TIMING_OFFSET_SEC;
      const samples = synthesizeNote(note.instrument, note.frequency, note.beatCount * beatSec);
      mixSamples(signal, samples, startSec, note.gain * (1 - variation * MAX_GAIN_REDUCTION), note.pan);
    }
    chordBeat += countBeats(chord);
  }
  return applyReverb(signal, { decaySec: score.reverbDecaySec, wetGain: REVERB_GAIN, isLoop: true });
}
