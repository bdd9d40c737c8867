import { MOVEMENTS } from '@/catalog';
import type { Movement } from '@/types/movement';

/** From the Compendium of Physical Activities. */
const MET_VALUES = [1.8, 2.3, 2.8, 3.8];
const MAX_CUE_LENGTH = 50;
const MAX_SETUP_CUE_LENGTH = 65;
const UNSAFE_MOVEMENT_PATTERN = /head ?stand|shoulder[- ]?stand|plow|roll[- ]?over|jack[- ]?knife|lotus/i;
const SIDE_PATTERN = /\b(left|right)\b(?! angle)/i;
const BREATH_PATTERN = /inhal|exhal|breath/i;
const SENTENCE_PATTERN = /^[A-Z].*[.?]$/;

function listMatchingIds(predicate: (movement: Movement) => boolean) {
  return MOVEMENTS.filter(predicate).map(({ id }) => id);
}

function listDuplicates(values: string[]) {
  const normalizedValues = values.map((value) => value.toLowerCase());
  return normalizedValues.filter((value, index) => normalizedValues.indexOf(value) !== index);
}

function listGuidanceTexts({ guidance, setupCue, instructions, cues, commonMistakes, modifications }: Movement) {
  return [guidance, setupCue, ...instructions, ...cues, ...commonMistakes, ...modifications];
}

describe('identity', () => {
  it('gives each movement a unique id', () => {
    expect(listDuplicates(MOVEMENTS.map(({ id }) => id))).toEqual([]);
  });

  it('writes ids in kebab case, because they are also file names and route parameters', () => {
    expect(listMatchingIds(({ id }) => !/^[a-z\d]+(-[a-z\d]+)*$/.test(id))).toEqual([]);
  });

  it('gives each movement a unique name', () => {
    expect(listDuplicates(MOVEMENTS.map(({ name }) => name))).toEqual([]);
  });

  it('repeats no name or alias within a movement', () => {
    expect(MOVEMENTS.flatMap(({ name, aliases }) => listDuplicates([name, ...aliases]))).toEqual([]);
  });

  it('has no movement that is unsafe without a teacher', () => {
    expect(listMatchingIds(({ id, name }) => UNSAFE_MOVEMENT_PATTERN.test(`${id} ${name}`))).toEqual([]);
  });
});

describe('plan attributes', () => {
  it.each(['focus', 'goals', 'phases'] as const)('has no empty %s list', (field) => {
    expect(listMatchingIds((movement) => movement[field].length === 0)).toEqual([]);
  });

  it('uses only the reference MET values', () => {
    expect(listMatchingIds(({ metPerMin }) => !MET_VALUES.includes(metPerMin))).toEqual([]);
  });

  it('sets defaultSec to a multiple of 5 from 30 to 90', () => {
    expect(listMatchingIds(({ defaultSec }) => defaultSec < 30 || defaultSec > 90 || defaultSec % 5 !== 0)).toEqual([]);
  });

  it.each(['warm_up', 'cool_down'] as const)('limits %s movements to intensity 2', (phase) => {
    expect(listMatchingIds(({ phases, intensity }) => phases.includes(phase) && intensity > 2)).toEqual([]);
  });

  it('lists the knees as loaded in every kneeling movement', () => {
    expect(
      listMatchingIds(({ position, loadedAreas }) => position === 'kneeling' && !loadedAreas.includes('knees')),
    ).toEqual([]);
  });
});

describe('guidance', () => {
  it.each([
    [3, 'instructions'],
    [2, 'cues'],
    [2, 'commonMistakes'],
  ] as const)('has at least %i %s', (minCount, field) => {
    expect(listMatchingIds((movement) => movement[field].length < minCount)).toEqual([]);
  });

  it.each(['Easier: ', 'Harder: '])('has a modification that starts with "%s"', (prefix) => {
    expect(listMatchingIds(({ modifications }) => !modifications.some((text) => text.startsWith(prefix)))).toEqual([]);
  });

  it('labels every modification as easier or harder', () => {
    const modifications = MOVEMENTS.flatMap((movement) => movement.modifications);

    expect(modifications.filter((text) => !/^(Easier|Harder): /.test(text))).toEqual([]);
  });

  it('includes the breath in the instructions', () => {
    expect(listMatchingIds(({ instructions }) => !BREATH_PATTERN.test(instructions.join(' ')))).toEqual([]);
  });

  it('names the left side in the instructions of a unilateral movement', () => {
    expect(
      listMatchingIds(({ unilateral, instructions }) => unilateral && !/\bleft\b/i.test(instructions.join(' '))),
    ).toEqual([]);
  });

  it('capitalizes and terminates every text', () => {
    expect(MOVEMENTS.flatMap(listGuidanceTexts).filter((text) => !SENTENCE_PATTERN.test(text))).toEqual([]);
  });

  it('uses typographic apostrophes and quotation marks', () => {
    const texts = MOVEMENTS.flatMap((movement) => [movement.name, ...movement.aliases, ...listGuidanceTexts(movement)]);

    expect(texts.filter((text) => /['"]/.test(text))).toEqual([]);
  });

  it('shares no sentence between movements', () => {
    const sentences = MOVEMENTS.flatMap((movement) => [
      ...new Set(listGuidanceTexts(movement).flatMap((text) => text.split(/(?<=[.?]) /))),
    ]);

    expect(listDuplicates(sentences)).toEqual([]);
  });
});

describe('spoken cues', () => {
  const cues = MOVEMENTS.flatMap((movement) => movement.cues);
  const setupCues = MOVEMENTS.map(({ setupCue }) => setupCue);

  it(`limits a cue to ${MAX_CUE_LENGTH} characters`, () => {
    expect(cues.filter((cue) => cue.length > MAX_CUE_LENGTH)).toEqual([]);
  });

  it(`limits a setupCue to ${MAX_SETUP_CUE_LENGTH} characters`, () => {
    expect(setupCues.filter((cue) => cue.length > MAX_SETUP_CUE_LENGTH)).toEqual([]);
  });

  it('names no side, because the steps of both sides speak the same cues', () => {
    expect([...cues, ...setupCues].filter((cue) => SIDE_PATTERN.test(cue))).toEqual([]);
  });
});
