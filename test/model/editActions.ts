import { findProgram } from '@/catalog';
import { listSwapCandidates } from '@/engines/plan';
import { listViolatedConstraints } from '@/engines/plan/__tests__/listViolatedConstraints';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { rerollSuggestion } from '@/usecases/coach/rerollSuggestion';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';
import { selectPlanVariant } from '@/usecases/plans/selectPlanVariant';
import { swapPlanStep } from '@/usecases/plans/swapPlanStep';
import { savePreferences } from '@/usecases/profile/savePreferences';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';
import { continueProgram, pauseProgram, restartProgram } from '@/usecases/programs/updateEnrollment';
import { deleteHistoryEntry } from '@/usecases/progress/deleteHistoryEntry';
import { loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';

import { loadDailyPlan } from './sessionActions';

export async function selectVariant(model, device, { variant }) {
  await selectPlanVariant(device, (await loadDailyPlan(model, device)).id, variant);
}

export async function swapMovement(model, device, { index }) {
  const { id: planId, steps } = await loadDailyPlan(model, device);
  const stepIndex = index % steps.length;
  const [movement] = listSwapCandidates({ steps, stepIndex, firstEditableIndex: 0, constraints: model.constraints });
  if (movement) await swapPlanStep(device, { planId, stepIndex, movementId: movement.id });
}

export async function hideMovement(model, device, { index }) {
  const { steps } = await loadDailyPlan(model, device);
  const { movementId } = steps[index % steps.length];
  await setMovementHidden(device, movementId, true);
  model.data.profile.hiddenMovementIds.push(movementId);
}

export async function changePreferences(model, device, preferences) {
  await savePreferences(device, preferences);
  model.setPreferences(preferences);
}

export async function rerollCoach(model, device, { pressCount, savesResult }) {
  const { rerollCounts } = model.data;
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
    const isAllowed = model.remainingRerolls !== 0;
    expect(await rerollSuggestion(device)).toBe(isAllowed ? 'rerolled' : 'limit_reached');
    if (isAllowed) rerollCounts[model.today] = (rerollCounts[model.today] ?? 0) + 1;
  }

  const { plan, remainingRerollCount } = await loadCoachOverview(device);
  expect(remainingRerollCount).toBe(model.remainingRerolls);
  expect(listViolatedConstraints(plan.steps, model.constraints, plan.estMinutes * 60)).toEqual([]);
  expect((await loadCoachOverview(device)).plan).toEqual(plan);
  if (savesResult) await setPlanSaved(device, plan.id, true);
}

export async function changeEnrollment(model, device, { programId, operation }) {
  await { pause: pauseProgram, continue: continueProgram, restart: restartProgram }[operation](device, programId);

  const { state } = model.getEnrollment(programId);
  if (operation === 'pause' && state === 'active') model.updateEnrollment(programId, { state: 'paused' });
  if (state === 'not_started' || (findProgram(programId).tier === 'premium' && !model.premiumActive)) return;
  if (operation === 'continue' && state === 'paused') model.updateEnrollment(programId, { state: 'active' });
  if (operation === 'restart') model.updateEnrollment(programId, { state: 'active', currentDay: 1 });
}

export async function deleteLog(model, device, { index }) {
  const entry = (await loadNewestHistoryEntries(device, index + 1)).at(-1);
  if (!entry) return;
  await deleteHistoryEntry(device, entry.id);
  model.data.logs = model.data.logs.filter((log) => log.runId !== entry.runId);
}
