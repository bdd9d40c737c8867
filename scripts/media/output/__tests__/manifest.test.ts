import { computeClipHash } from '../manifest';

const clip = {
  id: 'fixture',
  base: { arms: { flex: 10 }, contacts: ['soles'] },
  camera: { azimuth: 80, elevation: 10 },
  keyframes: [{ holdSec: 1 }],
};

test('the hash does not depend on how the same pose is written', () => {
  const keyframes = [{ leftArm: { flex: 10 }, rightArm: { flex: 10, elbow: 0 }, contacts: ['soles'], holdSec: 1 }];
  expect(computeClipHash({ ...clip, base: {}, keyframes })).toBe(computeClipHash(clip));
});

test.each([
  ['an angle', { keyframes: [{ arms: { flex: 11 }, holdSec: 1 }] }],
  ['a contact', { keyframes: [{ contacts: ['toes'], holdSec: 1 }] }],
  ['a duration', { keyframes: [{ holdSec: 2 }] }],
  ['a step', { keyframes: [{ steppingLimbs: ['leftLeg'], holdSec: 1 }] }],
  ['the camera', { camera: { azimuth: 81, elevation: 10 } }],
  ['the poster time', { posterSec: 0.5 }],
  ['the oscillation', { oscillation: { count: 1, amplitude: { arms: { flex: 1 } } } }],
  ['the eyes', { hasClosedEyes: true }],
])('the hash changes with %s', (_, change) => {
  expect(computeClipHash({ ...clip, ...change })).not.toBe(computeClipHash(clip));
});
