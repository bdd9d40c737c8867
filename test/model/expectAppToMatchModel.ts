import { listViolatedConstraints } from '@/engines/plan/__tests__/listViolatedConstraints';
import { loadProgramDetail } from '@/usecases/programs/loadProgramDetail';
import { loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';
import { loadProgressOverview } from '@/usecases/progress/loadProgressOverview';
import { loadToday } from '@/usecases/today/loadToday';

import { getWeekday } from './calendarRules';
import { PROGRAM_IDS } from './sessionActions';

const VARIANT_TIME_SHARES = { standard: 1, lighter: 0.8, quicker: 0.5 };

export async function expectAppToMatchModel(model, device) {
  await expectTodayToMatch(model, device);
  await expectProgressToMatch(model, device);
  for (const programId of PROGRAM_IDS) {
    const { state, currentDay } = await loadProgramDetail(device, programId);
    expect({ state, currentDay: currentDay.dayNumber }).toEqual(model.getEnrollment(programId));
  }
}

async function expectTodayToMatch(model, device) {
  const { today, remainingFreeRuns, data } = model;
  const { session, unfinishedRun, ...overview } = await loadToday(device);
  expect(overview).toMatchObject({ today, remainingFreeRuns });
  expect(unfinishedRun?.id).toBe(model.resumableRuns.at(-1)?.id);

  const planId = `daily-${today}`;
  const preferredDayStatus = data.logs.some((log) => log.planId === planId) ? 'completed' : 'planned';
  expect(session.status).toBe(data.profile.preferredDays.includes(getWeekday(today)) ? preferredDayStatus : 'rest_day');

  const isStarted = data.runs.some((run) => run.planId === planId && run.isUnfinished);
  if (session.status !== 'planned' || isStarted) return;
  const targetSec = data.profile.minutesPerDay * 60 * VARIANT_TIME_SHARES[session.plan.variant];
  expect(listViolatedConstraints(session.plan.steps, model.constraints, targetSec)).toEqual([]);
}

async function expectProgressToMatch(model, device) {
  const { totals, milestones } = await loadProgressOverview(device);
  const { activeMinutes, ...expectedCounts } = model.totals;
  expect(totals).toEqual({ ...expectedCounts, activeMinutes: expect.closeTo(activeMinutes) });
  expect(milestones.filter(({ earned }) => earned).map(({ kind }) => kind)).toEqual(model.data.milestones);

  const describeLogs = (logs) => logs.map(({ date, runId, guided }) => `${date} ${runId} ${guided}`).sort();
  const entries = await loadNewestHistoryEntries(device, totals.sessionCount);
  expect(describeLogs(entries)).toEqual(describeLogs(model.data.logs));
}
