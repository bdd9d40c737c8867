import { createTestDependencies } from '../../../../test/support/testDependencies';
import { loadNewestWeightEntries } from '../loadWeightEntries';
import { loadWeightTrend } from '../loadWeightTrend';
import { recordWeight } from '../recordWeight';

test('a second entry for a date replaces the first', async () => {
  const dependencies = await createTestDependencies();
  await recordWeight(dependencies, { date: '2027-01-04', valueKg: 64 });
  await recordWeight(dependencies, { date: '2027-01-04', valueKg: 65 });
  expect(await loadNewestWeightEntries(dependencies, 10)).toMatchObject([{ valueKg: 65 }]);
});

test('moving an entry to an occupied date leaves one entry', async () => {
  const dependencies = await createTestDependencies();
  await recordWeight(dependencies, { date: '2027-01-03', valueKg: 64 });
  await recordWeight(dependencies, { id: 'moved', date: '2027-01-04', valueKg: 65 });
  await recordWeight(dependencies, { id: 'moved', date: '2027-01-03', valueKg: 65 });
  expect(await loadNewestWeightEntries(dependencies, 10)).toEqual([{ id: 'moved', date: '2027-01-03', valueKg: 65 }]);
});

test.each([
  ['America/Los_Angeles', '2027-01-04T23:30'],
  ['Pacific/Kiritimati', '2027-01-04T00:30'],
])('in %s at %s, today is accepted and tomorrow is refused', async (timeZone, time) => {
  setTimeZone(timeZone);
  const dependencies = await createTestDependencies({ time });
  expect(await recordWeight(dependencies, { date: '2027-01-04', valueKg: 64 })).toEqual({ status: 'saved' });
  expect(await recordWeight(dependencies, { date: '2027-01-05', valueKg: 64 })).toEqual({ status: 'future_date' });
});

test('the trend needs Premium', async () => {
  const dependencies = await createTestDependencies();
  await recordWeight(dependencies, { date: '2027-01-04', valueKg: 64 });
  expect(await loadWeightTrend(dependencies, null)).toBeNull();
});

test('the range of the trend ends at the newest entry', async () => {
  const dependencies = await createTestDependencies({ premium: true });
  for (const date of ['2025-06-01', '2024-01-01', '2025-05-20'])
    await recordWeight(dependencies, { date, valueKg: 64 });
  expect(await loadWeightTrend(dependencies, 31)).toMatchObject({ startDate: '2025-05-20', endDate: '2025-06-01' });
});
