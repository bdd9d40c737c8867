/** Analytic skin weights for a vertex in the bind pose. */
import { MathUtils, Vector3 } from '../math';
import { armField, torsoField } from './bodyShape';
import { BIND_SKELETON, LENGTHS, listBones, type Transform } from '../rig/skeleton';

const { smoothstep } = MathUtils;
const BONES = listBones(BIND_SKELETON);
const { spine, left, right } = BIND_SKELETON;
/** `bone` takes over from the previous bone of a chain within `halfWidth` of `coordinate`. */
type Transition = [bone: Transform, coordinate: number, halfWidth: number];

function addChain(
  weights: number[],
  total: number,
  coordinate: number,
  root: Transform,
  transitions: Transition[],
): void {
  let bone = root;
  let remaining = total;
  for (const [nextBone, center, halfWidth] of transitions) {
    const transferred = remaining * smoothstep(coordinate, center - halfWidth, center + halfWidth);
    weights[BONES.indexOf(bone)] += remaining - transferred;
    remaining = transferred;
    bone = nextBone;
  }
  weights[BONES.indexOf(bone)] += remaining;
}

function convertToLocal(point: Vector3, bone: Transform): Vector3 {
  return point.clone().sub(bone.position).applyQuaternion(bone.rotation.clone().invert());
}

/** Returns one weight per bone, in the order of `listBones`. */
export function computeBodyWeights(x: number, y: number, z: number): number[] {
  const weights = BONES.map(() => 0);
  const [side, oppositeSide] = x >= 0 ? [left, right] : [right, left];
  const point = new Vector3(Math.abs(x), y, z);

  const armPoint = convertToLocal(point, left.upperArm);
  const armProximity = smoothstep(torsoField(point.x, y, z) - armField(point.x, y, z), -0.05, 0.04);
  // The feet are closer to the arm field than to the torso field, so `y` excludes them.
  const armWeight = y < 0.9 ? 0 : armProximity * smoothstep(-armPoint.y, -0.05, 0.05);
  const isThumb = armPoint.z > 0.04 && armPoint.y < -0.57 && armPoint.y > -0.64;
  addChain(weights, armWeight, isThumb ? 0.57 : -armPoint.y, side.deltoid, [
    [side.upperArm, 0.13, 0.11],
    [side.forearm, LENGTHS.upperArm, 0.032],
    [side.wrist, 0.42, 0.1],
    [side.hand, 0.53, 0.02],
    [side.fingers, 0.62, 0.014],
    [side.fingertips, 0.658, 0.012],
  ]);

  // The hip boundary widens over the glutes. Thigh weight above the joint would dent the waist in abduction.
  const hipDepth = 0.89 - y + 0.6 * (Math.min(point.x, 0.09) - 0.083);
  const hipWidth = MathUtils.lerp(0.125, 0.07, smoothstep(z, -0.07, 0.05));
  const legWeight = (1 - armWeight) * smoothstep(hipDepth, -hipWidth, hipWidth);
  const oppositeShare = (1 - smoothstep(point.x, -0.03, 0.03)) * smoothstep(y, 0.76, 0.81);
  weights[BONES.indexOf(oppositeSide.thigh)] += legWeight * oppositeShare;
  const toeWeight = y < 0.15 ? smoothstep(convertToLocal(point, left.toes).z, -0.018, 0.018) : 0;
  weights[BONES.indexOf(side.toes)] += toeWeight;
  // A narrow blend behind the knee gives a crease; a wide one gives a notch.
  const legPoint = convertToLocal(point, left.thigh);
  const kneeWidth = MathUtils.lerp(0.012, 0.04, smoothstep(legPoint.z, -0.045, 0.02));
  addChain(weights, legWeight * (1 - oppositeShare) - toeWeight, -legPoint.y, side.thigh, [
    [side.knee, LENGTHS.thigh - 0.6 * kneeWidth, kneeWidth],
    [side.shin, LENGTHS.thigh + 0.6 * kneeWidth, kneeWidth],
    [side.foot, 0.812, 0.032],
  ]);

  const torsoWeight = 1 - armWeight - legWeight;
  const clavicleShare = smoothstep(point.x, 0.03, 0.14) * smoothstep(y, 1.2, 1.35) * (1 - smoothstep(y, 1.42, 1.46));
  const headShare = smoothstep(y + 0.6 * z, 1.45, 1.498);
  weights[BONES.indexOf(side.clavicle)] += torsoWeight * clavicleShare * (1 - headShare);
  weights[BONES.indexOf(spine.head)] += torsoWeight * headShare;
  addChain(weights, torsoWeight * (1 - clavicleShare) * (1 - headShare), y, spine.pelvis, [
    [spine.lowerLumbar, 0.99, 0.075],
    [spine.upperLumbar, 1.075, 0.08],
    [spine.ribs, 1.16, 0.08],
    [spine.chest, 1.26, 0.09],
    [spine.neck, 1.425, 0.04],
  ]);
  return weights;
}

export function computeHairWeights(): number[] {
  return BONES.map((bone) => (bone === spine.head ? 1 : 0));
}
