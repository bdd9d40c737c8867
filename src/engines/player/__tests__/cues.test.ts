import { getMovement, MOVEMENTS } from '@/catalog';

import { getFormCue, getSpokenIntroduction } from '..';

const BIRD_DOG = getMovement('bird-dog');
const STEPS = ['left', 'right'].map((side) => ({
  movementId: BIRD_DOG.id,
  side,
  sec: 30,
  phase: 'main',
  playedSec: 30,
}));

test('the voice names the movement and the side, and sets it up', () => {
  expect(getSpokenIntroduction(STEPS, 0, true)).toBe(`Bird dog, left side. ${BIRD_DOG.setupCue}`);
});

test('the second side is announced as a change of sides', () => {
  expect(getSpokenIntroduction(STEPS, 1, false)).toBe('Change sides. Bird dog, right side.');
});

test('a run that resumes on the second side sets the movement up again', () => {
  expect(getSpokenIntroduction(STEPS, 1, true)).toContain(BIRD_DOG.setupCue);
});

test('the second side gets the next form cue', () => {
  expect([getFormCue(STEPS, 0), getFormCue(STEPS, 1)]).toEqual(BIRD_DOG.cues.slice(0, 2));
});

test('the second side is set up when the first was skipped', () => {
  const steps = STEPS.map((step) => ({ ...step, playedSec: 0 }));
  expect(getSpokenIntroduction(steps, 1, false)).toBe(`Bird dog, right side. ${BIRD_DOG.setupCue}`);
});

test('the voice is given words in place of numerals', () => {
  const sentences = MOVEMENTS.flatMap(({ id, cues }) => [
    getSpokenIntroduction([{ movementId: id, side: 'left' }], 0, true),
    ...cues,
  ]);
  expect(sentences.filter((sentence) => /\d|\bI+\b/.test(sentence))).toEqual([]);
});
