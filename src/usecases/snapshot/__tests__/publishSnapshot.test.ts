import { deflateRawSync } from 'node:zlib';

import { selectPlanVariant } from '@/usecases/plans/selectPlanVariant';
import { savePreferences } from '@/usecases/profile/savePreferences';
import { loadToday } from '@/usecases/today/loadToday';

import { createWatchCompletion } from '../../../../dev/fakeWatchService';
import { completeSession, createTestDependencies, TEST_PREFERENCES } from '../../../../test/support/testDependencies';
import { clearWidgetsAndWatch, publishSnapshot } from '../publishSnapshot';

/** A sixteenth of the reported limit of a WatchConnectivity application context. */
const MAX_COMPRESSED_BYTE_COUNT = 16_384;

async function publishAndRead(dependencies) {
  await publishSnapshot(dependencies);
  return dependencies.widgetService.store.getState().snapshot;
}

describe('publishSnapshot', () => {
  it('gives the widgets and the watch the same 15 days', async () => {
    const dependencies = await createTestDependencies();

    const snapshot = await publishAndRead(dependencies);

    expect(snapshot.days).toHaveLength(15);
    expect(dependencies.watchService.store.getState().snapshot).toEqual(snapshot);
  });

  it('publishes no days before onboarding', async () => {
    expect((await publishAndRead(await createTestDependencies({ onboarded: false }))).days).toEqual([]);
  });

  it('has a rest day, a session and then a streak of 0 after Monday’s session', async () => {
    const dependencies = await createTestDependencies();
    await completeSession(dependencies);

    const [monday, tuesday, wednesday, , friday] = (await publishAndRead(dependencies)).days;

    expect([monday, tuesday, wednesday, friday]).toMatchObject([
      { state: 'done', streak: 1 },
      { state: 'rest', streak: 1 },
      { state: 'session', streak: 1, plan: { minutes: 20 } },
      { state: 'session', streak: 0 },
    ]);
  });

  it('announces for every coming day what Today shows on that day', async () => {
    const dependencies = await createTestDependencies();
    await completeSession(dependencies);
    dependencies.clock.setTime('2027-01-06T09:00');
    await completeSession(dependencies);
    const { days } = await publishAndRead(dependencies);

    for (const { date, plan, streak, nextSessionDate } of days.slice(1)) {
      dependencies.clock.setTime(`${date}T09:00`);
      const steps = plan?.steps.map(({ movementId, side, sec }) => ({ movementId, side, sec }));
      const session = plan ? { plan: { id: plan.id, title: plan.title, steps } } : { status: 'rest_day' };

      expect(await loadToday(dependencies)).toMatchObject({ session, streak, nextSessionDate });
    }
  });

  it('follows the variant that is chosen on Today', async () => {
    const dependencies = await createTestDependencies();
    const { session } = await loadToday(dependencies);

    await selectPlanVariant(dependencies, session.plan.id, 'quicker');

    expect((await publishAndRead(dependencies)).days[0].plan.minutes).toBe(10);
  });

  it('follows a change of the preferences', async () => {
    const dependencies = await createTestDependencies();
    await publishSnapshot(dependencies);

    await savePreferences(dependencies, { ...TEST_PREFERENCES, minutesPerDay: 10, preferredDays: [2, 3] });

    const { days } = await publishAndRead(dependencies);
    expect(days.slice(0, 3).map((day) => day.plan?.minutes)).toEqual([undefined, 10, 10]);
  });

  it('holds no weight or calories', async () => {
    const dependencies = await createTestDependencies();
    await dependencies.database.runAsync("INSERT INTO weight_entries VALUES ('weight-1', '2027-01-04', 71.3)", []);
    await completeSession(dependencies);

    expect(JSON.stringify(await publishAndRead(dependencies))).not.toMatch(/71\.3|"\w*(kcal|kg|weight)\w*":/i);
  });

  it('fits in the watch’s application context with 30 minutes every day', async () => {
    const preferences = { minutesPerDay: 30, preferredDays: [0, 1, 2, 3, 4, 5, 6] };

    const snapshot = await publishAndRead(await createTestDependencies({ premium: true, preferences }));

    // WatchConnection.swift compresses with Foundation's zlib algorithm, which is raw DEFLATE at level 5.
    expect(deflateRawSync(JSON.stringify(snapshot), { level: 5 }).length).toBeLessThan(MAX_COMPRESSED_BYTE_COUNT);
  });

  it('lets a screen’s query run before the plans are all generated', async () => {
    const dependencies = await createTestDependencies();

    const publishing = publishSnapshot(dependencies);
    const plans = await dependencies.databaseQueue.read((database) => database.getAllAsync('SELECT id FROM plans', []));
    await publishing;

    expect(plans).toHaveLength(1);
  });

  it('still updates the watch when the widgets fail', async () => {
    const dependencies = await createTestDependencies();
    jest.spyOn(dependencies.widgetService, 'publishSnapshot').mockRejectedValue(new Error('widget failure'));

    await expect(publishSnapshot(dependencies)).rejects.toThrow('widget failure');

    expect(dependencies.watchService.store.getState().snapshot.days).toHaveLength(15);
  });
});

describe('clearWidgetsAndWatch', () => {
  it('empties the widgets, the watch and the inbox', async () => {
    const dependencies = await createTestDependencies();
    const { widgetService, watchService, clock } = dependencies;
    const snapshot = await publishAndRead(dependencies);
    watchService.deliverCompletion(createWatchCompletion(snapshot, clock.getNow()));

    await clearWidgetsAndWatch(dependencies);

    expect(widgetService.store.getState().snapshot.days).toEqual([]);
    expect(watchService.store.getState()).toMatchObject({ snapshot: { days: [] }, phoneRunMessage: { run: null } });
    expect(watchService.store.getState().snapshot.datasetId).not.toBe(snapshot.datasetId);
    expect(await watchService.listInboxMessages()).toEqual([]);
  });

  it('is not undone by a snapshot that was being computed', async () => {
    const dependencies = await createTestDependencies();

    await Promise.all([publishSnapshot(dependencies), clearWidgetsAndWatch(dependencies)]);

    expect(dependencies.widgetService.store.getState().snapshot.days).toEqual([]);
  });
});
