import type { Step } from '@/types/plan';
import type { RunProgress, RunStep } from '@/types/run';

export function createRunProgress(steps: Step[]): RunProgress {
  return { steps: steps.map(toUnplayedStep), stepIndex: 0, elapsedInStepSec: 0 };
}

export function listPlayedSteps(steps: RunStep[]): RunStep[] {
  return steps.filter((step) => step.playedSec > 0);
}

export function calculateActiveMinutes(steps: RunStep[]): number {
  return steps.reduce((totalSec, step) => totalSec + step.playedSec, 0) / 60;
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
