import { MOVEMENTS } from '@/catalog';
import { addDaysToDate } from '@/utils/localDate';

import { listInsights, summarizeWeek } from '..';

const WEEK_START = '2027-01-11';

/** `dayOffset` is relative to WEEK_START, so -7 to -1 are the previous week. */
function createSession(dayOffset, activeMinutes = 20, style = 'pilates', focus = 'core') {
  const movementId = MOVEMENTS.find((movement) => movement.style === style && movement.focus[0] === focus).id;
  const steps = [{ movementId, sec: 60, side: 'none', phase: 'main', playedSec: activeMinutes * 60 }];
  return { date: addDaysToDate(WEEK_START, dayOffset), activeMinutes, steps };
}

function getInsights(sessions, todayOffset, schedules = [{ startDate: '2026-01-01', preferredDays: [1, 3, 5] }]) {
  return listInsights({
    week: summarizeWeek(sessions, WEEK_START),
    previousWeek: summarizeWeek(sessions, addDaysToDate(WEEK_START, -7)),
    firstLogDate: sessions[0]?.date ?? null,
    schedules,
    today: addDaysToDate(WEEK_START, todayOffset),
  });
}

test('an empty history has only an introduction', () => {
  expect(getInsights([], 0)).toEqual([{ kind: 'no_history' }]);
});

test('an empty week is still open on its Sunday', () => {
  expect(getInsights([createSession(-7)], 6)).toEqual([{ kind: 'week_not_started' }]);
});

test('an empty week that has ended is a rest week', () => {
  expect(getInsights([createSession(-7)], 7)).toEqual([{ kind: 'rest_week' }]);
});

test('a first week is not compared with the week before it', () => {
  expect(getInsights([createSession(0)], 1)).toEqual([
    { kind: 'first_week', sessionCount: 1 },
    { kind: 'leading_focus', focusAreas: ['core'] },
  ]);
});

test('a week after an empty one is a return', () => {
  expect(getInsights([createSession(-20), createSession(0)], 1)[0]).toEqual({ kind: 'returned', sessionCount: 1 });
});

test('a week in progress is compared with the same days of the previous week', () => {
  const sessions = [createSession(-7, 10), createSession(-3, 30), createSession(0, 19)];
  expect(getInsights(sessions, 1)[0]).toEqual({ kind: 'more_minutes', extraMinutes: 9, partial: true });
});

test('a finished week is compared with the whole previous week', () => {
  const sessions = [createSession(-7, 10), createSession(-3, 30), createSession(0, 19)];
  expect(getInsights(sessions, 10)[0]).toEqual({ kind: 'lighter_week', sessionCount: 1 });
});

test('a week in progress is never called lighter', () => {
  expect(getInsights([createSession(-7, 30), createSession(0, 10)], 1)[0].kind).toBe('week_so_far');
});

test('a difference of two minutes counts as similar', () => {
  expect(getInsights([createSession(-7, 20), createSession(0, 18)], 7)[0].kind).toBe('similar_minutes');
});

test('the planned days of a past week are those of the schedule that held then', () => {
  const schedules = [
    { startDate: '2026-01-01', preferredDays: [1, 3] },
    { startDate: '2027-01-18', preferredDays: [1, 2, 3, 4, 5] },
  ];
  expect(getInsights([createSession(0), createSession(3)], 10, schedules)).toContainEqual({
    kind: 'plan_met',
    activeDayCount: 2,
    plannedDayCount: 2,
  });
});

test('names a style that the previous week did not have', () => {
  const sessions = [createSession(-7), createSession(0), createSession(1, 5, 'yoga', 'hips')];
  expect(getInsights(sessions, 1)).toContainEqual({ kind: 'style_added', style: 'yoga' });
});

test('does not announce a style with one minute', () => {
  const sessions = [createSession(-7), createSession(0), createSession(1, 1, 'yoga', 'hips')];
  expect(getInsights(sessions, 1).map(({ kind }) => kind)).not.toContain('style_added');
});
