import { MOVEMENTS } from '@/catalog';

import { summarizeWeek } from '..';

function createStep(style, playedSec) {
  const movementId = MOVEMENTS.find((movement) => movement.style === style).id;
  return { movementId, sec: 300, side: 'none', phase: 'main', playedSec };
}

test('sums the sessions of each day of an ISO week that spans two years', () => {
  const dates = ['2026-12-27', '2026-12-28', '2026-12-28', '2027-01-03', '2027-01-04'];
  const summary = summarizeWeek(
    dates.map((date) => ({ date, activeMinutes: 10, steps: [] })),
    '2026-12-28',
  );
  expect(summary.days.map((day) => day.activeMinutes)).toEqual([20, 0, 0, 0, 0, 0, 10]);
  expect(summary).toMatchObject({ sessionCount: 3, activeMinutes: 30, activeDayCount: 2 });
});

test('the style mix counts played time and omits skipped steps', () => {
  const steps = [createStep('pilates', 60), createStep('yoga', 120), createStep('mobility', 0)];
  expect(summarizeWeek([{ date: '2027-01-04', activeMinutes: 3, steps }], '2027-01-04').styleMix).toEqual([
    { style: 'yoga', activeMinutes: 2 },
    { style: 'pilates', activeMinutes: 1 },
  ]);
});

test('copies no calories from its sessions', () => {
  const session = { date: '2027-01-04', activeMinutes: 1, kcalEstimate: 987, steps: [createStep('yoga', 60)] };
  expect(JSON.stringify(summarizeWeek([session], '2027-01-04'))).not.toMatch(/kcal|987/i);
});
