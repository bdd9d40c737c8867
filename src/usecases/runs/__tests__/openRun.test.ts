import { findRun } from '@/db/repositories/runRepository';

import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { cleanUpAtLaunch } from '../../cleanUpAtLaunch';
import { setMovementHidden } from '../../profile/setMovementHidden';
import { loadToday } from '../../today/loadToday';
import { openRun } from '../openRun';
import { saveRunProgress } from '../saveRunProgress';
import { startRun } from '../startRun';

async function startPausedRun() {
  const dependencies = await createTestDependencies();
  const { runId } = await startRun(dependencies, { kind: 'daily' });
  const { steps } = await findRun(dependencies.database, runId);
  await saveRunProgress(dependencies, runId, { steps, stepIndex: 3, elapsedInStepSec: 12 }, 'paused');
  return { dependencies, runId, steps };
}

test('a launch stores a paused run as in progress', async () => {
  const { dependencies, runId } = await startPausedRun();
  await cleanUpAtLaunch(dependencies);
  expect((await findRun(dependencies.database, runId)).state).toBe('in_progress');
});

test('a run opens where it stopped when it is exactly 7 days old', async () => {
  const { dependencies, runId } = await startPausedRun();
  dependencies.clock.setTime('2027-01-11T09:00');
  expect((await openRun(dependencies, runId)).run).toMatchObject({ stepIndex: 3, elapsedInStepSec: 12 });
});

test('a run more than 7 days old is abandoned', async () => {
  const { dependencies, runId } = await startPausedRun();
  dependencies.clock.setTime('2027-01-11T09:01');
  expect((await loadToday(dependencies)).unfinishedRun).toBeNull();
  expect(await openRun(dependencies, runId)).toEqual({ status: 'not_found' });
  expect((await findRun(dependencies.database, runId)).state).toBe('abandoned');
});

test('only the newest unfinished run is offered', async () => {
  const { dependencies } = await startPausedRun();
  dependencies.clock.setTime('2027-01-06T09:00');
  const { runId } = await startRun(dependencies, { kind: 'daily' });
  expect((await loadToday(dependencies)).unfinishedRun.id).toBe(runId);
});

test('a movement hidden since the run started leaves its remaining steps, and is reported', async () => {
  const { dependencies, runId, steps } = await startPausedRun();
  const { movementId } = steps[8];
  await setMovementHidden(dependencies, movementId, true);

  const { run, changes } = await openRun(dependencies, runId);

  expect(run.steps.slice(3).map((step) => step.movementId)).not.toContain(movementId);
  expect(changes).toEqual([expect.objectContaining({ movementId })]);
});

test('a late save does not revive a finished run', async () => {
  const dependencies = await createTestDependencies();
  const runId = await completeSession(dependencies);
  const { steps } = await findRun(dependencies.database, runId);
  await saveRunProgress(dependencies, runId, { steps, stepIndex: 1, elapsedInStepSec: 0 }, 'in_progress');
  expect(await openRun(dependencies, runId)).toEqual({ status: 'not_found' });
});
