import { encodePose } from '../../rig/channels';
import { findFailures } from '../limits';
import { measureSurface } from '../measureSurface';

const VIEWPOINT = { position: [7, 0.85, 0], target: [0, 0.85, 0] };

function listFailedChecks(lowestY, highestY) {
  const positions = Float32Array.of(0, lowestY, 0, 0, highestY, 0);
  return findFailures(measureSurface(positions, VIEWPOINT, { pose: encodePose({}), time: 0 })).map(({ name }) => name);
}

test('a surface that rests on the floor inside the frame has no failures', () => {
  expect(listFailedChecks(0, 1.7)).toEqual([]);
});

test.each([
  ['penetrationMm', -0.03, 1.7],
  ['floatingMm', 0.02, 1.7],
  ['frameExtent', 0, 2.2],
])('%s reports a surface from y = %d to y = %d', (checkName, lowestY, highestY) => {
  expect(listFailedChecks(lowestY, highestY)).toEqual([checkName]);
});
