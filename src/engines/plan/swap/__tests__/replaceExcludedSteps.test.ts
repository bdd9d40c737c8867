import fc from 'fast-check';

import { PROGRAMS } from '@/catalog';
import { CAUTION_AREAS } from '@/types/movement';

import { generateSessionPlan, replaceExcludedSteps } from '../..';
import { listViolatedConstraints } from '../../__tests__/listViolatedConstraints';
import { createRequest, hideAllExcept, parseSteps, requestArbitrary } from '../../__tests__/planFixtures';

function replaceSteps(steps, profile, firstEditableIndex = 0) {
  return replaceExcludedSteps({ steps, firstEditableIndex, constraints: createRequest({ profile }) });
}

test('steps without a conflict are unchanged, even above the level or in an avoided style', () => {
  const steps = parseSteps('teaser 45', 'cobra 30');
  expect(replaceSteps(steps, { avoidedStyles: ['yoga'] })).toEqual({ steps, changes: [] });
});

test('a one-sided movement is one change', () => {
  const { steps, changes } = replaceSteps(parseSteps('tree 30 left', 'tree 30 right'), { hiddenMovementIds: ['tree'] });
  expect(changes).toEqual([{ movementId: 'tree', replacementId: steps[0].movementId }]);
});

test('a played step stays', () => {
  const steps = parseSteps('cat-cow 40', 'glute-bridge 45');
  expect(replaceSteps(steps, { cautionAreas: ['wrists'] }, 1)).toEqual({ steps, changes: [] });
});

test('a movement that left the catalog is replaced', () => {
  expect(replaceSteps(parseSteps('glute-bridge 45', 'removed 45'), {}).changes).toEqual([
    { movementId: 'removed', replacementId: expect.any(String) },
  ]);
});

test('a step is dropped where nothing fits', () => {
  expect(replaceSteps(parseSteps('squat 45', 'chair 30'), hideAllExcept('squat'))).toEqual({
    steps: parseSteps('squat 45'),
    changes: [{ movementId: 'chair', replacementId: null }],
  });
});

test('a drop leaves no step twice in a row', () => {
  expect(replaceSteps(parseSteps('squat 45', 'chair 30', 'squat 45'), hideAllExcept('squat')).steps).toEqual(
    parseSteps('squat 45'),
  );
});

test('after any change of cautions and hidden movements, only a drop can break a hard constraint', () => {
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const plan = generateSessionPlan({
        ...request,
        profile: { ...request.profile, cautionAreas: [], hiddenMovementIds: [] },
      });
      const { steps, changes } = replaceExcludedSteps({
        steps: plan.steps,
        firstEditableIndex: 0,
        constraints: request,
      });
      const hasDrop = changes.some(({ replacementId }) => replacementId === null);
      const violations = listViolatedConstraints(steps, request, plan.estMinutes * 60);
      expect(violations.filter((message) => !(hasDrop && /^(length|phases)/.test(message)))).toEqual([]);
    }),
  );
});

test.each(CAUTION_AREAS)('going easy on %s drops no step of the starter program', (area) => {
  const changes = PROGRAMS[0].days.flatMap((day) => replaceSteps(day.steps, { cautionAreas: [area] }).changes);
  expect(changes.filter(({ replacementId }) => replacementId === null)).toEqual([]);
});
