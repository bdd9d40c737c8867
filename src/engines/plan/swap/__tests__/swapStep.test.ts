import fc from 'fast-check';

import { generateSessionPlan, listSwapCandidates, swapStep } from '../..';
import { listViolatedConstraints } from '../../__tests__/listViolatedConstraints';
import { createRequest, generatePlans, parseSteps, requestArbitrary } from '../../__tests__/planFixtures';

const PREMIUM_CONSTRAINTS = createRequest({ premiumActive: true, profile: { level: 'advanced' } });

function createInput(steps, stepIndex, overrides = {}) {
  return { steps, stepIndex, firstEditableIndex: 0, constraints: PREMIUM_CONSTRAINTS, ...overrides };
}

function describeSteps(steps) {
  return steps.map(({ movementId, side }) => (side === 'none' ? movementId : `${movementId} ${side}`));
}

test('a series of swaps breaks no hard constraint', () => {
  const choicesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: 6 });
  const property = fc.property(requestArbitrary, choicesArbitrary, (request, choices) => {
    let steps = generateSessionPlan(request)?.steps;
    fc.pre(steps !== undefined);
    for (const [stepChoice, candidateChoice] of choices) {
      const input = createInput(steps, stepChoice % steps.length, { constraints: request });
      const candidates = listSwapCandidates(input);
      if (candidates.length > 0)
        steps = swapStep({ ...input, movementId: candidates[candidateChoice % candidates.length].id });
    }
    expect(listViolatedConstraints(steps, request, request.profile.minutesPerDay * 60)).toEqual([]);
  });
  fc.assert(property, { numRuns: 300 });
});

test('every step of a starter plan has a candidate', () => {
  for (const { steps } of generatePlans({}, 10)) {
    const hasNoCandidate = (_step, index) =>
      listSwapCandidates(createInput(steps, index, { constraints: createRequest() })).length === 0;
    expect(steps.filter(hasNoCandidate)).toEqual([]);
  }
});

test('the first candidate has the same position and primary focus', () => {
  const [candidate] = listSwapCandidates(createInput(parseSteps('cobra 30'), 0));
  expect([candidate.position, candidate.focus[0]]).toEqual(['prone', 'spine']);
});

test.each([0, 1])('both sides swap together from step %i', (stepIndex) => {
  const steps = parseSteps('tree 30 left', 'tree 30 right');
  expect(swapStep(createInput(steps, stepIndex, { movementId: 'single-leg-stand' }))).toEqual(
    parseSteps('single-leg-stand 30 left', 'single-leg-stand 30 right'),
  );
});

test('a side-lying block still turns over once', () => {
  const steps = parseSteps(
    'clamshell 40 left',
    'side-leg-lift 40 left',
    'clamshell 40 right',
    'side-leg-lift 40 right',
  );
  expect(describeSteps(swapStep(createInput(steps, 0, { movementId: 'side-kick' })))).toEqual([
    'side-kick left',
    'side-leg-lift left',
    'side-kick right',
    'side-leg-lift right',
  ]);
});

test('only the chosen round of a repeated movement swaps', () => {
  const steps = parseSteps('tree 30 left', 'tree 30 right', 'squat 45', 'tree 30 left', 'tree 30 right');
  expect(describeSteps(swapStep(createInput(steps, 4, { movementId: 'eagle' })))).toEqual([
    'tree left',
    'tree right',
    'squat',
    'eagle left',
    'eagle right',
  ]);
});

test('a side that the user repeated swaps with the rest of its movement', () => {
  const steps = parseSteps('tree 30 left', 'tree 30 left', 'tree 30 right');
  expect(describeSteps(swapStep(createInput(steps, 0, { movementId: 'clock-taps' })))).toEqual([
    'clock-taps left',
    'clock-taps right',
  ]);
});

describe('on the second side', () => {
  const steps = parseSteps('tree 45 left', 'tree 45 right', 'squat 45');

  test('the played side stays the same object', () => {
    const result = swapStep(createInput(steps, 1, { firstEditableIndex: 1, movementId: 'heel-raises' }));
    expect(result[0]).toBe(steps[0]);
  });

  test('a one-sided replacement shares the time between its two sides', () => {
    const result = swapStep(createInput(steps, 1, { firstEditableIndex: 1, movementId: 'single-leg-stand' }));
    expect(result.slice(1, 3)).toEqual(parseSteps('single-leg-stand 30 left', 'single-leg-stand 30 right'));
  });

  test('the played side has no candidates', () => {
    expect(listSwapCandidates(createInput(steps, 0, { firstEditableIndex: 1 }))).toEqual([]);
  });
});

describe('in a routine', () => {
  test.each([15, 300])('a step keeps its length of %i s', (sec) => {
    expect(swapStep(createInput(parseSteps(`knees-to-chest ${sec}`), 0, { movementId: 'happy-baby' }))).toEqual(
      parseSteps(`happy-baby ${sec}`),
    );
  });

  test('a long rest never becomes a long strenuous hold', () => {
    expect(swapStep(createInput(parseSteps('childs-pose 300'), 0, { movementId: 'forearm-plank' }))).toBeNull();
  });

  test('a wrist run that the author wrote does not block a swap elsewhere', () => {
    const steps = parseSteps('downward-dog 200', 'glute-bridge 45');
    expect(describeSteps(swapStep(createInput(steps, 1, { movementId: 'toe-taps' })))).toEqual([
      'downward-dog',
      'toe-taps',
    ]);
  });
});

test.each([
  ['a movement that is not in the catalog', { movementId: 'removed' }],
  ['the same movement', { movementId: 'puppy' }],
  ['the movement of the next step', { movementId: 'knee-push-up' }],
  ['a movement that joins two wrist runs', { movementId: 'downward-dog' }],
  ['a locked movement', { movementId: 'frog-stretch', constraints: createRequest() }],
  ['an index past the end', { movementId: 'frog-stretch', stepIndex: 3 }],
])('swapStep refuses %s', (_name, overrides) => {
  expect(swapStep(createInput(parseSteps('cat-cow 50', 'puppy 40', 'knee-push-up 40'), 1, overrides))).toBeNull();
});
