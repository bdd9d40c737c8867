const A4_FREQUENCY = 440;
const SEMITONES_ABOVE_C: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '': 0, '#': 1, b: -1 };

/** Converts scientific pitch notation, such as `F#4`, to hertz in equal temperament. */
export function parsePitch(pitch: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(pitch);
  if (!match) throw new Error(`Invalid pitch "${pitch}"; expected a name such as "F#4"`);
  const [, letter, accidental, octave] = match;
  const semitonesAboveA4 =
    SEMITONES_ABOVE_C[letter] + ACCIDENTAL_SEMITONES[accidental] + 12 * (Number(octave) - 4) - SEMITONES_ABOVE_C.A;
  return A4_FREQUENCY * 2 ** (semitonesAboveA4 / 12);
}
