import { findFailures } from '../../checks/limits';
import { measureRig } from '../../checks/measureRig';
import { quadruped, standing, supine } from '../../clips/basePoses';
import { computeCenterOfMass } from '../balance';
import { FLOOR_LANDMARKS, locateLandmark } from '../landmarks';
import { computeSkeleton } from '../skeleton';
import { buildTimeline, sampleFrames, sampleTimeline } from '../timeline';

function createTimeline(base, keyframes) {
  return buildTimeline({ id: 'fixture', base, keyframes });
}

function sampleSkeleton(timeline, time) {
  return computeSkeleton(sampleTimeline(timeline, time).pose);
}

function createBackStep(steppingLimbs) {
  const splitStance = { leftLeg: { flex: -28, ankle: 28 }, rightLeg: { flex: 40, knee: 40 } };
  return createTimeline(standing, [
    { steppingLimbs, transitionSec: 1.4 },
    { ...splitStance, steppingLimbs, transitionSec: 1.4 },
  ]);
}

describe('stepping', () => {
  const timeline = createBackStep(['leftLeg']);
  const [start, middle, end] = [0, 0.7, 1.4].map((time) => sampleSkeleton(timeline, time));

  test('the foot lifts', () => {
    expect(middle.left.toes.position.y - start.left.toes.position.y).toBeGreaterThan(0.05);
  });

  test('the foot lands at a new position', () => {
    expect(start.left.toes.position.z - end.left.toes.position.z).toBeGreaterThan(0.3);
  });

  test('the other foot stays pinned', () => {
    expect(middle.right.toes.position.distanceTo(start.right.toes.position)).toBeLessThan(0.001);
  });

  test('the clip passes the checks', () => {
    expect(findFailures(measureRig(timeline, sampleFrames(timeline)))).toEqual([]);
  });

  test('the same poses fail the checks without a step', () => {
    const pinned = createBackStep(undefined);
    const failures = findFailures(measureRig(pinned, sampleFrames(pinned, 1)));
    expect(failures.map(({ name }) => name)).toContain('correctionDegrees');
  });
});

// A penetrating landmark opposes the contact, and the pose then jumps when the contact is released.
test('no landmark is below the floor under a flat sole or palm', () => {
  for (const base of [standing, quadruped]) {
    const skeleton = sampleSkeleton(createTimeline(base, [{ holdSec: 1 }]), 0);
    const heights = FLOOR_LANDMARKS.map((landmark) => locateLandmark(skeleton, landmark).y - landmark.radius);
    expect(Math.min(...heights)).toBeGreaterThan(-0.0001);
  }
});

test('a sliding heel travels along the floor', () => {
  const timeline = createTimeline(supine, [
    { slidingLimbs: ['leftLeg'], transitionSec: 1 },
    { leftLeg: { flex: 50, knee: 108 }, slidingLimbs: ['leftLeg'], transitionSec: 1 },
  ]);
  const [start, later] = [0, 0.7].map((time) => sampleSkeleton(timeline, time).left.foot.position);
  expect(start.z - later.z).toBeGreaterThan(0.15);
  expect(later.y).toBeLessThan(0.08);
});

test('a trunk without a pinned contact rolls in the direction of its rotation', () => {
  const timeline = createTimeline({ arms: { flex: 70 }, legs: { flex: 125, knee: 60 }, contacts: ['pelvis'] }, [
    { pelvis: { pitch: -20 }, transitionSec: 1 },
    { pelvis: { pitch: -80 }, transitionSec: 1 },
  ]);
  const [start, end] = [0, 1].map((time) => sampleSkeleton(timeline, time).left.thigh.position);
  // The arc of 60 degrees on the pelvis landmark's radius of 0.096 m.
  expect(start.z - end.z).toBeCloseTo(0.1, 1.7);
});

test('standing on one foot moves the centre of mass over it', () => {
  const timeline = createTimeline(standing, [{ leftLeg: { flex: 45, knee: 90 }, contacts: ['rightSole'], holdSec: 1 }]);
  const skeleton = sampleSkeleton(timeline, 0);
  expect(Math.abs(computeCenterOfMass(skeleton).x - skeleton.right.foot.position.x)).toBeLessThan(0.03);
});

test('the breath follows the keyframes that mark it', () => {
  const timeline = createTimeline(standing, [
    { breath: 'inhaled', transitionSec: 1 },
    { breath: 'exhaled', transitionSec: 3 },
  ]);
  expect([0, 1, 2.5].map((time) => sampleTimeline(timeline, time).breath)).toEqual([1, 0, 0.5]);
});

test('an unknown contact is reported by name', () => {
  expect(() => createTimeline(standing, [{ contacts: ['feet'], holdSec: 1 }])).toThrow('unknown contact "feet"');
});
