/** The arc of a foot or hand that steps between two keyframes. `progress` runs from 0 to 1. */
import { MathUtils } from '../math';
import { decodePose, encodePose, type PoseVector } from './channels';
import type { Angles, Limb } from './format';
import type { SolvedKeyframe } from './keyframes';
import { computeSkeleton, getBone, type BonePath } from './skeleton';
import type { Constraints } from './solver';

const MAX_STEP_HEIGHT = 0.07;
/** A step that is shorter than this many metres lifts proportionally less, down to `MIN_STEP_SCALE`. */
const FULL_STEP_LENGTH = 0.4;
const MIN_STEP_SCALE = 0.5;
/** Minimum knee or elbow angle at the top of a step. The solver does not bend a straight limb. */
const MIN_BEND_DEGREES = 45;
const END_BONES: Record<Limb, BonePath> = {
  leftArm: ['left', 'hand'],
  rightArm: ['right', 'hand'],
  leftLeg: ['left', 'toes'],
  rightLeg: ['right', 'toes'],
};

/** `lift` is the height of the arc as a fraction of `MAX_STEP_HEIGHT`. */
function sampleArc(limb: Limb, from: SolvedKeyframe, to: SolvedKeyframe, progress: number) {
  const [start, end] = [from, to].map(({ pose }) => getBone(computeSkeleton(pose), END_BONES[limb]).position);
  const scale = MathUtils.clamp(start.distanceTo(end) / FULL_STEP_LENGTH, MIN_STEP_SCALE, 1);
  const lift = scale * Math.sin(Math.PI * progress) ** 2;
  const position = start.lerp(end, MathUtils.smoothstep(progress, 0, 1));
  position.y += MAX_STEP_HEIGHT * lift;
  return { position, lift };
}

export function computeStepTargets(
  from: SolvedKeyframe,
  to: SolvedKeyframe,
  progress: number,
): Constraints['boneTargets'] {
  return from.steppingLimbs?.map((limb) => ({
    bone: END_BONES[limb],
    position: sampleArc(limb, from, to, progress).position,
  }));
}

/** Returns the angles to add to the interpolated pose so that each stepping limb bends. */
export function computeStepOffsets(from: SolvedKeyframe, to: SolvedKeyframe, progress: number): PoseVector {
  const middle = decodePose(from.pose.map((value, channel) => (value + to.pose[channel]) / 2));
  const offsets: Angles = {};
  for (const limb of from.steppingLimbs ?? []) {
    const { lift } = sampleArc(limb, from, to, progress);
    const computeBend = (angle: number) => Math.max(0, MIN_BEND_DEGREES - angle) * lift;
    if (limb === 'leftLeg' || limb === 'rightLeg') {
      const knee = computeBend(middle[limb].knee);
      offsets[limb] = { knee, flex: knee / 2, ankle: knee / 4 };
    } else {
      const elbow = computeBend(middle[limb].elbow);
      offsets[limb] = { elbow, flex: -elbow / 2 };
    }
  }
  return encodePose(offsets);
}
