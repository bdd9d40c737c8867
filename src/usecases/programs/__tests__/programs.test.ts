import { getLogTotals } from '@/db/repositories/logRepository';
import { sumStepSec } from '@/engines/plan';

import { completeProgramDays } from '../../../../test/support/completeProgramDays';
import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { startRun } from '../../runs/startRun';
import { loadProgramDetail } from '../loadProgramDetail';
import { continueProgram, pauseProgram, restartProgram } from '../updateEnrollment';

async function createEnrolledUser(programId, completedDayCount, premium = true) {
  const dependencies = await createTestDependencies({ premium });
  await completeProgramDays(dependencies, programId, completedDayCount);
  return dependencies;
}

async function loadStateAndDay(dependencies, programId) {
  const { state, currentDay } = await loadProgramDetail(dependencies, programId);
  return [state, currentDay.dayNumber];
}

test('a paused program keeps its day', async () => {
  const dependencies = await createEnrolledUser('first-steps', 2);
  await pauseProgram(dependencies, 'first-steps');
  expect(await loadStateAndDay(dependencies, 'first-steps')).toEqual(['paused', 3]);
});

test('Continue works while the free sessions are used up', async () => {
  const dependencies = await createEnrolledUser('first-steps', 2, false);
  await pauseProgram(dependencies, 'first-steps');
  await continueProgram(dependencies, 'first-steps');
  expect(await loadStateAndDay(dependencies, 'first-steps')).toEqual(['active', 3]);
});

test('two programs each keep their own day', async () => {
  const dependencies = await createEnrolledUser('first-steps', 2);
  await completeProgramDays(dependencies, 'deep-core', 1);
  expect([
    await loadStateAndDay(dependencies, 'first-steps'),
    await loadStateAndDay(dependencies, 'deep-core'),
  ]).toEqual([
    ['active', 3],
    ['active', 2],
  ]);
});

test('Restart returns to day 1 and keeps the history', async () => {
  const dependencies = await createEnrolledUser('first-steps', 7);
  await restartProgram(dependencies, 'first-steps');
  expect(await loadStateAndDay(dependencies, 'first-steps')).toEqual(['active', 1]);
  expect((await getLogTotals(dependencies.database)).sessionCount).toBe(7);
});

test.each([
  ['Pause', pauseProgram],
  ['Continue', continueProgram],
])('%s leaves a completed program completed', async (_name, action) => {
  const dependencies = await createEnrolledUser('first-steps', 7);
  await action(dependencies, 'first-steps');
  expect(await loadStateAndDay(dependencies, 'first-steps')).toEqual(['completed', 7]);
});

test('the completion counts only this program’s minutes since its last restart', async () => {
  const dependencies = await createEnrolledUser('first-steps', 2);
  dependencies.clock.setTime('2027-01-05T09:00');
  await restartProgram(dependencies, 'first-steps');
  await completeSession(dependencies);
  await completeProgramDays(dependencies, 'deep-core', 1);
  await completeProgramDays(dependencies, 'first-steps', 7);

  const { program, completion } = await loadProgramDetail(dependencies, 'first-steps');
  expect(completion.activeMinutes).toBeCloseTo(sumStepSec(program.days.flatMap((day) => day.steps)) / 60);
});

test('an unknown id is not found', async () => {
  const dependencies = await createTestDependencies();
  expect([await loadProgramDetail(dependencies, 'missing'), await restartProgram(dependencies, 'missing')]).toEqual([
    null,
    'not_found',
  ]);
});

describe('after Premium ends', () => {
  async function createLapsedUser() {
    const dependencies = await createEnrolledUser('deep-core', 2);
    dependencies.setEntitlement({ premiumActive: false });
    await pauseProgram(dependencies, 'deep-core');
    return dependencies;
  }

  test.each([
    ['Continue', continueProgram],
    ['Restart', restartProgram],
  ])('%s needs Premium and changes nothing', async (_name, action) => {
    const dependencies = await createLapsedUser();
    expect(await action(dependencies, 'deep-core')).toBe('premium_required');
    expect(await loadStateAndDay(dependencies, 'deep-core')).toEqual(['paused', 3]);
  });

  test.each([1, 3])('day %i does not start', async (dayNumber) => {
    const result = await startRun(await createLapsedUser(), { kind: 'program', programId: 'deep-core', dayNumber });
    expect(result).toEqual({ status: 'premium_required', reason: 'program' });
  });
});
