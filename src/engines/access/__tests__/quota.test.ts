import { countRemainingFreeRuns, listQuotaExhaustedDates } from '..';

test.each([
  ['no run', [], '2027-01-06', 2],
  ['one run this week', ['2027-01-04'], '2027-01-06', 1],
  ['two runs on one day', ['2027-01-04', '2027-01-04'], '2027-01-10', 0],
  ['more runs than the quota', ['2027-01-04', '2027-01-05', '2027-01-06'], '2027-01-06', 0],
  ['runs of last week', ['2027-01-09', '2027-01-10'], '2027-01-11', 2],
  ['a week that spans two years', ['2026-12-28', '2027-01-01'], '2027-01-03', 0],
  ['the same week number a year earlier', ['2025-12-29'], '2027-01-04', 2],
])('the remaining free runs after %s', (_, freeRunDates, today, expectedCount) => {
  expect(countRemainingFreeRuns(freeRunDates, today)).toBe(expectedCount);
});

test('the quota is exhausted on the date of a week’s second run', () => {
  expect(listQuotaExhaustedDates(['2027-01-11', '2027-01-06', '2027-01-04'])).toEqual(['2027-01-06']);
});
