import { findProgram } from '@/catalog';
import { writeEntitlementCache } from '@/storage/entitlementStorage';
import { markPermissionRequested, markReminderOffered } from '@/storage/reminderStorage';
import { markVerificationNoticeDismissed } from '@/storage/verificationNoticeStorage';
import { PRODUCT_IDS } from '@/types/entitlement';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import { dismissLevelOffer } from '@/usecases/coach/levelOffer';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { rerollSuggestion } from '@/usecases/coach/rerollSuggestion';
import { setCoachFilters } from '@/usecases/coach/setCoachFilters';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';
import { setFavorite } from '@/usecases/library/favorites';
import { selectPlanVariant } from '@/usecases/plans/selectPlanVariant';
import { savePreferences } from '@/usecases/profile/savePreferences';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';
import { pauseProgram } from '@/usecases/programs/updateEnrollment';
import { enableReminder } from '@/usecases/reminders/reminderSettings';
import { runBackgroundSyncs } from '@/usecases/runBackgroundSyncs';
import { discardRun } from '@/usecases/runs/discardRun';
import { openRun } from '@/usecases/runs/openRun';
import { saveRunProgress } from '@/usecases/runs/saveRunProgress';
import { startRun } from '@/usecases/runs/startRun';
import { submitFeedback } from '@/usecases/runs/submitFeedback';
import { updateSettings } from '@/usecases/settings/updateSettings';
import { loadToday } from '@/usecases/today/loadToday';
import { recordWeight } from '@/usecases/weight/recordWeight';
import { MS_PER_DAY } from '@/utils/timeUnits';

import { completeProgramDays } from './completeProgramDays';
import { dumpDeviceState, loadDeviceState } from './deviceState';
import { completeSession, createTestDependencies, TEST_PREFERENCES } from './testDependencies';
import { ROUTINE_SOURCE, saveTestRoutine } from './testRoutine';
import { createWatchCompletion } from '../../dev/fakeWatchService';

const PREFERENCES = { ...TEST_PREFERENCES, minutesPerDay: 10, likedStyles: ['pilates'], cautionAreas: ['neck'] };

let populatedState;

/** Returns the dependencies of a Premium user who has every kind of record, on Monday 2027-01-04 at 09:00. */
export async function createPopulatedDevice() {
  populatedState ??= await dumpDeviceState(await simulateTwoWeeks());
  const dependencies = await createTestDependencies({ premium: true, onboarded: false });
  await loadDeviceState(dependencies, populatedState);
  dependencies.reminderScheduler.setSwitches({ permission: 'granted' });
  return dependencies;
}

/** Puts the watch's completion of today's session in the inbox. */
export async function markDoneOnWatch(dependencies) {
  const { watchService, clock } = dependencies;
  await runBackgroundSyncs(dependencies);
  watchService.deliverCompletion(createWatchCompletion(watchService.store.getState().snapshot, clock.getNow()));
}

async function simulateTwoWeeks() {
  const dependencies = await createTestDependencies({ time: '2026-12-21T09:00', preferences: PREFERENCES });
  await simulateFreeWeek(dependencies);
  await simulatePremiumWeek(dependencies);
  await simulateLastMorning(dependencies);
  return dependencies;
}

async function simulateFreeWeek(dependencies) {
  markVerificationNoticeDismissed(dependencies.keyValueStore);
  await selectPlanVariant(dependencies, (await loadToday(dependencies)).session.plan.id, 'quicker');
  await submitFeedback(dependencies, await completeSession(dependencies), 'too_easy');
  await recordWeight(dependencies, { date: '2026-12-21', valueKg: 64.86370891 });

  dependencies.clock.setTime('2026-12-23T09:00');
  await discardRun(dependencies, (await startRun(dependencies, { kind: 'daily' })).runId);
  await setFavorite(dependencies, 'cat-cow', true);
  await setMovementHidden(dependencies, 'bird-dog', true);

  dependencies.clock.setTime('2026-12-25T09:00');
  await markDoneOnWatch(dependencies);
  await runBackgroundSyncs(dependencies);
  dismissLevelOffer(dependencies);
}

async function simulatePremiumWeek(dependencies) {
  const { clock, keyValueStore } = dependencies;
  clock.setTime('2026-12-28T09:00');
  const entitlement = {
    premiumActive: true,
    productId: PRODUCT_IDS.yearly,
    expiresAt: clock.getNow() + 365 * MS_PER_DAY,
  };
  dependencies.setEntitlement(entitlement);
  writeEntitlementCache(keyValueStore, { ...entitlement, checkedAt: clock.getNow() });
  await completeProgramDays(dependencies, 'first-steps', findProgram('first-steps').days.length);

  clock.setTime('2026-12-30T09:00');
  await savePreferences(dependencies, {
    ...PREFERENCES,
    preferredDays: [1, 4],
    level: 'intermediate',
    avoidedStyles: ['balance'],
  });
  await completeProgramDays(dependencies, 'open-hips', 2);
  await pauseProgram(dependencies, 'open-hips');
  await completeProgramDays(dependencies, 'evening-unwind', 1);

  clock.setTime('2026-12-31T09:00');
  await saveTestRoutine(dependencies, { name: `Mum's "Core", 🌿` });
  await completeSession(dependencies, ROUTINE_SOURCE);
  const { plan } = await loadCoachOverview(dependencies);
  await setPlanSaved(dependencies, plan.id, true);
  await completeSession(dependencies, { kind: 'coach', planId: plan.id });
  await recordWeight(dependencies, { date: '2026-12-31', valueKg: 64.5 });
}

async function simulateLastMorning(dependencies) {
  dependencies.clock.setTime('2027-01-04T08:00');
  await cleanUpAtLaunch(dependencies);
  updateSettings(dependencies, {
    units: 'kg',
    appearance: 'dark',
    soundDefaults: { music: false, cues: true, haptics: false },
  });
  markReminderOffered(dependencies.keyValueStore);
  markPermissionRequested(dependencies.keyValueStore);
  await enableReminder(dependencies, 'movement', '18:00');
  await enableReminder(dependencies, 'program', '20:30');

  setCoachFilters(dependencies, { minutes: 5, focus: null, intensity: null });
  await rerollSuggestion(dependencies);
  await selectPlanVariant(dependencies, (await loadToday(dependencies)).session.plan.id, 'lighter');

  const { run } = await openRun(dependencies, (await startRun(dependencies, ROUTINE_SOURCE)).runId);
  const steps = run.steps.with(0, { ...run.steps[0], playedSec: run.steps[0].sec });
  await saveRunProgress(dependencies, run.id, { steps, stepIndex: 1, elapsedInStepSec: 12.5 }, 'paused');
  await runBackgroundSyncs(dependencies);
}
