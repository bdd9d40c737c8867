/** The three pieces. Each has two sections of four chords, and each chord lasts eight beats. */
import { INSTRUMENTS, type Instrument } from './instruments';

/** `melody` has one token per beat: a pitch starts a note, `-` holds it, and `a,b` is two half beats. */
export type Chord = [bass: string, voicing: string, melody: string];

export interface Score {
  beatsPerMinute: number;
  reverbDecaySec: number;
  /** Rest after the last beat. The loop restarts near silence, so a player's short gap there is not heard. */
  tailSec: number;
  melodyInstrument: Instrument;
  arpeggioInstrument: Instrument;
  /** One character per half beat: an index into the voicing, continuing an octave higher, or `.` for a rest. */
  arpeggioPattern: string;
  bassBeats: number[];
  gains: { pad: number; bass: number; arpeggio: number; melody: number };
  sections: Record<'verse' | 'bridge', Chord[]>;
  form: { section: 'verse' | 'bridge'; hasMelody: boolean }[];
  /** The tonic chord that dies away before the loop restarts. */
  finalChord: Chord;
}

const calm: Score = {
  beatsPerMinute: 60,
  reverbDecaySec: 5,
  tailSec: 4.4,
  melodyInstrument: INSTRUMENTS.piano,
  arpeggioInstrument: INSTRUMENTS.piano,
  arpeggioPattern: '.0.2.3.....1.2..',
  bassBeats: [0],
  gains: { pad: 0.13, bass: 0.26, arpeggio: 0.26, melody: 0.6 },
  sections: {
    verse: [
      ['D3', 'A3 D4 F#4 A4', '- - F#5 - E5 - A4 -'],
      ['B2', 'B3 D4 F#4 A4', 'D5 - - - - - B4 D5'],
      ['G2', 'G3 B3 D4 F#4', 'E5 - D5 - B4 - - -'],
      ['A2', 'A3 D4 E4 A4', 'A4 - - - - - - -'],
    ],
    bridge: [
      ['G2', 'G3 B3 D4 A4', '- - B5 - A5 - F#5 -'],
      ['F#2', 'A3 D4 F#4 A4', 'A5 - - - - - F#5 E5'],
      ['E3', 'G3 B3 D4 G4', 'D5 - E5 - B4 - - D5'],
      ['A2', 'A3 D4 E4 A4', 'E5 - - - - - - -'],
    ],
  },
  form: [
    { section: 'verse', hasMelody: false },
    { section: 'verse', hasMelody: true },
    { section: 'bridge', hasMelody: true },
    { section: 'verse', hasMelody: true },
  ],
  finalChord: ['D3', 'A3 D4 F#4 A4', 'D5 - - -'],
};

const flowing: Score = {
  beatsPerMinute: 76,
  reverbDecaySec: 3.8,
  tailSec: 2.6,
  melodyInstrument: INSTRUMENTS.piano,
  arpeggioInstrument: INSTRUMENTS.harp,
  arpeggioPattern: '01235321012353.2',
  bassBeats: [0, 4],
  gains: { pad: 0.09, bass: 0.26, arpeggio: 0.28, melody: 0.68 },
  sections: {
    verse: [
      ['F2', 'F3 C4 F4 A4', 'C5 - - F5 G5 - A5 -'],
      ['A2', 'A3 C4 E4 G4', 'G5 - - E5 C5 - - -'],
      ['Bb2', 'Bb3 D4 F4 A4', 'D5 - - F5 A5 - G5 F5'],
      ['C3', 'G3 C4 E4 G4', 'G5 - - - - - - -'],
    ],
    bridge: [
      ['D3', 'A3 D4 F4 A4', 'A5 - - C6 A5 - F5 -'],
      ['Bb2', 'Bb3 D4 F4 A4', 'G5 - F5 D5 F5 - - -'],
      ['G2', 'G3 D4 F4 Bb4', 'D5 - - F5 G5 - F5 D5'],
      ['C3', 'G3 C4 E4 G4', 'C5 - - - - - - -'],
    ],
  },
  form: [
    { section: 'verse', hasMelody: false },
    { section: 'verse', hasMelody: true },
    { section: 'bridge', hasMelody: true },
    { section: 'bridge', hasMelody: false },
    { section: 'verse', hasMelody: true },
  ],
  finalChord: ['F2', 'F3 C4 F4 A4', 'F5 - - -'],
};

const bright: Score = {
  beatsPerMinute: 104,
  reverbDecaySec: 2.6,
  tailSec: 2.6,
  melodyInstrument: INSTRUMENTS.bell,
  arpeggioInstrument: INSTRUMENTS.marimba,
  arpeggioPattern: '0.23.1320.23.532',
  bassBeats: [0, 1.5, 4, 5.5],
  gains: { pad: 0.06, bass: 0.22, arpeggio: 0.5, melody: 0.42 },
  sections: {
    verse: [
      ['G2', 'B3 D4 G4 B4', 'D5 G5 -,A5 - B5 - A5 G5'],
      ['D3', 'A3 D4 F#4 A4', 'A5 - -,F#5 - D5 - - -'],
      ['E3', 'B3 E4 G4 B4', 'E5 G5 -,A5 - B5 - D6 B5'],
      ['C3', 'C4 E4 G4 C5', 'A5 - -,G5 - E5 - - -'],
    ],
    bridge: [
      ['C3', 'C4 E4 G4 B4', 'E5 - G5 - B5 - -,A5 G5'],
      ['B2', 'B3 D4 G4 B4', 'D5 - G5 - - - - -'],
      ['A2', 'A3 E4 G4 C5', 'C5 - E5 - A5 - -,G5 E5'],
      ['D3', 'A3 D4 F#4 A4', 'D5 - A5 - - - - -'],
    ],
  },
  form: [
    { section: 'verse', hasMelody: false },
    { section: 'verse', hasMelody: true },
    { section: 'bridge', hasMelody: true },
    { section: 'verse', hasMelody: true },
    { section: 'bridge', hasMelody: false },
    { section: 'verse', hasMelody: true },
    { section: 'bridge', hasMelody: true },
  ],
  finalChord: ['G2', 'B3 D4 G4 B4', 'G5 - - -'],
};

export const SCORES = { calm, flowing, bright };
