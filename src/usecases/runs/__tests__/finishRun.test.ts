import { findEnrollment } from '@/db/repositories/enrollmentRepository';
import { findLogForRun, getLogTotals } from '@/db/repositories/logRepository';
import { findRun } from '@/db/repositories/runRepository';

import { completeSession, createTestDependencies, playRunToEnd } from '../../../../test/support/testDependencies';
import { loadToday } from '../../today/loadToday';
import { finishRun } from '../finishRun';
import { loadRunSummary } from '../loadRunSummary';
import { openRun } from '../openRun';
import { startRun } from '../startRun';

const createProgramSource = (dayNumber) => ({ kind: 'program', programId: 'first-steps', dayNumber });

test('two concurrent finishes of program day 3 write one log and advance to day 4', async () => {
  const dependencies = await createTestDependencies({ premium: true });
  await completeSession(dependencies, createProgramSource(1));
  await completeSession(dependencies, createProgramSource(2));
  const { runId } = await startRun(dependencies, createProgramSource(3));

  await Promise.all([playRunToEnd(dependencies, runId), playRunToEnd(dependencies, runId)]);

  expect((await getLogTotals(dependencies.database)).sessionCount).toBe(3);
  expect((await findEnrollment(dependencies.database, 'first-steps')).currentDay).toBe(4);
});

test('a session from Sunday 23:55 to Monday 00:15 belongs to Sunday', async () => {
  const dependencies = await createTestDependencies({ time: '2027-01-10T23:55' });
  const { runId } = await startRun(dependencies, { kind: 'daily' });
  await openRun(dependencies, runId);
  dependencies.clock.setTime('2027-01-11T00:15');

  await playRunToEnd(dependencies, runId);

  expect((await findLogForRun(dependencies.database, runId)).date).toBe('2027-01-10');
  expect(await loadToday(dependencies)).toMatchObject({ remainingFreeRuns: 2, session: { status: 'planned' } });
});

test('a run resumed on a later day is logged on that day', async () => {
  const dependencies = await createTestDependencies();
  const { runId } = await startRun(dependencies, { kind: 'daily' });
  dependencies.clock.setTime('2027-01-05T09:00');
  await openRun(dependencies, runId);
  await playRunToEnd(dependencies, runId);
  expect((await findLogForRun(dependencies.database, runId)).date).toBe('2027-01-05');
});

test('a run with every step skipped writes no log and advances no program', async () => {
  const dependencies = await createTestDependencies();
  const { runId } = await startRun(dependencies, createProgramSource(1));
  const { steps } = await findRun(dependencies.database, runId);

  expect(await finishRun(dependencies, runId, { steps, stepIndex: steps.length, elapsedInStepSec: 0 })).toBe(
    'abandoned',
  );
  expect(await findLogForRun(dependencies.database, runId)).toBeNull();
  expect((await findEnrollment(dependencies.database, 'first-steps')).currentDay).toBe(1);
});

test('each milestone appears on the Summary of the one run that earned it', async () => {
  const dependencies = await createTestDependencies({ premium: true });
  const earnedMilestones = [];
  for (let day = 10; day < 18; day++) {
    dependencies.clock.setTime(`2027-01-${day}T09:00`);
    earnedMilestones.push((await loadRunSummary(dependencies, await completeSession(dependencies))).earnedMilestones);
  }
  expect(earnedMilestones).toEqual([['first_session'], [], [], [], ['sessions_5'], [], ['streak_7'], []]);
});
