import { MAX_STEP_SEC, MIN_STEP_SEC, type Step } from '@/types/plan';
import { clamp } from '@/utils/clamp';
import { moveItem } from '@/utils/moveItem';
import { MS_PER_SEC } from '@/utils/timeUnits';

import { isFinished, type Playback, toRunProgress } from './playback';
import { getTransitionSec } from '../plan';
import { replaceRemainingSteps } from './runProgress';

/** Changes the length of the current step. If more than that has been played, the step ends at the next advance. */
export function adjustStepLength(playback: Playback, deltaSec: number): Playback {
  const steps = playback.steps.map((step, index) => {
    if (index !== playback.stepIndex) return step;
    return { ...step, sec: clamp(step.sec + deltaSec, MIN_STEP_SEC, MAX_STEP_SEC) };
  });
  return { ...playback, steps };
}

/** Inserts a copy of the current step after it. */
export function repeatStep(playback: Playback): Playback {
  const steps = playback.steps.flatMap((step, index) => (index === playback.stepIndex ? [step, { ...step }] : [step]));
  return { ...playback, steps };
}

/** `fromIndex` and `toIndex` count from the step after the current one. */
export function moveUpcomingStep(playback: Playback, fromIndex: number, toIndex: number): Playback {
  const { steps, stepIndex } = playback;
  const upcomingSteps = moveItem(steps.slice(stepIndex + 1), fromIndex, toIndex);
  return { ...playback, steps: [...steps.slice(0, stepIndex + 1), ...upcomingSteps] };
}

/** Applies a swap of the current step. The new movement starts with its own get-ready interval. */
export function applySwappedSteps(playback: Playback, swappedSteps: Step[]): Playback {
  if (isFinished(playback)) return playback;
  const { steps, stepIndex } = replaceRemainingSteps(toRunProgress(playback), swappedSteps);
  const transitionLeftMs = getTransitionSec(undefined, steps[stepIndex]) * MS_PER_SEC;
  return { ...playback, steps, transitionLeftMs, stepElapsedMs: 0 };
}
