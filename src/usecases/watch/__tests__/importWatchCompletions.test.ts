import fc from 'fast-check';

import { listLogsFrom } from '@/db/repositories/logRepository';
import { listMilestones } from '@/db/repositories/milestoneRepository';
import { findRun } from '@/db/repositories/runRepository';
import { sumStepSec } from '@/engines/plan';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import { deleteAllData } from '@/usecases/data/deleteAllData';
import { savePreferences } from '@/usecases/profile/savePreferences';
import { deleteHistoryEntry } from '@/usecases/progress/deleteHistoryEntry';
import { publishSnapshot } from '@/usecases/snapshot/publishSnapshot';
import { loadToday } from '@/usecases/today/loadToday';

import { createWatchCompletion } from '../../../../dev/fakeWatchService';
import { BACKUP } from '../../../../test/support/backupFixture';
import { silenceHandledFailures } from '../../../../test/support/silenceHandledFailures';
import { completeSession, createTestDependencies, TEST_PREFERENCES } from '../../../../test/support/testDependencies';
import { importWatchCompletions } from '../importWatchCompletions';

silenceHandledFailures();

/** Returns a phone on Monday 2027-01-04, the snapshot on its watch, and the watch's Mark done for that day. */
async function createPairedDevices() {
  const dependencies = await createTestDependencies();
  await publishSnapshot(dependencies);
  const { snapshot } = dependencies.watchService.store.getState();
  return { dependencies, snapshot, completion: createWatchCompletion(snapshot, dependencies.clock.getNow()) };
}

function receiveCompletion(dependencies, completion) {
  dependencies.watchService.deliverCompletion(completion);
  return importWatchCompletions(dependencies);
}

function listLogs(dependencies) {
  return listLogsFrom(dependencies.database, '2000-01-01');
}

describe('a completion', () => {
  it('writes an unguided log with the plan’s step time', async () => {
    const { dependencies, completion } = await createPairedDevices();

    await receiveCompletion(dependencies, completion);

    expect(await listLogs(dependencies)).toMatchObject([
      { date: '2027-01-04', guided: false, activeMinutes: sumStepSec(completion.steps) / 60 },
    ]);
  });

  it('counts only the steps that the watch timed', async () => {
    const { dependencies, completion } = await createPairedDevices();
    const steps = completion.steps.map((step, index) => ({ ...step, playedSec: index < 2 ? step.sec : 0 }));

    await receiveCompletion(dependencies, { ...completion, steps });

    expect(await listLogs(dependencies)).toMatchObject([{ activeMinutes: (steps[0].sec + steps[1].sec) / 60 }]);
  });

  it('earns the 7-day milestone when it arrives out of order, after its streak has ended', async () => {
    const { dependencies, snapshot } = await createPairedDevices();
    dependencies.clock.setTime('2027-02-01T09:00');

    for (const day of ['18', '04', '15', '06', '13', '08', '11']) {
      await receiveCompletion(dependencies, createWatchCompletion(snapshot, Date.parse(`2027-01-${day}T09:00`)));
    }

    expect((await listMilestones(dependencies.database)).map(({ kind }) => kind)).toContain('streak_7');
  });

  it('finishes the day and counts for the streak, outside the quota', async () => {
    const { dependencies, completion } = await createPairedDevices();

    await receiveCompletion(dependencies, completion);

    expect(await loadToday(dependencies)).toMatchObject({
      session: { status: 'completed' },
      streak: 1,
      remainingFreeRuns: 2,
    });
    expect(await listMilestones(dependencies.database)).toMatchObject([{ kind: 'first_session' }]);
  });

  it('keeps the watch’s date and title when it arrives after its plan was pruned', async () => {
    const { dependencies, completion } = await createPairedDevices();
    setTimeZone('Pacific/Auckland');
    dependencies.clock.setTime('2027-02-20T09:00');
    await cleanUpAtLaunch(dependencies);

    await receiveCompletion(dependencies, completion);

    const [log] = await listLogs(dependencies);
    expect(log).toMatchObject({ date: '2027-01-04', completedAt: completion.completedAt });
    expect(await findRun(dependencies.database, log.runId)).toMatchObject({
      title: completion.title,
      state: 'completed',
    });
  });

  it('leaves today’s announced session as it is when it arrives late', async () => {
    const { dependencies, snapshot, completion } = await createPairedDevices();
    dependencies.clock.setTime('2027-01-06T09:00');

    await receiveCompletion(dependencies, completion);

    const { session } = await loadToday(dependencies);
    expect(snapshot.days[2].plan.steps).toMatchObject(session.plan.steps);
  });

  it('leaves the inbox and is acknowledged in the next snapshot', async () => {
    const { dependencies, completion } = await createPairedDevices();

    await receiveCompletion(dependencies, completion);
    await publishSnapshot(dependencies);

    expect(await dependencies.watchService.listInboxMessages()).toEqual([]);
    expect(dependencies.watchService.store.getState().snapshot.acknowledgedCompletionIds).toEqual([completion.id]);
  });

  it('does not bring back a log that the user deleted when it is sent again', async () => {
    const { dependencies, completion } = await createPairedDevices();
    await receiveCompletion(dependencies, completion);
    await deleteHistoryEntry(dependencies, (await listLogs(dependencies))[0].id);

    await receiveCompletion(dependencies, completion);

    expect(await listLogs(dependencies)).toEqual([]);
  });

  it('joins a history that was restored while it was pending', async () => {
    const { dependencies, completion } = await createPairedDevices();
    await restoreBackup(dependencies, BACKUP);

    await receiveCompletion(dependencies, completion);

    expect(await listLogs(dependencies)).toHaveLength(BACKUP.logs.length + 1);
  });

  it('is ignored when it dates from before Delete all data', async () => {
    const { dependencies, completion } = await createPairedDevices();
    await deleteAllData(dependencies);
    await savePreferences(dependencies, TEST_PREFERENCES);

    await receiveCompletion(dependencies, completion);

    expect(await listLogs(dependencies)).toEqual([]);
    expect(await dependencies.watchService.listInboxMessages()).toEqual([]);
  });
});

describe('one log for one plan', () => {
  it.each([
    ['phone', 'watch', 'watch'],
    ['watch', 'watch', 'phone'],
    ['watch', 'phone', 'watch'],
  ])('holds for the order %s, %s, %s', async (...devices) => {
    const { dependencies, completion } = await createPairedDevices();

    for (const device of devices) {
      await (device === 'phone' ? completeSession(dependencies) : receiveCompletion(dependencies, completion));
    }

    expect(await listLogs(dependencies)).toMatchObject([{ date: '2027-01-04', guided: true }]);
  });

  it('holds for two watches', async () => {
    const { dependencies, completion } = await createPairedDevices();

    await receiveCompletion(dependencies, completion);
    await receiveCompletion(dependencies, { ...completion, id: 'second-watch' });

    expect(await listLogs(dependencies)).toHaveLength(1);
  });

  it('holds for any order of repeated messages and overlapping imports', async () => {
    const datesArbitrary = fc.array(fc.constantFrom('2027-01-04', '2027-01-06', '2027-01-08', '2027-01-11'));

    await fc.assert(
      fc.asyncProperty(datesArbitrary, async (dates) => {
        const { dependencies, snapshot } = await createPairedDevices();
        const createCompletion = (date) => ({
          ...createWatchCompletion(snapshot, Date.parse(`${date}T08:00`)),
          id: date,
        });
        dependencies.clock.setTime('2027-01-12T09:00');

        await Promise.all(dates.map((date) => receiveCompletion(dependencies, createCompletion(date))));

        expect((await listLogs(dependencies)).map((log) => log.date).sort()).toEqual([...new Set(dates)].sort());
      }),
      { numRuns: 15 },
    );
  });
});

describe('the inbox', () => {
  it.each([
    ['truncated JSON', () => '{"version":1,'],
    ['null', () => 'null'],
    ['an impossible date', (completion) => JSON.stringify({ ...completion, date: '2027-02-30' })],
    ['no steps', (completion) => JSON.stringify({ ...completion, steps: [] })],
    [
      'more time than its step',
      (completion) => JSON.stringify({ ...completion, steps: [{ ...completion.steps[0], playedSec: 299 }] }),
    ],
  ])('drops a message with %s and imports the next one', async (_, createJson) => {
    const { dependencies, completion } = await createPairedDevices();
    dependencies.watchService.deliverMessage({ id: 'malformed', json: createJson({ ...completion, id: 'malformed' }) });

    await receiveCompletion(dependencies, completion);

    expect(await listLogs(dependencies)).toMatchObject([{ runId: completion.id }]);
    expect(await dependencies.watchService.listInboxMessages()).toEqual([]);
  });

  it('keeps a message of a newer version for a later release', async () => {
    const { dependencies, completion } = await createPairedDevices();

    await receiveCompletion(dependencies, { ...completion, version: 2 });

    expect(await listLogs(dependencies)).toEqual([]);
    expect(await dependencies.watchService.listInboxMessages()).toHaveLength(1);
  });

  it('keeps a message whose log could not be written, and imports it the next time', async () => {
    const { dependencies, completion } = await createPairedDevices();
    const { database } = dependencies;
    await database.execAsync(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON logs BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await receiveCompletion(dependencies, completion);
    expect(await listLogs(dependencies)).toEqual([]);

    await database.execAsync('DROP TRIGGER fail_insert');
    await importWatchCompletions(dependencies);

    expect(await listLogs(dependencies)).toHaveLength(1);
  });

  it('refreshes the app only once for a message that cannot be removed', async () => {
    const { dependencies, completion } = await createPairedDevices();
    jest.spyOn(dependencies.watchService, 'removeInboxMessage').mockRejectedValue(new Error('read-only file system'));

    await receiveCompletion(dependencies, completion);
    await importWatchCompletions(dependencies);

    expect(dependencies.refreshDerivedData).toHaveBeenCalledTimes(1);
  });
});
