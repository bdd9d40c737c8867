import type { Step } from '@/types/plan';
import type { RunProgress, RunStep } from '@/types/run';
import { sumBy } from '@/utils/sumBy';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

export function createRunProgress(steps: Step[]): RunProgress {
  return { steps: steps.map(toUnplayedStep), stepIndex: 0, elapsedInStepSec: 0 };
}

export function listPlayedSteps(steps: RunStep[]): RunStep[] {
  return steps.filter((step) => step.playedSec > 0);
}

/** Returns the played steps, each with the time that was played as its `sec`. */
export function listStepsAsPlayed(steps: RunStep[]): Step[] {
  return listPlayedSteps(steps).map(({ playedSec, ...step }) => ({ ...step, sec: playedSec }));
}

export function calculateActiveMinutes(steps: RunStep[]): number {
  return sumBy(steps, (step) => step.playedSec) / SEC_PER_MINUTE;
}

/** Takes the current and later steps from `newSteps`. The current step starts again if its movement or side changed. */
export function replaceRemainingSteps(progress: RunProgress, newSteps: Step[]): RunProgress {
  const { steps, stepIndex, elapsedInStepSec } = progress;
  const oldStep = steps.at(stepIndex);
  const newStep = newSteps.at(stepIndex);
  const isSameStep = oldStep?.movementId === newStep?.movementId && oldStep?.side === newStep?.side;
  return {
    steps: [...steps.slice(0, stepIndex), ...newSteps.slice(stepIndex).map(toUnplayedStep)],
    stepIndex,
    elapsedInStepSec: isSameStep ? elapsedInStepSec : 0,
  };
}

function toUnplayedStep(step: Step): RunStep {
  return { ...step, playedSec: 0 };
}
