import fc from 'fast-check';

import { addDaysToDate } from '@/utils/localDate';

import { buildWeightTrend } from '..';

function createEntry(dayOffset, valueKg) {
  return { id: `entry-${dayOffset}`, date: addDaysToDate('2017-01-01', dayOffset), valueKg };
}

test('there is no trend without entries', () => {
  expect(buildWeightTrend([], 'kg')).toBeNull();
});

test('centers a single entry on both axes', () => {
  expect(buildWeightTrend([createEntry(0, 65)], 'kg')).toMatchObject({
    points: [{ timeFraction: 0.5, value: 65 }],
    axisValues: [64, 65, 66],
    change: 0,
  });
});

test('positions entries by date and not by index', () => {
  const { points } = buildWeightTrend([createEntry(0, 65), createEntry(1, 65), createEntry(100, 65)], 'kg');
  expect(points.map((point) => point.timeFraction)).toEqual([0, 0.01, 1]);
});

test('the change is the difference of the displayed values', () => {
  expect(buildWeightTrend([createEntry(0, 64.86), createEntry(7, 64.5)], 'lb')).toMatchObject({
    startValue: 143,
    endValue: 142.2,
    change: -0.8,
  });
});

test('averages ten years of daily entries into 120 points', () => {
  const entries = Array.from({ length: 3650 }, (_, index) => createEntry(index, 60 + index / 365));
  const trend = buildWeightTrend(entries, 'kg');
  expect(trend).toMatchObject({ entryCount: 3650, startValue: 60, endValue: 70 });
  expect(trend.points).toHaveLength(120);
  for (const { timeFraction, value } of trend.points) expect(value).toBeCloseTo(60 + timeFraction * 10, 1);
});

test('the axis encloses every point with 2 to 5 values', () => {
  const valuesArbitrary = fc.array(fc.double({ min: 30, max: 250, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(valuesArbitrary, fc.constantFrom('kg', 'lb'), (values, unit) => {
      const entries = values.map((valueKg, index) => createEntry(index, valueKg));
      const { points, axisValues } = buildWeightTrend(entries, unit);
      expect([2, 3, 4, 5]).toContain(axisValues.length);
      expect(points.filter(({ value }) => value <= axisValues[0] || value >= axisValues.at(-1))).toEqual([]);
    }),
  );
});
