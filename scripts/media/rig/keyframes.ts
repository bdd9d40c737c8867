/** Solves the keyframes of a clip. */
import { Vector3 } from '../math';
import { findStandingBalanceTarget } from './balance';
import { encodePose, extendPose, type PoseVector, POSITION_CHANNELS } from './channels';
import type { Clip, Keyframe, Limb, Pose, SelfContact } from './format';
import { CONTACTS, locateLandmark, type Landmark } from './landmarks';
import { computeSkeleton, findLimb, getBone } from './skeleton';
import { groundPose, solvePose, type Constraints } from './solver';
import { resolveSurfacePoint } from './surfacePoints';

export interface SolvedKeyframe extends Pick<Keyframe, 'steppingLimbs' | 'slidingLimbs' | 'breath'> {
  authored: PoseVector;
  pose: PoseVector;
  constraints: Constraints;
  start: number;
  holdSec: number;
  transitionSec: number;
}

export function isOnLimbs(landmark: Landmark, limbs: Limb[] = []): boolean {
  return limbs.some((limb) => limb === findLimb(landmark.bone));
}

function isReleased(landmark: Landmark, { steppingLimbs, slidingLimbs }: Keyframe): boolean {
  return isOnLimbs(landmark, steppingLimbs) || isOnLimbs(landmark, slidingLimbs);
}

/** The CLI runs without a type check, so a misspelled name would otherwise fail inside the solver. */
function validateContacts(clipId: string, { contacts = [] }: Pose): void {
  if (contacts.length === 0) throw new Error(`Clip "${clipId}" has a keyframe with no contacts`);
  const unknownName = contacts.find((name) => !Object.hasOwn(CONTACTS, name));
  if (unknownName) throw new Error(`Clip "${clipId}" has the unknown contact "${unknownName}"`);
}

/** Translates `pose` horizontally so that the `landmarks` roll from `previousPose` without slipping, on average. */
function rollPose(pose: PoseVector, previousPose: PoseVector, landmarks: Landmark[]): PoseVector {
  const [previous, current] = [previousPose, pose].map(computeSkeleton);
  const translation = new Vector3();
  let totalWeight = 0;
  for (const landmark of landmarks) {
    const inverse = getBone(previous, landmark.bone).rotation.clone().invert();
    const { x, y, z, w } = inverse.premultiply(getBone(current, landmark.bone).rotation);
    const rotationVector = new Vector3(x, y, z).setLength(2 * Math.atan(Math.hypot(x, y, z) / w));
    const rolled = rotationVector.cross(new Vector3(0, landmark.radius, 0)).add(locateLandmark(previous, landmark));
    // A larger sphere belongs to a heavier body part, which slips less.
    const weight = landmark.radius ** 3;
    translation.addScaledVector(rolled.sub(locateLandmark(current, landmark)), weight);
    totalWeight += weight;
  }
  const rolledPose = [...pose];
  rolledPose[POSITION_CHANNELS.x] += translation.x / totalWeight;
  rolledPose[POSITION_CHANNELS.z] += translation.z / totalWeight;
  return rolledPose;
}

function isFlatPalmContact(points: SelfContact): boolean {
  const hasPalm = points.includes('leftPalm') || points.includes('rightPalm');
  return hasPalm && points.every((point) => resolveSurfacePoint(point).normal);
}

/** Solves `authored`, and stores the position of each newly pinned landmark in `constraints.floor`. */
function solveKeyframe(authored: PoseVector, constraints: Constraints, previous?: SolvedKeyframe): PoseVector {
  const { floor, selfContacts } = constraints;
  const alignedContacts = selfContacts.filter(isFlatPalmContact);
  let pose = solvePose(groundPose(authored, constraints), { ...constraints, alignedContacts });
  if (previous && ![...floor.values()].some(Boolean)) {
    pose = rollPose(pose, previous.pose, [...previous.constraints.floor.keys(), ...floor.keys()]);
  }
  const skeleton = computeSkeleton(pose);
  for (const [landmark, target] of floor) {
    if (landmark.isPinned && !target) floor.set(landmark, locateLandmark(skeleton, landmark));
  }
  const centerOfMass = findStandingBalanceTarget(skeleton, [...floor.keys()]);
  if (!centerOfMass) return pose;
  return solvePose(groundPose(authored, constraints), { ...constraints, alignedContacts, centerOfMass });
}

/** A pinned contact keeps its position across consecutive keyframes, including the loop seam. */
export function solveKeyframes(clip: Pick<Clip, 'id' | 'base' | 'keyframes'>): SolvedKeyframe[] {
  const poses = clip.keyframes.map((keyframe) => extendPose(clip.base, keyframe));
  poses.forEach((pose) => validateContacts(clip.id, pose));
  const landmarks = poses.map((pose) => (pose.contacts ?? []).flatMap((name) => CONTACTS[name]));
  const isPinKept = (landmark: Landmark, index: number) =>
    landmarks[index].includes(landmark) && !isReleased(landmark, clip.keyframes[index]);

  const keyframes: SolvedKeyframe[] = [];
  let start = 0;
  clip.keyframes.forEach(({ holdSec = 0, transitionSec = 0, steppingLimbs, slidingLimbs, breath }, index) => {
    const previous = keyframes.at(-1);
    const constraints: Constraints = { floor: new Map(), selfContacts: poses[index].selfContacts ?? [] };
    for (const landmark of landmarks[index]) {
      const previousTarget =
        previous && isPinKept(landmark, index - 1) ? previous.constraints.floor.get(landmark) : undefined;
      const reachesSeam = poses.every((_, other) => other < index || isPinKept(landmark, other));
      const seamTarget = reachesSeam ? keyframes[0]?.constraints.floor.get(landmark) : undefined;
      constraints.floor.set(landmark, previousTarget ?? seamTarget);
    }
    const authored = encodePose(poses[index]);
    const pose = solveKeyframe(authored, constraints, previous);
    keyframes.push({ authored, pose, constraints, start, holdSec, transitionSec, steppingLimbs, slidingLimbs, breath });
    start += holdSec + transitionSec;
  });
  return keyframes;
}
