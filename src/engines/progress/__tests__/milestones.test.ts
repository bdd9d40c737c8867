import { MILESTONE_KINDS } from '@/types/milestone';

import { findNextMilestone, listMilestoneProgress, listReachedMilestones } from '..';

const ZERO_TOTALS = { sessionCount: 0, activeMinutes: 0, streak: 0 };

test.each([
  ['first_session', 'sessionCount', 0, 1],
  ['sessions_5', 'sessionCount', 4, 5],
  ['sessions_25', 'sessionCount', 24, 25],
  ['sessions_100', 'sessionCount', 99, 100],
  ['streak_7', 'streak', 6, 7],
  ['minutes_300', 'activeMinutes', 299.9, 300],
])('%s is reached when %s goes from %d to %d', (kind, metric, valueBelow, target) => {
  expect(listReachedMilestones({ ...ZERO_TOTALS, [metric]: valueBelow })).not.toContain(kind);
  expect(listReachedMilestones({ ...ZERO_TOTALS, [metric]: target })).toContain(kind);
});

test('floating-point error in the sum of minutes does not withhold a milestone', () => {
  expect(listReachedMilestones({ ...ZERO_TOTALS, activeMinutes: 299.99999999999994 })).toEqual(['minutes_300']);
});

test('an earned milestone stays earned when its total falls', () => {
  expect(listMilestoneProgress(ZERO_TOTALS, ['streak_7']).filter(({ earned }) => earned)).toMatchObject([
    { kind: 'streak_7', value: 7 },
  ]);
});

test('the next milestone of a new user is the first session', () => {
  expect(findNextMilestone(listMilestoneProgress(ZERO_TOTALS, []))).toMatchObject({ kind: 'first_session' });
});

test('the next milestone is the one closest to completion', () => {
  const milestones = listMilestoneProgress({ sessionCount: 12, activeMinutes: 250.5, streak: 2 }, []);
  expect(findNextMilestone(milestones)).toMatchObject({ kind: 'minutes_300', value: 250, target: 300 });
});

test('there is no next milestone once all are earned', () => {
  expect(findNextMilestone(listMilestoneProgress(ZERO_TOTALS, [...MILESTONE_KINDS]))).toBeNull();
});

test('the streak milestone is shown as earned only once it is stored', () => {
  const milestones = listMilestoneProgress({ sessionCount: 7, activeMinutes: 70, streak: 7 }, []);
  expect(milestones).toContainEqual(expect.objectContaining({ kind: 'streak_7', earned: false }));
});
