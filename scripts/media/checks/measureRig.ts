/** Checks that need only the skeleton. */
import { MM_PER_METER, type Vector3 } from '../math';
import { formatTime, type Measurement } from './limits';
import { measureOverlap } from './measureOverlap';
import { computeCenterOfMass, computeOverhang } from '../rig/balance';
import { CHANNELS } from '../rig/channels';
import { locateLandmark, type Landmark } from '../rig/landmarks';
import { computeSkeleton, listBones, type Skeleton } from '../rig/skeleton';
import { formatSelfContact, locateSurfacePoint } from '../rig/surfacePoints';
import type { SolvedFrame, Timeline } from '../rig/timeline';

type PosedFrame = SolvedFrame & { skeleton: Skeleton };

function* measureContacts(frames: PosedFrame[]): Generator<Measurement> {
  const origins = new Map<Landmark, Vector3>();
  for (const { skeleton, constraints, time } of [...frames, frames[0]]) {
    for (const landmark of origins.keys()) if (!constraints.floor.get(landmark)) origins.delete(landmark);
    for (const [landmark, target] of constraints.floor) {
      const position = locateLandmark(skeleton, landmark);
      const location = `${formatTime(time)}, ${landmark.bone.join('.')}`;
      yield { name: 'contactGapMm', value: Math.abs(position.y - landmark.radius) * MM_PER_METER, location };
      if (!target) continue;
      const origin = origins.get(landmark) ?? position;
      origins.set(landmark, origin);
      yield { name: 'driftMm', value: position.distanceTo(origin) * MM_PER_METER, location };
    }
    for (const selfContact of constraints.selfContacts) {
      const [first, second] = selfContact.map((point) => locateSurfacePoint(skeleton, point));
      const location = `${formatTime(time)}, ${formatSelfContact(selfContact)}`;
      yield { name: 'contactGapMm', value: first.distanceTo(second) * MM_PER_METER, location };
    }
  }
}

function* measureJoints(timeline: Timeline, frames: PosedFrame[]): Generator<Measurement> {
  for (const [channel, { group, name, minimum, maximum }] of CHANNELS.entries()) {
    const computeExcess = (angle: number) => Math.max(0, minimum - angle, angle - maximum);
    for (const { pose, time } of frames) {
      yield {
        name: 'jointExcessDegrees',
        value: computeExcess(pose[channel]),
        location: `${formatTime(time)}, ${group}.${name}`,
      };
    }
    for (const [index, { authored, pose }] of timeline.keyframes.entries()) {
      const location = `keyframe ${index}, ${group}.${name}: authored ${authored[channel]}, solved ${pose[channel].toFixed(0)}`;
      yield { name: 'jointExcessDegrees', value: computeExcess(authored[channel]), location };
      yield { name: 'correctionDegrees', value: Math.abs(pose[channel] - authored[channel]), location };
    }
  }
}

function* measureContinuity(frames: PosedFrame[]): Generator<Measurement> {
  const bones = frames.map(({ skeleton }) => listBones(skeleton));
  for (const [index, current] of bones.entries()) {
    const previous = bones[(index + bones.length - 1) % bones.length];
    const next = bones[(index + 1) % bones.length];
    const differences = current.map(({ position }, bone) =>
      previous[bone].position.clone().add(next[bone].position).addScaledVector(position, -2).length(),
    );
    const isSeam = index === 0 || index === bones.length - 1;
    yield {
      name: isSeam ? 'seamMm' : 'accelerationMm',
      value: Math.max(...differences) * MM_PER_METER,
      location: formatTime(frames[index].time),
    };
  }
}

/** Each contact supports the body over a disc of its landmark's radius. */
function measureBalance({ skeleton, constraints, time }: PosedFrame): Measurement {
  const discs = [...constraints.floor.keys()].map((landmark) => ({
    center: locateLandmark(skeleton, landmark),
    radius: landmark.radius,
  }));
  const overhang = computeOverhang(computeCenterOfMass(skeleton), discs).multiplyScalar(MM_PER_METER);
  const location = `${formatTime(time)}, centre of mass outside by x = ${overhang.x.toFixed(0)} mm, z = ${overhang.z.toFixed(0)} mm`;
  return { name: 'imbalanceMm', value: overhang.length(), location };
}

export function* measureRig(timeline: Timeline, solvedFrames: SolvedFrame[]): Generator<Measurement> {
  const frames = solvedFrames.map((frame) => ({ ...frame, skeleton: computeSkeleton(frame.pose) }));
  yield* measureContacts(frames);
  yield* measureJoints(timeline, frames);
  yield* measureContinuity(frames);
  yield* frames.map(({ skeleton, time }) => measureOverlap(skeleton, time));
  yield* frames.filter(({ isHeld }) => isHeld).map(measureBalance);
}
