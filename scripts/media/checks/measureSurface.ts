/** Checks that need the skinned mesh. */
import { MM_PER_METER, Vector3 } from '../math';
import { formatTime, type Measurement } from './limits';
import { createCamera, type Viewpoint } from '../render/framing';
import type { PoseVector } from '../rig/channels';
import { computeSkeleton } from '../rig/skeleton';
import type { SolvedFrame } from '../rig/timeline';

function findNearestBone(pose: PoseVector, point: Vector3): string {
  const bones = Object.entries(computeSkeleton(pose)).flatMap(([group, transforms]) =>
    Object.entries(transforms).map(([name, { position }]) => ({
      name: `${group}.${name}`,
      distance: position.distanceTo(point),
    })),
  );
  return bones.reduce((nearest, bone) => (bone.distance < nearest.distance ? bone : nearest)).name;
}

export function measureSurface(
  positions: Float32Array,
  viewpoint: Viewpoint,
  { pose, time }: SolvedFrame,
): Measurement[] {
  const camera = createCamera(viewpoint);
  const point = new Vector3();
  const lowest = new Vector3(0, Infinity, 0);
  let extent = 0;
  for (let offset = 0; offset < positions.length; offset += 3) {
    point.fromArray(positions, offset);
    if (point.y < lowest.y) lowest.copy(point);
    point.project(camera);
    extent = Math.max(extent, Math.abs(point.x), Math.abs(point.y));
  }
  const location = formatTime(time);
  return [
    {
      name: 'penetrationMm',
      value: -lowest.y * MM_PER_METER,
      location: `${location}, near ${findNearestBone(pose, lowest)}`,
    },
    { name: 'floatingMm', value: lowest.y * MM_PER_METER, location },
    { name: 'frameExtent', value: extent, location },
  ];
}
