import { findRun } from '@/db/repositories/runRepository';

import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { createStep, ROUTINE_SOURCE, saveTestRoutine } from '../../../../test/support/testRoutine';
import { setMovementHidden } from '../../profile/setMovementHidden';
import { loadRunSummary } from '../../runs/loadRunSummary';
import { openRun } from '../../runs/openRun';
import { startRun } from '../../runs/startRun';
import { removeRoutine } from '../editRoutines';
import { loadRoutines } from '../loadRoutines';

async function createDependenciesWithRoutine(options) {
  const dependencies = await createTestDependencies({ premium: true });
  await saveTestRoutine(dependencies, options);
  dependencies.clock.setTime('2027-01-04T10:00');
  return dependencies;
}

const editRoutine = (dependencies) => saveTestRoutine(dependencies, { name: 'Edited', steps: [createStep('squat')] });
const deleteRoutine = (dependencies) => removeRoutine(dependencies, ROUTINE_SOURCE.routineId);

describe.each([
  ['editing', editRoutine],
  ['deleting', deleteRoutine],
])('%s a routine', (_, changeRoutine) => {
  test('leaves its unfinished run intact', async () => {
    const dependencies = await createDependenciesWithRoutine();
    const { runId } = await startRun(dependencies, ROUTINE_SOURCE);
    const expectedResult = await openRun(dependencies, runId);
    await changeRoutine(dependencies);
    expect(await openRun(dependencies, runId)).toEqual(expectedResult);
  });

  test('leaves its history intact', async () => {
    const dependencies = await createDependenciesWithRoutine();
    const runId = await completeSession(dependencies, ROUTINE_SOURCE);
    await changeRoutine(dependencies);
    expect(await loadRunSummary(dependencies, runId)).toMatchObject({
      run: { title: 'Evening' },
      log: { activeMinutes: 1.5 },
    });
  });
});

test('Play after an edit runs the new steps', async () => {
  const dependencies = await createDependenciesWithRoutine();
  await startRun(dependencies, ROUTINE_SOURCE);
  await editRoutine(dependencies);
  const { runId } = await startRun(dependencies, ROUTINE_SOURCE);
  expect((await findRun(dependencies.database, runId)).steps).toMatchObject([{ movementId: 'squat' }]);
});

test('a routine plays a hidden movement as its author wrote it', async () => {
  const dependencies = await createDependenciesWithRoutine();
  await setMovementHidden(dependencies, 'glute-bridge', true);
  const { runId } = await startRun(dependencies, ROUTINE_SOURCE);
  expect((await openRun(dependencies, runId)).run.steps[1].movementId).toBe('glute-bridge');
});

test('a routine needs Premium to play', async () => {
  const dependencies = await createDependenciesWithRoutine();
  dependencies.setEntitlement({ premiumActive: false });
  expect(await startRun(dependencies, ROUTINE_SOURCE)).toEqual({ status: 'premium_required', reason: 'routine' });
});

test.each([`'); DROP TABLE routines; --`, '007', 'null'])('the name %s is stored as text', async (name) => {
  expect(await loadRoutines(await createDependenciesWithRoutine({ name }))).toMatchObject([{ name }]);
});
