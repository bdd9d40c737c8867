import { findProgram, getMovement } from '@/catalog';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { loadSavedSessions } from '@/usecases/coach/loadSavedSessions';
import { loadPlanPreview } from '@/usecases/plans/loadPlanPreview';
import { discardRun } from '@/usecases/runs/discardRun';
import { finishRun } from '@/usecases/runs/finishRun';
import { openRun } from '@/usecases/runs/openRun';
import { saveRunProgress } from '@/usecases/runs/saveRunProgress';
import { startRun } from '@/usecases/runs/startRun';

import { ROUTINE_SOURCE } from '../support/testRoutine';

export const PROGRAM_IDS = ['first-steps', 'open-hips'];

export async function loadDailyPlan(model, device) {
  return (await loadPlanPreview(device, `daily-${model.today}`)).plan;
}

/** Returns what the Start button of `origin` asks for. `dayOffset` is relative to a program's current day. */
async function resolveOrigin(model, device, origin, dayOffset) {
  if (origin === 'daily') {
    const { id, variant, steps } = await loadDailyPlan(model, device);
    // A plan with a log is never generated again, so it can keep locked movements.
    const isLogged = model.data.logs.some((log) => log.planId === id);
    return { source: { kind: 'daily' }, planId: id, variant, needsPremium: isLogged && hasPremiumStep(steps) };
  }
  if (origin === 'routine') return { source: ROUTINE_SOURCE, planId: 'routine', needsPremium: true };
  if (origin === 'coach' || origin === 'saved') {
    const savedSessions = origin === 'saved' ? await loadSavedSessions(device) : [];
    const { plan } = savedSessions[0] ?? (await loadCoachOverview(device));
    return { source: { kind: 'coach', planId: plan.id }, planId: plan.id, needsPremium: hasPremiumStep(plan.steps) };
  }
  const dayNumber = Math.max(1, model.getEnrollment(origin).currentDay + dayOffset);
  return {
    source: { kind: 'program', programId: origin, dayNumber },
    planId: `${origin}-${dayNumber}`,
    needsPremium: findProgram(origin).tier === 'premium',
    isUnavailable: dayOffset > 0,
  };
}

export async function startSession(model, device, { origin, dayOffset = 0, ending }) {
  const { source, planId, variant, needsPremium, isUnavailable } = await resolveOrigin(
    model,
    device,
    origin,
    dayOffset,
  );
  const result = await startRun(device, source);
  expect(result.status).toBe(isUnavailable ? 'not_found' : model.getStartStatus(planId, needsPremium));
  if (result.status !== 'started') return;

  const modelRun = model.startRun({ newRunId: result.runId, planId, variant, source });
  expect(result.runId).toBe(modelRun.id);
  await playRun(model, device, modelRun, ending);
}

export async function resumeSession(model, device, { ending }) {
  const modelRun = model.resumableRuns.at(-1);
  if (modelRun) await playRun(model, device, modelRun, ending);
}

export async function discardSession(model, device) {
  const modelRun = model.resumableRuns.at(-1);
  if (!modelRun) return;
  await discardRun(device, modelRun.id);
  modelRun.isUnfinished = false;
}

/** Opens the Player. `ending` is `finish`, `skip_all`, or `pause` after half of the remaining steps. */
async function playRun(model, device, modelRun, ending) {
  const { run } = await openRun(device, modelRun.id);
  model.abandonExpiredRuns();
  expect(run.stepIndex).toBe(modelRun.stepIndex);
  const remainingSteps = run.steps.slice(run.stepIndex);
  if (run.source !== 'routine') expect(listExcludedSteps(remainingSteps, model.data.profile)).toEqual([]);

  const playedCount = { finish: remainingSteps.length, pause: Math.floor(remainingSteps.length / 2), skip_all: 0 }[
    ending
  ];
  for (const step of remainingSteps.slice(0, playedCount)) {
    step.playedSec = step.sec;
    modelRun.playedSec += step.sec;
  }
  modelRun.stepIndex = ending === 'pause' ? run.stepIndex + playedCount : run.steps.length;

  const progress = { steps: run.steps, stepIndex: modelRun.stepIndex, elapsedInStepSec: 0 };
  if (ending === 'pause') return saveRunProgress(device, run.id, progress, 'paused');
  // Two concurrent calls, as after a double tap.
  await Promise.all([finishRun(device, run.id, progress), finishRun(device, run.id, progress)]);
  model.finishRun(modelRun);
}

function hasPremiumStep(steps) {
  return steps.some((step) => getMovement(step.movementId).tier === 'premium');
}

function listExcludedSteps(steps, { hiddenMovementIds, cautionAreas }) {
  return steps.filter(
    ({ movementId }) =>
      hiddenMovementIds.includes(movementId) ||
      getMovement(movementId).loadedAreas.some((area) => cautionAreas.includes(area)),
  );
}
