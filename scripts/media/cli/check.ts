import type { Character } from '../character/rigCharacter';
import { skinPositions } from '../character/skinning';
import { findFailures, findWorstMeasurements, LIMITS } from '../checks/limits';
import { measureRig } from '../checks/measureRig';
import { measureSurface } from '../checks/measureSurface';
import { computeShot, sampleSweptPoints, type Shot } from '../render/framing';
import type { Clip } from '../rig/format';
import { buildTimeline, sampleFrames, type SolvedFrame, type Timeline } from '../rig/timeline';

export interface SolvedClip {
  timeline: Timeline;
  frames: SolvedFrame[];
  shot: Shot;
}

/** Skinning dominates the cost of a check, so the mesh is measured ten times a second and the rig in every frame. */
const SURFACE_FRAME_STRIDE = 3;

export function solveClip(character: Character, clip: Clip): SolvedClip {
  const timeline = buildTimeline(clip);
  return {
    timeline,
    frames: sampleFrames(timeline),
    shot: computeShot(sampleSweptPoints(character, timeline), clip.camera),
  };
}

/** Prints the result, sets the exit code on a failure, and returns whether the clip passes. */
export function checkClip(character: Character, { timeline, frames, shot }: SolvedClip, isVerbose = false): boolean {
  const surfaceMeasurements = frames
    .filter((_, index) => index % SURFACE_FRAME_STRIDE === 0)
    .flatMap((frame) => measureSurface(skinPositions(character, frame), shot, frame));
  const measurements = findWorstMeasurements([...surfaceMeasurements, ...measureRig(timeline, frames)]);
  const failures = findFailures(measurements);
  console.log(`${timeline.clip.id}: ${failures.length === 0 ? 'ok' : 'FAIL'}`);
  if (isVerbose) console.log(`  ${measurements.map(({ name, value }) => `${name}=${value.toFixed(2)}`).join(' ')}`);
  for (const { name, value, location } of failures) {
    console.log(`  ${name} ${value.toFixed(2)} exceeds ${LIMITS[name]} at ${location}`);
    process.exitCode = 1;
  }
  return failures.length === 0;
}
