import { isPaused, type Playback } from '@/engines/player';
import type { PhoneRun } from '@/types/watch';
import { MS_PER_SEC } from '@/utils/timeUnits';

import { toSnapshotSteps } from './createSnapshot';

/** Converts the Player's state to the watch's timer, in which a get-ready interval always precedes a whole step. */
export function toPhoneRun(playback: Playback): PhoneRun {
  const { stepIndex } = playback;
  const transitionLeftSec = playback.transitionLeftMs / MS_PER_SEC;
  const stepElapsedSec = playback.stepElapsedMs / MS_PER_SEC;

  // A resumed run gets ready in the middle of a step, so the current step is sent as what is left of it.
  const transitionSec = Math.ceil(transitionLeftSec);
  const steps = toSnapshotSteps(playback.steps).map((step, index) =>
    index === stepIndex ? { ...step, transitionSec, sec: step.sec - Math.floor(stepElapsedSec) } : step,
  );
  const elapsedSec = transitionSec > 0 ? transitionSec - transitionLeftSec : stepElapsedSec % 1;
  return { steps, stepIndex, elapsedSec, isPaused: isPaused(playback) };
}
