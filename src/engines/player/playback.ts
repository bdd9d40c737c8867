import type { RunProgress, RunStep } from '@/types/run';
import { MS_PER_SEC } from '@/utils/timeUnits';

import { estimateMinutes, getTransitionSec } from '../plan';

/** The state of the timer. Every function takes the reading of a monotonic clock, so late ticks cause no drift. */
export interface Playback {
  steps: RunStep[];
  /** Equals `steps.length` at the end. */
  stepIndex: number;
  /** What is left of the get-ready interval before the current step. */
  transitionLeftMs: number;
  stepElapsedMs: number;
  /** The clock reading at which the other fields held. Null while paused. */
  clockMs: number | null;
}

/** Starts with the get-ready interval of a first step, so that a resumed run also gives time to get into position. */
export function startPlayback({ steps, stepIndex, elapsedInStepSec }: RunProgress, clockMs: number): Playback {
  const step = steps.at(stepIndex);
  const transitionLeftMs = step ? getTransitionSec(undefined, step) * MS_PER_SEC : 0;
  return { steps, stepIndex, transitionLeftMs, stepElapsedMs: elapsedInStepSec * MS_PER_SEC, clockMs };
}

export function toRunProgress({ steps, stepIndex, stepElapsedMs }: Playback): RunProgress {
  return { steps, stepIndex, elapsedInStepSec: stepElapsedMs / MS_PER_SEC };
}

export function isFinished(playback: Playback): boolean {
  return playback.stepIndex >= playback.steps.length;
}

export function isPaused(playback: Playback): boolean {
  return playback.clockMs === null;
}

export function isGettingReady(playback: Playback): boolean {
  return playback.transitionLeftMs > 0;
}

/** Returns the whole seconds left in the get-ready interval, or else in the step. */
export function getCountdownSec(playback: Playback): number {
  const leftMs = isGettingReady(playback) ? playback.transitionLeftMs : getStepLeftMs(playback);
  return Math.ceil(leftMs / MS_PER_SEC);
}

/** Returns the length of the current and later steps with their transitions, rounded to at least 1 minute. */
export function getRemainingMinutes({ steps, stepIndex }: Pick<RunProgress, 'steps' | 'stepIndex'>): number {
  return estimateMinutes(steps.slice(stepIndex));
}

/** Plays the time since the last reading. Time past the end of a step carries into the next one. */
export function advancePlayback(playback: Playback, clockMs: number): Playback {
  if (playback.clockMs === null) return playback;

  let unplayedMs = clockMs - playback.clockMs;
  let current: Playback = { ...playback, clockMs };
  while (!isFinished(current)) {
    const msUntilStepEnd = current.transitionLeftMs + getStepLeftMs(current);
    if (unplayedMs < msUntilStepEnd) return playWithinStep(current, unplayedMs);
    unplayedMs -= msUntilStepEnd;
    current = completeStep(playWithinStep(current, msUntilStepEnd));
  }
  return current;
}

export function pausePlayback(playback: Playback): Playback {
  return { ...playback, clockMs: null };
}

export function resumePlayback(playback: Playback, clockMs: number): Playback {
  return isPaused(playback) ? { ...playback, clockMs } : playback;
}

export function endTransition(playback: Playback): Playback {
  return { ...playback, transitionLeftMs: 0 };
}

/** Moves to the next step. The skipped step adds no active time. */
export function skipStep(playback: Playback): Playback {
  if (isFinished(playback)) return playback;
  const { steps, stepIndex } = playback;
  const nextStep = steps.at(stepIndex + 1);
  const transitionLeftMs = nextStep ? getTransitionSec(steps[stepIndex], nextStep) * MS_PER_SEC : 0;
  return { ...playback, stepIndex: stepIndex + 1, transitionLeftMs, stepElapsedMs: 0 };
}

function getStepLeftMs({ steps, stepIndex, stepElapsedMs }: Playback): number {
  return Math.max(0, (steps.at(stepIndex)?.sec ?? 0) * MS_PER_SEC - stepElapsedMs);
}

function playWithinStep(playback: Playback, durationMs: number): Playback {
  const transitionMs = Math.min(playback.transitionLeftMs, durationMs);
  return {
    ...playback,
    transitionLeftMs: playback.transitionLeftMs - transitionMs,
    stepElapsedMs: playback.stepElapsedMs + (durationMs - transitionMs),
  };
}

function completeStep(playback: Playback): Playback {
  const playedSec = Math.round(playback.stepElapsedMs) / MS_PER_SEC;
  const steps = playback.steps.map((step, index) => (index === playback.stepIndex ? { ...step, playedSec } : step));
  return skipStep({ ...playback, steps });
}
