import { getStoredProfile } from '@/db/repositories/profileRepository';
import { listSwapCandidates } from '@/engines/plan';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import { acceptLevelOffer, dismissLevelOffer } from '@/usecases/coach/levelOffer';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { rerollSuggestion } from '@/usecases/coach/rerollSuggestion';
import { setCoachFilters } from '@/usecases/coach/setCoachFilters';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';
import { deleteAllData } from '@/usecases/data/deleteAllData';
import { setFavorite } from '@/usecases/library/favorites';
import { ensureDailyPlans } from '@/usecases/plans/dailyPlans';
import { loadPlanPreview } from '@/usecases/plans/loadPlanPreview';
import { selectPlanVariant } from '@/usecases/plans/selectPlanVariant';
import { swapPlanStep } from '@/usecases/plans/swapPlanStep';
import { savePreferences } from '@/usecases/profile/savePreferences';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';
import { continueProgram, pauseProgram, restartProgram } from '@/usecases/programs/updateEnrollment';
import { deleteHistoryEntry } from '@/usecases/progress/deleteHistoryEntry';
import {
  disableReminder,
  enableReminder,
  setReminderTime,
  toggleReminderWeekday,
} from '@/usecases/reminders/reminderSettings';
import { syncReminders } from '@/usecases/reminders/syncReminders';
import { removeRoutine, saveRoutineCopy, saveRoutineDraft } from '@/usecases/routines/editRoutines';
import { discardRun } from '@/usecases/runs/discardRun';
import { finishRun } from '@/usecases/runs/finishRun';
import { openRun } from '@/usecases/runs/openRun';
import { exitRun } from '@/usecases/runs/saveRunProgress';
import { startRun } from '@/usecases/runs/startRun';
import { submitFeedback } from '@/usecases/runs/submitFeedback';
import { updateSettings } from '@/usecases/settings/updateSettings';
import { publishSnapshot } from '@/usecases/snapshot/publishSnapshot';
import { loadToday } from '@/usecases/today/loadToday';
import { importWatchCompletions } from '@/usecases/watch/importWatchCompletions';
import { recordWeight } from '@/usecases/weight/recordWeight';
import { removeWeight } from '@/usecases/weight/removeWeight';

import { BACKUP } from '../support/backupFixture';
import { loadAllScreens } from '../support/loadAllScreens';
import { createPopulatedDevice, markDoneOnWatch } from '../support/populateDevice';
import { TEST_PREFERENCES } from '../support/testDependencies';
import { createStep, ROUTINE_SOURCE } from '../support/testRoutine';

const PAUSED_PROGRAM_DAY = { kind: 'program', programId: 'open-hips', dayNumber: 3 };
const ROUTINE_DRAFT = { name: 'Morning', steps: [createStep('cat-cow')] };
/** The first preferred date for which the populated device has no plan. */
const UNPLANNED_DATE = '2027-01-21';

const advanceToUnplannedDate = ({ clock }) => clock.setTime(`${UNPLANNED_DATE}T09:00`);

/** Returns the records of the populated device on which the use cases act. */
export async function loadTargets() {
  const dependencies = await createPopulatedDevice();
  const { today, coach, history, weightEntries } = await loadAllScreens(dependencies);
  const { id: planId, steps } = today.session.plan;
  const constraints = { profile: await getStoredProfile(dependencies.database), premiumActive: true };
  const [movement] = listSwapCandidates({ steps, stepIndex: 0, firstEditableIndex: 0, constraints });
  return {
    run: today.unfinishedRun,
    log: history[0].log,
    coachPlanId: coach.plan.id,
    weightEntry: weightEntries[0],
    swap: { planId, stepIndex: 0, movementId: movement.id },
  };
}

async function playProgramDay(dependencies) {
  await dependencies.database.execAsync('DELETE FROM milestones');
  const { run } = await openRun(dependencies, (await startRun(dependencies, PAUSED_PROGRAM_DAY)).runId);
  const steps = run.steps.map((step) => ({ ...step, playedSec: step.sec }));
  return { run, progress: { steps, stepIndex: steps.length, elapsedInStepSec: 0 } };
}

/**
 * Rows of `[name, runUseCase(dependencies, targets), options]`. `options.prepare` runs before a fault is injected, and
 * may return more targets. `options.isBackground` marks a use case that logs a failure in place of throwing it.
 */
export const WRITING_USE_CASES = [
  ['savePreferences at onboarding', (device) => savePreferences(device, TEST_PREFERENCES), { prepare: deleteAllData }],
  ['savePreferences', (device) => savePreferences(device, TEST_PREFERENCES)],
  ['setMovementHidden', (device) => setMovementHidden(device, 'cat-cow', true)],
  ['updateSettings', (device) => updateSettings(device, { units: 'lb' })],
  ['setFavorite on', (device) => setFavorite(device, 'glute-bridge', true)],
  ['setFavorite off', (device) => setFavorite(device, 'cat-cow', false)],

  ['cleanUpAtLaunch', cleanUpAtLaunch, { prepare: advanceToUnplannedDate }],
  ['loadToday', loadToday, { prepare: advanceToUnplannedDate }],
  [
    'loadPlanPreview',
    (device) => loadPlanPreview(device, `daily-${UNPLANNED_DATE}`),
    { prepare: advanceToUnplannedDate },
  ],
  ['ensureDailyPlans', (device) => ensureDailyPlans(device, UNPLANNED_DATE), { prepare: advanceToUnplannedDate }],
  ['selectPlanVariant', (device, { swap }) => selectPlanVariant(device, swap.planId, 'quicker')],
  ['swapPlanStep', (device, { swap }) => swapPlanStep(device, swap)],

  ['startRun of a daily plan', (device) => startRun(device, { kind: 'daily' }), { prepare: advanceToUnplannedDate }],
  [
    'startRun without Premium',
    (device) => startRun(device, { kind: 'daily' }),
    { prepare: (device) => device.setEntitlement({ premiumActive: false }) },
  ],
  ['startRun of a coach plan', (device, { coachPlanId }) => startRun(device, { kind: 'coach', planId: coachPlanId })],
  ['startRun of a program day', (device) => startRun(device, PAUSED_PROGRAM_DAY)],
  ['startRun of a routine', (device) => startRun(device, ROUTINE_SOURCE), { prepare: advanceToUnplannedDate }],
  ['openRun', (device, { run }) => openRun(device, run.id)],
  ['exitRun', (device, { run }) => exitRun(device, run.id, { steps: run.steps, stepIndex: 2, elapsedInStepSec: 3 })],
  ['finishRun', (device, { run, progress }) => finishRun(device, run.id, progress), { prepare: playProgramDay }],
  ['discardRun', (device, { run }) => discardRun(device, run.id)],
  ['submitFeedback', (device, { log }) => submitFeedback(device, log.runId, 'too_hard')],
  ['deleteHistoryEntry', (device, { log }) => deleteHistoryEntry(device, log.id)],

  ['loadCoachOverview', loadCoachOverview, { prepare: advanceToUnplannedDate }],
  ['rerollSuggestion', rerollSuggestion],
  ['setCoachFilters', (device) => setCoachFilters(device, { minutes: 10, focus: 'hips', intensity: null })],
  ['setPlanSaved', (device, { coachPlanId }) => setPlanSaved(device, coachPlanId, true)],
  ['acceptLevelOffer', (device) => acceptLevelOffer(device, 'advanced')],
  ['dismissLevelOffer', dismissLevelOffer],

  ['pauseProgram', (device) => pauseProgram(device, 'evening-unwind')],
  ['continueProgram', (device) => continueProgram(device, 'open-hips')],
  ['restartProgram', (device) => restartProgram(device, 'first-steps')],
  ['saveRoutineDraft', (device) => saveRoutineDraft(device, ROUTINE_SOURCE.routineId, ROUTINE_DRAFT)],
  ['saveRoutineCopy', (device) => saveRoutineCopy(device, ROUTINE_DRAFT)],
  ['removeRoutine', (device) => removeRoutine(device, ROUTINE_SOURCE.routineId)],
  ['recordWeight', (device, { weightEntry }) => recordWeight(device, { ...weightEntry, date: '2026-12-21' })],
  ['removeWeight', (device, { weightEntry }) => removeWeight(device, weightEntry.id)],

  ['enableReminder', (device) => enableReminder(device, 'movement', '07:00')],
  ['disableReminder', (device) => disableReminder(device, 'movement')],
  ['setReminderTime', (device) => setReminderTime(device, 'movement', '07:00')],
  ['toggleReminderWeekday', (device) => toggleReminderWeekday(device, 'movement', 6)],
  ['syncReminders', syncReminders, { prepare: (device) => setReminderTime(device, 'movement', '07:00') }],

  ['publishSnapshot', publishSnapshot, { prepare: ({ clock }) => clock.setTime('2027-01-07T09:00') }],
  ['importWatchCompletions', importWatchCompletions, { prepare: markDoneOnWatch, isBackground: true }],
  ['restoreBackup', (device) => restoreBackup(device, BACKUP)],
  ['deleteAllData', deleteAllData, { prepare: markDoneOnWatch }],
];
