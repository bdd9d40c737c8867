import { quadruped, seated, standing } from '../../clips/basePoses';
import { buildTimeline, sampleFrames } from '../../rig/timeline';
import { findFailures } from '../limits';
import { measureRig } from '../measureRig';

function solveHold(pose = {}, base = standing) {
  const timeline = buildTimeline({ id: 'fixture', base, keyframes: [{ ...pose, holdSec: 0.3 }] });
  return { timeline, frames: sampleFrames(timeline) };
}

/** Adds `getOffset(frameIndex)` metres to the pelvis position; `axis` is 0 for X and 1 for Y. */
function solveTranslatedHold(axis, getOffset) {
  const solved = solveHold();
  solved.frames.forEach((frame, index) => (frame.pose[axis] += getOffset(index)));
  return solved;
}

function listFailures({ timeline, frames }) {
  return findFailures(measureRig(timeline, frames));
}

function findFailure(solved, checkName) {
  return listFailures(solved).find(({ name }) => name === checkName);
}

test('a valid clip has no failures', () => {
  expect(listFailures(solveHold())).toEqual([]);
});

test.each([
  ['contactGapMm', () => solveTranslatedHold(1, () => 0.01)],
  ['driftMm', () => solveTranslatedHold(0, (index) => index * 0.001)],
  ['jointExcessDegrees', () => solveHold({ arms: { elbow: -6 } })],
  ['correctionDegrees', () => solveHold({ legs: { ankle: -45 } })],
  ['accelerationMm', () => solveTranslatedHold(0, (index) => (index === 4 ? 0.02 : 0))],
  ['seamMm', () => solveTranslatedHold(0, (index) => index * 0.002)],
])('%s reports a defective clip', (checkName, solveDefectiveClip) => {
  expect(findFailure(solveDefectiveClip(), checkName)).toBeDefined();
});

test.each([
  ['a forearm through the trunk', { leftArm: { abduct: 0, rotate: -90, elbow: 90 } }, /left.forearm in trunk/],
  ['an arm through the head', { leftArm: { abduct: 180, rotate: 90, elbow: 120 } }, /left.\w+ in head/],
  ['legs through each other', { legs: { abduct: -9, invert: -9 } }, /right.\w+ in left.\w+/],
])('overlapMm reports %s', (_, pose, expectedLocation) => {
  expect(findFailure(solveHold(pose), 'overlapMm').location).toMatch(expectedLocation);
});

test.each([
  ['a quadruped without its hands', { arms: { elbow: 90 }, contacts: ['shins'] }, quadruped],
  ['a seated balance with the trunk upright', { legs: { flex: 100 }, contacts: ['pelvis'] }, seated],
])('imbalanceMm reports %s', (_, pose, base) => {
  expect(findFailure(solveHold(pose, base), 'imbalanceMm')).toBeDefined();
});
