/** Named points on the skin that a self-contact can join. */
import { Vector3, type Vector3Tuple } from '../math';
import { prefixKeys } from './prefixKeys';
import {
  getBone,
  transformPoint,
  type BonePath,
  type LimbBone,
  type Side,
  type Skeleton,
  type SpineBone,
} from './skeleton';

/** `offset` and `normal` are in the space of `bone`: +X left, +Z forward, and -Y along a limb. */
export interface SurfacePoint {
  bone: BonePath;
  offset: Vector3Tuple;
  normal?: Vector3Tuple;
}

const FRONT: Vector3Tuple = [0, 0, 1];
const BACK: Vector3Tuple = [0, 0, -1];
const OUTER: Vector3Tuple = [1, 0, 0];
const INNER: Vector3Tuple = [-1, 0, 0];
const DOWN: Vector3Tuple = [0, -1, 0];

/** Offsets and normals are written for the left side. */
function createSidePoints(side: Side) {
  const mirrorVector = ([x, y, z]: Vector3Tuple): Vector3Tuple => [side === 'left' ? x : -x, y, z];
  const createPoint = (bone: BonePath, offset: Vector3Tuple, normal: Vector3Tuple): SurfacePoint => ({
    bone,
    offset: mirrorVector(offset),
    normal: mirrorVector(normal),
  });
  const createLimbPoint = (bone: LimbBone, offset: Vector3Tuple, normal: Vector3Tuple) =>
    createPoint([side, bone], offset, normal);
  const createSpinePoint = (bone: SpineBone, offset: Vector3Tuple, normal: Vector3Tuple) =>
    createPoint(['spine', bone], offset, normal);
  return {
    Palm: createLimbPoint('hand', [-0.015, -0.06, 0], INNER),
    BackOfHand: createLimbPoint('hand', [0.015, -0.06, 0], OUTER),
    Fingers: createLimbPoint('fingers', [-0.008, -0.03, 0], INNER),
    Fingertips: createLimbPoint('fingertips', [-0.008, -0.03, 0], INNER),
    Wrist: createLimbPoint('wrist', [-0.017, 0.01, 0], INNER),
    BackOfWrist: createLimbPoint('wrist', [0.017, 0.01, 0], OUTER),
    Forearm: createLimbPoint('forearm', [-0.028, -0.11, 0], INNER),
    Elbow: createLimbPoint('upperArm', [0, -0.285, -0.031], BACK),
    ElbowCrease: createLimbPoint('upperArm', [0, -0.225, 0.034], FRONT),
    OuterElbow: createLimbPoint('upperArm', [0.03, -0.28, 0], OUTER),
    UpperArm: createLimbPoint('upperArm', [-0.036, -0.155, -0.004], INNER),
    Shoulder: createLimbPoint('clavicle', [0.115, 0.02, 0.01], [0, 0.9, 0.4]),

    Thigh: createLimbPoint('thigh', [0, -0.22, 0.076], FRONT),
    LowerThigh: createLimbPoint('thigh', [0, -0.33, 0.059], FRONT),
    InnerThigh: createLimbPoint('thigh', [-0.064, -0.235, 0.012], INNER),
    OuterThigh: createLimbPoint('thigh', [0.078, -0.16, 0], OUTER),
    BackOfThigh: createLimbPoint('thigh', [0, -0.27, -0.063], BACK),
    OuterHamstring: createLimbPoint('thigh', [0.055, -0.28, -0.029], [0.87, 0, -0.5]),
    InnerHamstring: createLimbPoint('thigh', [-0.055, -0.28, -0.029], [-0.87, 0, -0.5]),
    Kneecap: createLimbPoint('knee', [0, -0.02, 0.05], FRONT),
    InnerKnee: createLimbPoint('knee', [-0.047, -0.02, 0], INNER),
    OuterKnee: createLimbPoint('knee', [0.047, -0.02, 0], OUTER),
    UpperShin: createLimbPoint('shin', [0, -0.06, 0.041], FRONT),
    Shin: createLimbPoint('shin', [0, -0.18, 0.034], FRONT),
    LowerShin: createLimbPoint('shin', [0, -0.3, 0.028], FRONT),
    Calf: createLimbPoint('shin', [0, -0.18, -0.055], BACK),
    InnerCalf: createLimbPoint('shin', [-0.047, -0.14, -0.01], INNER),
    OuterCalf: createLimbPoint('shin', [0.047, -0.14, -0.01], OUTER),
    InnerAnkle: createLimbPoint('shin', [-0.026, -0.33, 0], INNER),
    OuterAnkle: createLimbPoint('shin', [0.026, -0.33, 0], OUTER),
    Heel: createLimbPoint('foot', [0, -0.064, -0.036], [0, -0.87, -0.5]),
    InnerHeel: createLimbPoint('foot', [-0.03, -0.04, -0.01], INNER),
    Arch: createLimbPoint('foot', [0, -0.064, 0.04], DOWN),
    Ball: createLimbPoint('toes', [0, -0.017, 0], DOWN),
    Instep: createLimbPoint('foot', [-0.004, -0.014, 0.068], [0, 0.9, 0.4]),
    OuterFoot: createLimbPoint('foot', [0.031, -0.052, 0.075], OUTER),
    InnerFoot: createLimbPoint('foot', [-0.028, -0.042, 0.075], INNER),
    ToeTip: createLimbPoint('toes', [-0.015, -0.005, 0.056], FRONT),

    OuterHip: createSpinePoint('pelvis', [0.152, 0.02, 0.02], OUTER),
    FrontHip: createSpinePoint('pelvis', [0.09, 0.03, 0.06], [0.45, 0, 0.89]),
    Glute: createSpinePoint('pelvis', [0.065, -0.08, -0.085], [0, -0.7, -0.7]),
    LowerBack: createSpinePoint('pelvis', [0.065, 0.06, -0.076], [0.3, 0.2, -0.93]),
    Waist: createSpinePoint('lowerLumbar', [0.129, 0.04, 0.018], [0.97, 0.24, 0]),
    Belly: createSpinePoint('lowerLumbar', [0.065, 0.05, 0.089], [0.35, 0, 0.94]),
    Ribs: createSpinePoint('ribs', [0.09, -0.01, 0.073], [0.65, 0, 0.76]),
    Chest: createSpinePoint('chest', [0.05, 0.065, 0.08], [0.1, 0.55, 0.83]),
    Ear: createSpinePoint('head', [0.089, 0.07, 0], OUTER),
    BackOfHead: createSpinePoint('head', [0.066, 0.07, -0.06], [0.72, -0.25, -0.65]),
    Forehead: createSpinePoint('head', [0.03, 0.115, 0.095], [0.35, 0.3, 0.89]),
  };
}

const SURFACE_POINTS = {
  ...prefixKeys('left', createSidePoints('left')),
  ...prefixKeys('right', createSidePoints('right')),
};
/** A named point, or one that a clip defines. */
export type SurfacePointReference = keyof typeof SURFACE_POINTS | SurfacePoint;

export function resolveSurfacePoint(reference: SurfacePointReference): SurfacePoint {
  if (typeof reference !== 'string') return reference;
  if (!Object.hasOwn(SURFACE_POINTS, reference)) throw new Error(`Unknown self-contact point "${reference}"`);
  return SURFACE_POINTS[reference];
}

/** The result does not depend on the order of `points`. */
export function formatSelfContact(points: SurfacePointReference[]): string {
  const names = points.map((point) =>
    typeof point === 'string' ? point : `${point.bone.join('.')} (${point.offset})`,
  );
  return names.sort().join(' to ');
}

export function locateSurfacePoint(skeleton: Skeleton, reference: SurfacePointReference): Vector3 {
  const { bone, offset } = resolveSurfacePoint(reference);
  return transformPoint(getBone(skeleton, bone), offset);
}

/** Returns the zero vector for a point without a normal, which leaves the orientation of its contact free. */
export function computeSurfaceNormal(skeleton: Skeleton, reference: SurfacePointReference): Vector3 {
  const { bone, normal = [0, 0, 0] } = resolveSurfacePoint(reference);
  return new Vector3().fromArray(normal).normalize().applyQuaternion(getBone(skeleton, bone).rotation);
}
