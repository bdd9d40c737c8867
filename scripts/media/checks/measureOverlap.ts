/** Finds limbs that pass through the body or each other, on chains of spheres that lie just inside the skin. */
import { MathUtils, MM_PER_METER, Vector3, type Vector3Tuple } from '../math';
import { formatTime, type Measurement } from './limits';
import {
  getBone,
  transformPoint,
  type BonePath,
  type LimbBone,
  type Side,
  type Skeleton,
  type SpineBone,
} from '../rig/skeleton';

type SphereTuple = [x: number, y: number, z: number, radius: number];
interface Sphere {
  bone: BonePath;
  offset: Vector3Tuple;
  radius: number;
}
interface BodyPart {
  name: string;
  spheres: Sphere[];
  /** The part at the other side of this part's joint. Joint limits keep the two apart. */
  parent?: string;
}

/** The belly and the front of the thigh compress by this many metres in a deep fold. */
const FOLD_COMPRESSION = 0.03;

/** Fills a tapered capsule with spheres that are at most 0.7 radii apart. */
function createChain(bone: BonePath, start: SphereTuple, end: SphereTuple): Sphere[] {
  const [startCenter, endCenter] = [start, end].map(([x, y, z]) => new Vector3(x, y, z));
  const intervalCount = Math.ceil(startCenter.distanceTo(endCenter) / (0.7 * Math.min(start[3], end[3])));
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    bone,
    offset: startCenter
      .clone()
      .lerp(endCenter, index / intervalCount)
      .toArray(),
    radius: MathUtils.lerp(start[3], end[3], index / intervalCount),
  }));
}

function createTrunkSection(bone: SpineBone, [x, y, z, radius]: SphereTuple): Sphere[] {
  return createChain(['spine', bone], [-x, y, z, radius], [x, y, z, radius]);
}

/** The upper arm and the thigh start below their joints, where they have left the trunk. */
function createLimbParts(side: Side): BodyPart[] {
  const createPart = (bone: LimbBone, parent: LimbBone | undefined, start: SphereTuple, end: SphereTuple) => ({
    name: `${side}.${bone}`,
    parent: parent && `${side}.${parent}`,
    spheres: createChain([side, bone], start, end),
  });
  const hand = createPart('hand', 'forearm', [0, -0.02, 0, 0.016], [0, -0.085, 0, 0.011]);
  hand.spheres.push(
    { bone: [side, 'fingertips'], offset: [0, 0, 0], radius: 0.007 },
    { bone: [side, 'fingertips'], offset: [0, -0.025, 0], radius: 0.006 },
  );
  return [
    createPart('upperArm', undefined, [0, -0.15, 0, 0.033], [0, -0.285, 0, 0.028]),
    createPart('forearm', 'upperArm', [0, -0.04, 0, 0.03], [0, -0.24, 0, 0.017]),
    hand,
    createPart('thigh', undefined, [0, -0.2, 0, 0.064], [0, -0.4, 0, 0.045]),
    createPart('shin', 'thigh', [0, -0.03, -0.007, 0.047], [0, -0.37, 0, 0.025]),
    createPart('foot', 'shin', [0, -0.038, -0.015, 0.027], [0, -0.056, 0.155, 0.012]),
  ];
}

const PARTS: BodyPart[] = [
  {
    name: 'trunk',
    spheres: [
      ...createTrunkSection('pelvis', [0.065, -0.025, -0.01, 0.08]),
      ...createTrunkSection('lowerLumbar', [0.052, 0.01, 0.015, 0.079]),
      ...createTrunkSection('upperLumbar', [0.04, 0, 0.017, 0.073]),
      ...createTrunkSection('ribs', [0.035, 0, 0.02, 0.078]),
      ...createTrunkSection('chest', [0.036, -0.01, 0.022, 0.085]),
      ...createTrunkSection('chest', [0.055, 0.065, 0.005, 0.064]),
    ],
  },
  {
    name: 'head',
    parent: 'trunk',
    spheres: createChain(['spine', 'head'], [0, 0.035, 0.035, 0.055], [0, 0.09, 0.01, 0.084]),
  },
  ...createLimbParts('left'),
  ...createLimbParts('right'),
];

export function measureOverlap(skeleton: Skeleton, time: number): Measurement {
  const centers = PARTS.map(({ spheres }) =>
    spheres.map(({ bone, offset }) => transformPoint(getBone(skeleton, bone), offset)),
  );
  const worst: Measurement = { name: 'overlapMm', value: 0, location: formatTime(time) };
  for (const [index, part] of PARTS.entries()) {
    for (const [otherIndex, other] of PARTS.slice(0, index).entries()) {
      if (part.parent === other.name) continue;
      const compression = other.name === 'trunk' && part.name.endsWith('thigh') ? FOLD_COMPRESSION : 0;
      for (let first = 0; first < part.spheres.length; first++) {
        for (let second = 0; second < other.spheres.length; second++) {
          const distance = centers[index][first].distanceTo(centers[otherIndex][second]);
          const value =
            (part.spheres[first].radius + other.spheres[second].radius - distance - compression) * MM_PER_METER;
          if (value > worst.value)
            Object.assign(worst, { value, location: `${formatTime(time)}, ${part.name} in ${other.name}` });
        }
      }
    }
  }
  return worst;
}
