/** Converts a clip into solved frames. */
import { MathUtils } from '../math';
import { encodePose, type PoseVector } from './channels';
import type { Clip } from './format';
import { isOnLimbs, solveKeyframes, type SolvedKeyframe } from './keyframes';
import { solvePose, type Constraints } from './solver';
import { computeStepOffsets, computeStepTargets } from './stepping';
import { formatSelfContact } from './surfacePoints';

export const FRAME_RATE = 30;
const BREATH_SEC = 4.5;
const INHALE_OFFSETS = encodePose({ thoracic: { flex: -2 }, neck: { flex: 1 }, arms: { shrug: 1.5 } });

export interface Timeline {
  clip: Clip;
  keyframes: SolvedKeyframe[];
  duration: number;
}
/** `breath` runs from 0 (exhaled) to 1 (inhaled). */
export interface Frame {
  pose: PoseVector;
  breath: number;
}
export interface SolvedFrame extends Frame {
  time: number;
  constraints: Constraints;
  /** True while the body rests in a keyframe. */
  isHeld: boolean;
}

export function buildTimeline(clip: Clip): Timeline {
  const keyframes = solveKeyframes(clip);
  const duration = keyframes.reduce((total, { holdSec, transitionSec }) => total + holdSec + transitionSec, 0);
  if (duration <= 0) {
    throw new Error(
      `Clip "${clip.id}" has duration ${duration}; expected a keyframe with holdSec or transitionSec above 0`,
    );
  }
  return { clip, keyframes, duration };
}

/** A transition keeps the contacts that both of its keyframes have. */
function computeTransitionConstraints(from: SolvedKeyframe, to: SolvedKeyframe, progress: number): Constraints {
  const floor: Constraints['floor'] = new Map();
  for (const [landmark, target] of from.constraints.floor) {
    if (!to.constraints.floor.has(landmark) || isOnLimbs(landmark, from.steppingLimbs)) continue;
    floor.set(landmark, isOnLimbs(landmark, from.slidingLimbs) ? undefined : target);
  }
  const nextSelfContacts = to.constraints.selfContacts.map(formatSelfContact);
  const selfContacts = from.constraints.selfContacts.filter((points) =>
    nextSelfContacts.includes(formatSelfContact(points)),
  );
  return { floor, selfContacts, boneTargets: computeStepTargets(from, to, progress) };
}

function computeBreath({ keyframes, duration }: Timeline, time: number): number {
  const marked = keyframes.filter(({ breath }) => breath);
  if (new Set(marked.map(({ breath }) => breath)).size < 2) {
    const breathCount = Math.max(1, Math.round(duration / BREATH_SEC));
    return (1 - Math.cos((2 * Math.PI * breathCount * time) / duration)) / 2;
  }
  const nextIndex = marked.findLastIndex(({ start }) => start <= time) + 1;
  const from = marked[(nextIndex + marked.length - 1) % marked.length];
  const to = marked[nextIndex % marked.length];
  const [elapsed, interval] = [time, to.start].map((end) => MathUtils.euclideanModulo(end - from.start, duration));
  const progress = MathUtils.smoothstep(elapsed, from.holdSec, interval);
  return MathUtils.lerp(Number(from.breath === 'inhaled'), Number(to.breath === 'inhaled'), progress);
}

/** Monotone tangent in units per second: zero at a hold or a reversal, so no channel overshoots. */
function computeVelocity(keyframes: SolvedKeyframe[], index: number, channel: number): number {
  const [previous, current, next] = [-1, 0, 1].map(
    (offset) => keyframes[(index + offset + keyframes.length) % keyframes.length],
  );
  if (current.holdSec || !previous.transitionSec || !current.transitionSec) return 0;
  const incoming = (current.pose[channel] - previous.pose[channel]) / previous.transitionSec;
  const outgoing = (next.pose[channel] - current.pose[channel]) / current.transitionSec;
  return incoming * outgoing > 0 ? (2 * incoming * outgoing) / (incoming + outgoing) : 0;
}

/** Cubic Hermite interpolation from keyframe `index` to the next; `progress` runs from 0 to 1. */
function interpolatePose(keyframes: SolvedKeyframe[], index: number, progress: number): PoseVector {
  const { pose, transitionSec } = keyframes[index];
  const next = keyframes[(index + 1) % keyframes.length];
  return pose.map((value, channel) => {
    const eased = MathUtils.lerp(value, next.pose[channel], MathUtils.smoothstep(progress, 0, 1));
    const tangents =
      (1 - progress) * computeVelocity(keyframes, index, channel) -
      progress * computeVelocity(keyframes, index + 1, channel);
    return eased + transitionSec * progress * (1 - progress) * tangents;
  });
}

/** `time` is in seconds, from 0 to `timeline.duration` inclusive. */
export function sampleTimeline(timeline: Timeline, time: number): SolvedFrame {
  const { clip, keyframes, duration } = timeline;
  const index = keyframes.findLastIndex((keyframe) => keyframe.start <= time);
  const current = keyframes[index];
  const next = keyframes[(index + 1) % keyframes.length];
  const progress = current.transitionSec
    ? MathUtils.clamp((time - current.start - current.holdSec) / current.transitionSec, 0, 1)
    : 0;

  // Postural breathing is zero at both ends of a hold, where the set of contacts may change.
  const holdProgress = current.holdSec ? Math.min(1, (time - current.start) / current.holdSec) : 0;
  const holdBreath = Math.sin(Math.PI * holdProgress) ** 2 * Math.min(1, current.holdSec / BREATH_SEC) ** 2;
  const oscillation = Math.sin((2 * Math.PI * (clip.oscillation?.count ?? 0) * time) / duration);
  const amplitudes = encodePose(clip.oscillation?.amplitude ?? {});
  const stepOffsets = computeStepOffsets(current, next, progress);

  const pose = interpolatePose(keyframes, index, progress).map(
    (value, channel) =>
      value + holdBreath * INHALE_OFFSETS[channel] + oscillation * amplitudes[channel] + stepOffsets[channel],
  );
  const constraints = progress > 0 ? computeTransitionConstraints(current, next, progress) : current.constraints;
  return {
    pose: solvePose(pose, constraints),
    breath: computeBreath(timeline, time),
    time,
    constraints,
    isHeld: current.holdSec > 0 && progress === 0,
  };
}

/** Samples `frameCount` evenly spaced frames. The frame at `duration` equals frame 0 and is excluded. */
export function sampleFrames(
  timeline: Timeline,
  frameCount = Math.round(timeline.duration * FRAME_RATE),
): SolvedFrame[] {
  return Array.from({ length: frameCount }, (_, index) =>
    sampleTimeline(timeline, (index * timeline.duration) / frameCount),
  );
}
