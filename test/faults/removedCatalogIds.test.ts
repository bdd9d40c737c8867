import { findMovement, findProgram } from '@/catalog';
import { findEnrollment } from '@/db/repositories/enrollmentRepository';
import { loadSavedSessions } from '@/usecases/coach/loadSavedSessions';
import { syncReminders } from '@/usecases/reminders/syncReminders';
import { openRun } from '@/usecases/runs/openRun';
import { startRun } from '@/usecases/runs/startRun';
import { publishSnapshot } from '@/usecases/snapshot/publishSnapshot';

import { dumpTables } from '../support/dumpTables';
import { loadAllScreens } from '../support/loadAllScreens';
import { createPopulatedDevice } from '../support/populateDevice';
import { completeSession } from '../support/testDependencies';

const RENAME_STEPS_SQL = `SET steps = replace(steps, '"movementId":"', '"movementId":"removed-')`;
const LAST_DAY_NUMBER = findProgram('open-hips').days.length;

async function createDeviceWithRemovedIds() {
  const dependencies = await createPopulatedDevice();
  await dependencies.database.execAsync(`
    UPDATE plans ${RENAME_STEPS_SQL};
    UPDATE routines ${RENAME_STEPS_SQL};
    UPDATE runs ${RENAME_STEPS_SQL}, program_day = replace(program_day, '"programId":"', '"programId":"removed-');
    UPDATE favorites SET movement_id = 'removed-' || movement_id;
    UPDATE enrollments SET program_id = 'removed-' || program_id;
  `);
  return dependencies;
}

function listUnknownSteps(steps) {
  return steps.filter((step) => !findMovement(step.movementId));
}

test('every screen loads, and the user’s records stay as they are', async () => {
  const dependencies = await createDeviceWithRemovedIds();
  await dependencies.database.execAsync(`UPDATE profiles SET hidden_movement_ids = '["removed"]'`);
  const { plans, ...expectedTables } = await dumpTables(dependencies.database);

  await loadAllScreens(dependencies);
  await publishSnapshot(dependencies);

  expect(await dumpTables(dependencies.database)).toMatchObject(expectedTables);
});

test('the watch gets daily plans from the current catalog', async () => {
  const dependencies = await createDeviceWithRemovedIds();
  await publishSnapshot(dependencies);
  const steps = dependencies.watchService.store.getState().snapshot.days.flatMap((day) => day.plan?.steps ?? []);
  expect(steps).not.toEqual([]);
  expect(listUnknownSteps(steps)).toEqual([]);
});

test('a saved suggestion plays replacements, and reports them', async () => {
  const dependencies = await createDeviceWithRemovedIds();
  const [{ plan }] = await loadSavedSessions(dependencies);
  const { runId } = await startRun(dependencies, { kind: 'coach', planId: plan.id });
  const { run, changes } = await openRun(dependencies, runId);
  expect(listUnknownSteps(run.steps)).toEqual([]);
  expect(changes).not.toEqual([]);
});

test('a removed program gets no reminder', async () => {
  const dependencies = await createDeviceWithRemovedIds();
  await syncReminders(dependencies);
  const reminderIds = dependencies.reminderScheduler.listPendingNotifications().map(({ reminderId }) => reminderId);
  expect(new Set(reminderIds)).toEqual(new Set(['movement']));
});

describe('an enrollment beyond the end of a shortened program', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await createPopulatedDevice();
    await dependencies.database.execAsync(`
      DELETE FROM enrollments WHERE program_id != 'open-hips';
      UPDATE enrollments SET current_day = 99, state = 'active';
    `);
  });

  test('is completed by the last day', async () => {
    await completeSession(dependencies, { kind: 'program', programId: 'open-hips', dayNumber: LAST_DAY_NUMBER });
    expect(await findEnrollment(dependencies.database, 'open-hips')).toMatchObject({ state: 'completed' });
  });

  test('has a reminder that names the last day', async () => {
    await syncReminders(dependencies);
    expect(dependencies.reminderScheduler.listPendingNotifications()).toContainEqual(
      expect.objectContaining({ body: `Day ${LAST_DAY_NUMBER} is ready whenever you are.` }),
    );
  });
});
