import { computeCenterOfMass } from '../rig/balance';
import { CHANNELS } from '../rig/channels';
import type { Clip } from '../rig/format';
import { solveKeyframes, type SolvedKeyframe } from '../rig/keyframes';
import { computeSkeleton, SIDES } from '../rig/skeleton';

const MIN_CHANGE_DEGREES = 3;

function formatChanges({ authored, pose }: SolvedKeyframe): string {
  return CHANNELS.flatMap(({ group, name }, index) =>
    Math.abs(pose[index] - authored[index]) < MIN_CHANGE_DEGREES
      ? []
      : [`${group}.${name} ${authored[index]} -> ${pose[index].toFixed(0)}`],
  ).join(', ');
}

function formatPositions({ pose }: SolvedKeyframe): string {
  const skeleton = computeSkeleton(pose);
  const limbPositions = SIDES.flatMap((side) =>
    (['upperArm', 'forearm', 'hand', 'thigh', 'knee', 'foot', 'toes'] as const).map(
      (bone) => [`${side}.${bone}`, skeleton[side][bone].position] as const,
    ),
  );
  const positions = [
    ['centerOfMass', computeCenterOfMass(skeleton)],
    ['head', skeleton.spine.head.position],
    ...limbPositions,
  ] as const;
  return positions
    .map(([name, position]) => `${name} (${position.toArray().map((value) => Math.round(value * 100))})`)
    .join(' ');
}

/** Prints the angles that the solver changes, as authored -> solved, and optionally joint positions in centimetres. */
export function inspectClip(clip: Clip, isVerbose: boolean): void {
  solveKeyframes(clip).forEach((keyframe, index) => {
    console.log(`${clip.id} keyframe ${index}: ${formatChanges(keyframe)}`);
    if (isVerbose) console.log(`  ${formatPositions(keyframe)}`);
  });
}
