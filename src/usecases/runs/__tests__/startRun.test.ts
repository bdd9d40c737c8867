import { PROGRAMS } from '@/catalog';
import { findRun } from '@/db/repositories/runRepository';

import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { selectPlanVariant } from '../../plans/selectPlanVariant';
import { loadToday } from '../../today/loadToday';
import { discardRun } from '../discardRun';
import { saveRunProgress } from '../saveRunProgress';
import { startRun } from '../startRun';

const DAILY = { kind: 'daily' };
const STARTER_DAY = { kind: 'program', programId: 'first-steps', dayNumber: 1 };

async function countRemainingRuns(dependencies) {
  return (await loadToday(dependencies)).remainingFreeRuns;
}

async function exhaustQuota(dependencies) {
  await completeSession(dependencies);
  dependencies.clock.setTime('2027-01-06T09:00');
  await completeSession(dependencies);
  dependencies.clock.setTime('2027-01-08T09:00');
}

test('two concurrent starts make one run and use one free session', async () => {
  const dependencies = await createTestDependencies();
  const [first, second] = await Promise.all([startRun(dependencies, DAILY), startRun(dependencies, DAILY)]);
  expect(second).toEqual(first);
  expect(await countRemainingRuns(dependencies)).toBe(1);
});

test.each([DAILY, STARTER_DAY])('a third $kind run of the week is refused', async (source) => {
  const dependencies = await createTestDependencies();
  await exhaustQuota(dependencies);
  expect(await startRun(dependencies, source)).toEqual({ status: 'quota_exhausted' });
});

test('the quota renews on Monday', async () => {
  const dependencies = await createTestDependencies();
  await exhaustQuota(dependencies);
  dependencies.clock.setTime('2027-01-11T00:00');
  expect((await startRun(dependencies, DAILY)).status).toBe('started');
});

test('with the quota exhausted, the next session is next week’s first', async () => {
  const dependencies = await createTestDependencies();
  await exhaustQuota(dependencies);
  dependencies.clock.setTime('2027-01-07T09:00');
  expect((await loadToday(dependencies)).nextSessionDate).toBe('2027-01-11');
});

test('a discarded run stays counted', async () => {
  const dependencies = await createTestDependencies();
  await discardRun(dependencies, (await startRun(dependencies, DAILY)).runId);
  expect(await countRemainingRuns(dependencies)).toBe(1);
});

test('runs started with Premium do not count once it ends', async () => {
  const dependencies = await createTestDependencies({ premium: true });
  await exhaustQuota(dependencies);
  dependencies.setEntitlement({ premiumActive: false });
  expect(await countRemainingRuns(dependencies)).toBe(2);
});

test('another variant restarts the same run, at no further cost', async () => {
  const dependencies = await createTestDependencies();
  const { runId } = await startRun(dependencies, DAILY);
  const run = await findRun(dependencies.database, runId);
  await saveRunProgress(dependencies, runId, { steps: run.steps, stepIndex: 3, elapsedInStepSec: 5 }, 'in_progress');
  await selectPlanVariant(dependencies, run.planId, 'quicker');

  await startRun(dependencies, DAILY);

  expect(await findRun(dependencies.database, runId)).toMatchObject({
    variant: 'quicker',
    stepIndex: 0,
    elapsedInStepSec: 0,
  });
  expect(await countRemainingRuns(dependencies)).toBe(1);
});

test('a Premium program day that was started with Premium resumes after it ends', async () => {
  const dependencies = await createTestDependencies({ premium: true });
  const source = { ...STARTER_DAY, programId: PROGRAMS.find(({ tier }) => tier === 'premium').id };
  const firstResult = await startRun(dependencies, source);
  dependencies.setEntitlement({ premiumActive: false });
  expect(await startRun(dependencies, source)).toEqual(firstResult);
});

test.each([
  { kind: 'coach', planId: 'unknown' },
  { kind: 'coach', planId: 'daily-2027-01-04' },
  { kind: 'routine', routineId: 'unknown' },
  { ...STARTER_DAY, programId: 'unknown' },
  { ...STARTER_DAY, dayNumber: 2 },
])('%j is not found', async (source) => {
  const dependencies = await createTestDependencies({ premium: true });
  await loadToday(dependencies);
  expect(await startRun(dependencies, source)).toEqual({ status: 'not_found' });
});
