/** Pose-dependent displacements along the normal, applied before skinning. */
import { computeFalloff } from './falloff';
import { MathUtils, Vector3 } from '../math';
import { BIND_SKELETON, transformPoint, type Side, type Skeleton, type Transform } from '../rig/skeleton';

interface Corrective {
  /** Displacement in metres at full strength, for a bind-pose point on the left half of the body. */
  computeOffset: (point: Vector3) => number;
  computeStrength: (skeleton: Skeleton, side: Side, breath: number) => number;
}

const { smoothstep } = MathUtils;
const OUTER_HIP = new Vector3(0.165, 0.9, -0.01);
const INNER_THIGH = new Vector3(0.03, 0.75, -0.02);
const GLUTE = new Vector3(0.055, 0.862, -0.09);
const BACK_OF_HEEL = transformPoint(BIND_SKELETON.left.foot, [0, -0.042, -0.055]);
const ACHILLES_TENDON = transformPoint(BIND_SKELETON.left.foot, [0, 0.012, -0.04]);

/** Returns the -Y axis of `bone` in the space of `parent`. */
function computeLocalDirection(bone: Transform, parent: Transform): Vector3 {
  return new Vector3(0, -1, 0).applyQuaternion(bone.rotation).applyQuaternion(parent.rotation.clone().invert());
}

/** +X points away from the midline on both sides. */
function computeThighDirection(skeleton: Skeleton, side: Side): Vector3 {
  const direction = computeLocalDirection(skeleton[side].thigh, skeleton.spine.pelvis);
  return side === 'left' ? direction : direction.setX(-direction.x);
}

/** Expands the front of the rib cage. */
const breathing: Corrective = {
  computeOffset: ({ x, y, z }) =>
    x > 0.16 ? 0 : 0.006 * (1 - smoothstep(Math.abs(y - 1.17), 0.03, 0.18)) * smoothstep(z, -0.08, 0.05),
  computeStrength: (_skeleton, _side, breath) => breath,
};

/** Restores the volume that skinning loses at the outer hip and the inner thigh. */
const hipAbduction: Corrective = {
  computeOffset: (point) =>
    0.024 * computeFalloff(point, OUTER_HIP, 0, 0.17) +
    0.016 * computeFalloff(point, INNER_THIGH, 0, 0.15) * smoothstep(point.x, 0, 0.03),
  computeStrength: (skeleton, side) => smoothstep(computeThighDirection(skeleton, side).x, 0.15, 1),
};

/** Restores the volume of the glute, so that a seated body rests on the pelvis landmark. */
const hipFlexion: Corrective = {
  computeOffset: (point) => 0.016 * computeFalloff(point, GLUTE, 0, 0.12),
  computeStrength: (skeleton, side) => {
    const { x, y } = computeThighDirection(skeleton, side);
    return smoothstep(y, -1, -0.25) * (1 + 0.8 * smoothstep(x, 0.05, 0.5));
  },
};

/** Flattens the heel and fills the notch above it. */
const plantarFlexion: Corrective = {
  computeOffset: (point) =>
    0.012 * computeFalloff(point, ACHILLES_TENDON, 0, 0.06) - 0.013 * computeFalloff(point, BACK_OF_HEEL, 0, 0.06),
  computeStrength: (skeleton, side) =>
    smoothstep(-computeLocalDirection(skeleton[side].foot, skeleton[side].shin).z, 0.1, 0.9),
};

export const CORRECTIVES = [breathing, hipAbduction, hipFlexion, plantarFlexion];
