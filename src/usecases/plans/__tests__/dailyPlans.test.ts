import { findPlan } from '@/db/repositories/planRepository';
import { findProfile } from '@/db/repositories/profileRepository';
import { hasLockedStep } from '@/engines/access';

import { completeSession, createTestDependencies, TEST_PREFERENCES } from '../../../../test/support/testDependencies';
import { savePreferences } from '../../profile/savePreferences';
import { discardRun } from '../../runs/discardRun';
import { startRun } from '../../runs/startRun';
import { loadToday } from '../../today/loadToday';
import { ensureDailyPlans } from '../dailyPlans';
import { selectPlanVariant } from '../selectPlanVariant';

async function loadTodaysPlan(dependencies) {
  return (await loadToday(dependencies)).session.plan;
}

test('only preferred days get a plan', async () => {
  const plans = await ensureDailyPlans(await createTestDependencies(), '2027-01-10');
  expect(plans.map((plan) => plan.date)).toEqual(['2027-01-04', '2027-01-06', '2027-01-08']);
});

test('two installs with the same answers get different seeds', async () => {
  const createProfile = async () => {
    const dependencies = await createTestDependencies({ onboarded: false });
    await savePreferences(dependencies, TEST_PREFERENCES);
    return findProfile(dependencies.database);
  };
  expect((await createProfile()).seed).not.toBe((await createProfile()).seed);
});

test('a plan stored in advance is the one that Today shows on its date', async () => {
  const dependencies = await createTestDependencies();
  const [, wednesdayPlan] = await ensureDailyPlans(dependencies, '2027-01-10');
  dependencies.clock.setTime('2027-01-06T09:00');
  expect(await loadTodaysPlan(dependencies)).toEqual(wednesdayPlan);
});

test('a new log drops the plans of coming days, and keeps today’s', async () => {
  const dependencies = await createTestDependencies();
  const [mondayPlan, wednesdayPlan] = await ensureDailyPlans(dependencies, '2027-01-10');
  await completeSession(dependencies, { kind: 'program', programId: 'first-steps', dayNumber: 1 });
  expect(await findPlan(dependencies.database, wednesdayPlan.id)).toBeNull();
  expect(await loadTodaysPlan(dependencies)).toEqual(mondayPlan);
});

test('a change of profile regenerates today’s plan', async () => {
  const dependencies = await createTestDependencies();
  await loadTodaysPlan(dependencies);
  await savePreferences(dependencies, { ...TEST_PREFERENCES, minutesPerDay: 10 });
  expect((await loadTodaysPlan(dependencies)).estMinutes).toBe(10);
});

test('a started plan survives a change of profile', async () => {
  const dependencies = await createTestDependencies();
  await startRun(dependencies, { kind: 'daily' });
  await savePreferences(dependencies, { ...TEST_PREFERENCES, minutesPerDay: 10 });
  expect((await loadTodaysPlan(dependencies)).estMinutes).toBe(20);
});

test('a plan whose run was discarded starts without a Paywall after Premium ends', async () => {
  const dependencies = await createTestDependencies({ premium: true, preferences: { level: 'advanced' } });
  await discardRun(dependencies, (await startRun(dependencies, { kind: 'daily' })).runId);
  dependencies.setEntitlement({ premiumActive: false });
  expect(await startRun(dependencies, { kind: 'daily' })).toMatchObject({ status: 'started' });
});

test('a variant that was made for other answers is replaced once its run is discarded', async () => {
  const dependencies = await createTestDependencies({ premium: true, preferences: { avoidedStyles: ['pilates'] } });
  const expectedPlan = await loadTodaysPlan(dependencies);
  const { runId } = await startRun(dependencies, { kind: 'daily' });
  await savePreferences(dependencies, { ...TEST_PREFERENCES, likedStyles: ['pilates'], avoidedStyles: ['yoga'] });
  await selectPlanVariant(dependencies, expectedPlan.id, 'lighter');
  await savePreferences(dependencies, { ...TEST_PREFERENCES, avoidedStyles: ['pilates'] });
  await discardRun(dependencies, runId);
  expect(await loadTodaysPlan(dependencies)).toEqual(expectedPlan);
});

test('the end of Premium regenerates today’s plan from the starter library', async () => {
  const dependencies = await createTestDependencies({ premium: true, preferences: { level: 'advanced' } });
  expect(hasLockedStep((await loadTodaysPlan(dependencies)).steps, false)).toBe(true);
  dependencies.setEntitlement({ premiumActive: false });
  expect(hasLockedStep((await loadTodaysPlan(dependencies)).steps, false)).toBe(false);
});

test('an expired cache regenerates nothing until the store has answered', async () => {
  const dependencies = await createTestDependencies({ premium: true });
  const expectedPlan = await loadTodaysPlan(dependencies);
  dependencies.setEntitlement({ premiumActive: false, checkPending: true });
  expect(await loadTodaysPlan(dependencies)).toEqual(expectedPlan);
});

test('each variant derives from the standard plan, which returns unchanged', async () => {
  const dependencies = await createTestDependencies();
  const standardPlan = await loadTodaysPlan(dependencies);
  const minutes = [];
  for (const variant of ['quicker', 'lighter', 'standard']) {
    await selectPlanVariant(dependencies, standardPlan.id, variant);
    minutes.push((await loadTodaysPlan(dependencies)).estMinutes);
  }
  expect(minutes).toEqual([10, 16, 20]);
  expect(await loadTodaysPlan(dependencies)).toEqual(standardPlan);
});

test('a purchase regenerates today’s plan in the chosen variant', async () => {
  const dependencies = await createTestDependencies();
  await selectPlanVariant(dependencies, (await loadTodaysPlan(dependencies)).id, 'quicker');
  dependencies.setEntitlement({ premiumActive: true });
  expect(await loadTodaysPlan(dependencies)).toMatchObject({
    variant: 'quicker',
    estMinutes: 10,
    standardDraft: { estMinutes: 20 },
    generationInputs: { premiumActive: true },
  });
});
