/** Centre of mass and base of support. */
import { Vector3, type Vector3Tuple } from '../math';
import { locateLandmark, type Landmark } from './landmarks';
import { type BonePath, getBone, SIDES, type Skeleton, transformPoint } from './skeleton';

interface SupportDisc {
  center: Vector3;
  radius: number;
}
type SegmentMass = [bone: BonePath, center: Vector3Tuple, massFraction: number];

/** Approximate fractions of an adult woman's body mass. They sum to 1. */
const SEGMENT_MASSES: SegmentMass[] = [
  [['spine', 'head'], [0, 0.06, 0.01], 0.067],
  [['spine', 'chest'], [0, 0.03, 0.015], 0.154],
  [['spine', 'upperLumbar'], [0, 0.04, 0.015], 0.146],
  [['spine', 'pelvis'], [0, 0.01, -0.005], 0.125],
  ...SIDES.flatMap((side): SegmentMass[] => [
    [[side, 'upperArm'], [0, -0.16, 0], 0.025],
    [[side, 'forearm'], [0, -0.11, 0], 0.014],
    [[side, 'hand'], [0, -0.06, 0], 0.006],
    [[side, 'thigh'], [0, -0.15, 0], 0.148],
    [[side, 'shin'], [0, -0.16, -0.005], 0.048],
    [[side, 'foot'], [0, -0.04, 0.04], 0.013],
  ]),
];
const DIRECTION_COUNT = 180;
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
  new Vector3().setFromCylindricalCoords(1, (2 * Math.PI * index) / DIRECTION_COUNT, 0),
);
/** A standing body keeps its centre of mass within this distance in metres of the line between its foot centres. */
const STANCE_RADIUS = 0.025;
/** A flat foot bears weight this fraction of the way from the centre of its pins to the ankle. */
const ANKLE_BIAS = 0.45;

export function computeCenterOfMass(skeleton: Skeleton): Vector3 {
  const center = new Vector3();
  for (const [bone, offset, massFraction] of SEGMENT_MASSES) {
    center.addScaledVector(transformPoint(getBone(skeleton, bone), offset), massFraction);
  }
  return center;
}

/** Returns the horizontal vector from the convex hull of `discs` to `point`, which is zero inside the hull. */
export function computeOverhang(point: Vector3, discs: SupportDisc[]): Vector3 {
  const overhang = new Vector3();
  for (const direction of DIRECTIONS) {
    const extent = Math.max(...discs.map(({ center, radius }) => center.dot(direction) + radius));
    const distance = point.dot(direction) - extent;
    if (distance > overhang.length()) overhang.copy(direction).multiplyScalar(distance);
  }
  return overhang;
}

/** Returns the nearest balanced centre of mass, or undefined unless the body stands on its feet and is off balance. */
export function findStandingBalanceTarget(skeleton: Skeleton, contacts: Landmark[]): Vector3 | undefined {
  if (!contacts.every(({ bone }) => bone[1] === 'foot' || bone[1] === 'toes')) return undefined;
  const discs = SIDES.flatMap((side) => {
    // A foot without a pinned landmark, such as a tapping toe, bears no weight.
    const pins = contacts.filter(({ bone, isPinned }) => isPinned && bone[0] === side);
    if (pins.length === 0) return [];
    const sum = pins.reduce((total, landmark) => total.add(locateLandmark(skeleton, landmark)), new Vector3());
    const center = sum.divideScalar(pins.length);
    const isFlat = new Set(pins.map(({ bone }) => bone[1])).size > 1;
    return [{ center: isFlat ? center.lerp(skeleton[side].foot.position, ANKLE_BIAS) : center, radius: STANCE_RADIUS }];
  });
  if (discs.length === 0) return undefined;
  const centerOfMass = computeCenterOfMass(skeleton);
  const overhang = computeOverhang(centerOfMass, discs);
  return overhang.length() > 0 ? centerOfMass.sub(overhang) : undefined;
}
