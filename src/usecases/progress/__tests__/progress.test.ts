import { listDailyPlansFrom } from '@/db/repositories/planRepository';

import { BACKUP } from '../../../../test/support/backupFixture';
import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { restoreBackup } from '../../backup/restoreBackup';
import { ensureDailyPlans } from '../../plans/dailyPlans';
import { startRun } from '../../runs/startRun';
import { deleteHistoryEntry } from '../deleteHistoryEntry';
import { loadMonthActivity, loadNewestHistoryEntries } from '../loadHistory';
import { loadProgressOverview } from '../loadProgressOverview';
import { loadWeekReport } from '../loadWeekReport';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

async function completeSessionAt(dependencies, timeZone, localTime) {
  setTimeZone(timeZone);
  dependencies.clock.setTime(localTime);
  await completeSession(dependencies);
}

async function deleteAllHistoryEntries(dependencies) {
  for (const { id } of await loadNewestHistoryEntries(dependencies, 10)) await deleteHistoryEntry(dependencies, id);
}

test('travel moves no session to another day', async () => {
  const dependencies = await createTestDependencies({ premium: true, preferences: { preferredDays: EVERY_DAY } });
  await completeSessionAt(dependencies, 'America/New_York', '2027-01-04T08:00');
  await completeSessionAt(dependencies, 'America/New_York', '2027-01-05T00:30');
  await completeSessionAt(dependencies, 'America/Los_Angeles', '2027-01-06T20:00');

  const { recentEntries, totals } = await loadProgressOverview(dependencies);

  expect(recentEntries.map((entry) => entry.date)).toEqual(['2027-01-06', '2027-01-05', '2027-01-04']);
  expect(totals.streak).toBe(3);
});

test('a log dated after today, as after westward travel, is inside the date range', async () => {
  const dependencies = await createTestDependencies();
  await completeSessionAt(dependencies, 'Pacific/Auckland', '2027-02-01T08:00');
  setTimeZone('Pacific/Honolulu');

  expect((await loadProgressOverview(dependencies)).dateRange).toEqual({
    firstDate: '2027-01-31',
    lastDate: '2027-02-01',
  });
});

describe.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  let dependencies;

  beforeEach(async () => {
    setTimeZone(timeZone);
    dependencies = await createTestDependencies({ premium: true });
    await restoreBackup(dependencies, BACKUP);
  });

  test('a month holds only its own sessions', async () => {
    expect((await loadMonthActivity(dependencies, '2026-12-01')).entries).toMatchObject([{ title: 'Core and calm' }]);
    expect((await loadMonthActivity(dependencies, '2027-01-01')).entries).toMatchObject([{ date: '2027-01-01' }]);
  });

  test('a week spans the end of a year', async () => {
    const { summary } = await loadWeekReport(dependencies, '2026-12-28');
    expect(summary.days.map((day) => day.activeMinutes)).toEqual([0, 0, 2, 0, 3, 0, 0]);
  });
});

test('the week report needs Premium', async () => {
  expect(await loadWeekReport(await createTestDependencies(), '2027-01-04')).toEqual({ status: 'premium_required' });
});

describe('deleting history entries', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await createTestDependencies();
    await completeSessionAt(dependencies, 'America/New_York', '2027-01-04T09:00');
    await completeSessionAt(dependencies, 'America/New_York', '2027-01-06T09:00');
    await ensureDailyPlans(dependencies, '2027-01-10');
    await deleteAllHistoryEntries(dependencies);
  });

  test('removes them from the totals and the streak', async () => {
    expect((await loadProgressOverview(dependencies)).totals).toEqual({ sessionCount: 0, activeMinutes: 0, streak: 0 });
  });

  test('gives back no free session', async () => {
    expect(await startRun(dependencies, { kind: 'daily' })).toMatchObject({ status: 'quota_exhausted' });
  });

  test('takes back no milestone', async () => {
    const { milestones } = await loadProgressOverview(dependencies);
    expect(milestones.filter(({ earned }) => earned)).toMatchObject([{ kind: 'first_session' }]);
  });

  test('discards the plans of coming days, so that they are generated again', async () => {
    expect(await listDailyPlansFrom(dependencies.database, '2027-01-07')).toEqual([]);
  });
});
