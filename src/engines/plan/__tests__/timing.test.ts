import { calculateTotalSec, estimateMinutes, getTransitionSec } from '..';
import { parseSteps } from './planFixtures';

test.each([
  ['the same position', 'glute-bridge 30', 'toe-taps 30', 5],
  ['another floor position', 'glute-bridge 30', 'cobra 30', 10],
  ['the floor to standing', 'glute-bridge 30', 'squat 30', 15],
  ['standing to the floor', 'squat 30', 'childs-pose 30', 15],
  ['the second side while standing', 'tree 30 left', 'tree 30 right', 5],
  ['the same side while side-lying', 'clamshell 30 left', 'side-leg-lift 30 left', 5],
  ['turning over while side-lying', 'clamshell 30 left', 'clamshell 30 right', 10],
  ['a movement that left the catalog', 'glute-bridge 30', 'removed 30', 10],
])('the transition for %s', (_name, previousDescription, description, expectedSec) => {
  expect(getTransitionSec(...parseSteps(previousDescription, description))).toBe(expectedSec);
});

test('the first step has a 10 s transition, even when it is standing', () => {
  expect(getTransitionSec(undefined, parseSteps('squat 30')[0])).toBe(10);
});

test('the total includes transitions', () => {
  expect(calculateTotalSec(parseSteps('squat 45', 'glute-bridge 40', 'toe-taps 30'))).toBe(10 + 45 + 15 + 40 + 5 + 30);
});

test('the estimate rounds the total', () => {
  expect(estimateMinutes(parseSteps('squat 140'))).toBe(3);
});

test('the estimate is at least one minute', () => {
  expect(estimateMinutes(parseSteps('squat 15'))).toBe(1);
});
