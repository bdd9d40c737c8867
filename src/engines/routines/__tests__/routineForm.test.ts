import { getMovement } from '@/catalog';

import { appendMovement, createCopyName, duplicateStepField, parseStepSec, validateRoutineForm } from '..';

function createFields(stepCount, secText = '30') {
  return Array.from({ length: stepCount }, (_, key) => ({ key, movementId: 'squat', side: 'none', secText }));
}

describe('parseStepSec', () => {
  test.each([
    ['15', 15],
    ['300', 300],
    [' 45 ', 45],
    ['045', 45],
    ['45 Sec', 45],
    ['1:30', 90],
    ['٤٥', 45],
    ['４５', 45],
  ])('reads "%s" as %d', (text, expectedSec) => {
    expect(parseStepSec(text)).toBe(expectedSec);
  });

  test.each(['', '14', '301', '-30', '30.5', '1:75', '1:5', '1e2', '20 min'])('refuses "%s"', (text) => {
    expect(parseStepSec(text)).toBeNull();
  });
});

describe('validateRoutineForm', () => {
  test('trims the name', () => {
    expect(validateRoutineForm({ name: '  Evening ', stepFields: createFields(1) }).draft.name).toBe('Evening');
  });

  test('counts an emoji sequence as one character', () => {
    expect(validateRoutineForm({ name: '🧘🏽‍♀️'.repeat(40), stepFields: createFields(1) }).draft).not.toBeNull();
  });

  test('accepts 40 steps', () => {
    expect(validateRoutineForm({ name: 'Long', stepFields: createFields(40) }).draft.steps).toHaveLength(40);
  });

  test.each([
    ['a blank name', ' ', createFields(1), { name: 'Give your routine a name.' }],
    ['41 characters', 'a'.repeat(41), createFields(1), { name: 'Keep the name to 40 characters or fewer.' }],
    ['no step', 'Empty', [], { steps: 'Add at least one movement.' }],
    ['41 steps', 'Long', createFields(41), { steps: 'A routine holds up to 40 steps.' }],
    [
      'a bad duration',
      'Short',
      [...createFields(1), ...createFields(1, '5')],
      { steps: 'Check the length of step 2.' },
    ],
  ])('refuses %s', (_, name, stepFields, expectedErrors) => {
    expect(validateRoutineForm({ name, stepFields })).toEqual({ draft: null, errors: expectedErrors });
  });
});

test('a one-sided movement is added as a left and a right step', () => {
  expect(appendMovement([], getMovement('clamshell')).map((field) => field.side)).toEqual(['left', 'right']);
});

test('a duplicated step follows its original, with a key of its own', () => {
  expect(duplicateStepField(createFields(2), 0).map((field) => field.key)).toEqual([0, 2, 1]);
});

test('the name of a copy stays within the limit, with whole characters', () => {
  expect(createCopyName('🧘🏽‍♀️'.repeat(40))).toBe(`${'🧘🏽‍♀️'.repeat(35)} copy`);
});
