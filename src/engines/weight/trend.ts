import type { LocalDate } from '@/types/common';
import type { WeightUnit } from '@/types/settings';
import type { WeightEntry } from '@/types/weight';
import { toEpochDay } from '@/utils/localDate';
import { sumBy } from '@/utils/sumBy';

import { roundToTenth, toDisplayWeight } from './units';

/** Above this count, entries are averaged in equal intervals of time. */
const MAX_POINT_COUNT = 120;
const MAX_AXIS_INTERVAL_COUNT = 4;
/** Keeps a change of a few tenths from filling the chart's height. */
const AXIS_PADDING = 0.5;
const AXIS_STEPS = [1, 2, 5, 10, 20, 50, 100];
const MAX_AXIS_STEP = 200;

export interface TrendPoint {
  /** The position in time, from 0 at `startDate` to 1 at `endDate`. A single entry is at 0.5. */
  timeFraction: number;
  value: number;
}

/** All values are in `unit`. */
export interface WeightTrend {
  unit: WeightUnit;
  entryCount: number;
  startDate: LocalDate;
  endDate: LocalDate;
  startValue: number;
  endValue: number;
  change: number;
  points: TrendPoint[];
  /** At least two evenly spaced round values, ascending, that enclose every point. */
  axisValues: number[];
}

/** `entries` are in ascending order of date. Returns null when there are none. */
export function buildWeightTrend(entries: WeightEntry[], unit: WeightUnit): WeightTrend | null {
  if (entries.length === 0) return null;

  const startDate = entries[0].date;
  const endDate = entries[entries.length - 1].date;
  const startDay = toEpochDay(startDate);
  const dayCount = toEpochDay(endDate) - startDay;
  const entryPoints = entries.map(({ date, valueKg }) => ({
    timeFraction: dayCount === 0 ? 0.5 : (toEpochDay(date) - startDay) / dayCount,
    value: toDisplayWeight(valueKg, unit),
  }));
  const points = entryPoints.length > MAX_POINT_COUNT ? downsamplePoints(entryPoints) : entryPoints;
  const startValue = entryPoints[0].value;
  const endValue = entryPoints[entryPoints.length - 1].value;

  return {
    unit,
    entryCount: entries.length,
    startDate,
    endDate,
    startValue,
    endValue,
    change: roundToTenth(endValue - startValue),
    points,
    axisValues: listAxisValues(points.map(({ value }) => value)),
  };
}

function downsamplePoints(points: TrendPoint[]): TrendPoint[] {
  const buckets = Array.from({ length: MAX_POINT_COUNT }, (): TrendPoint[] => []);
  for (const point of points) buckets[Math.round(point.timeFraction * (MAX_POINT_COUNT - 1))].push(point);
  return buckets
    .filter((bucket) => bucket.length > 0)
    .map((bucket) => ({
      timeFraction: sumBy(bucket, ({ timeFraction }) => timeFraction) / bucket.length,
      value: sumBy(bucket, ({ value }) => value) / bucket.length,
    }));
}

function listAxisValues(values: number[]): number[] {
  const minValue = Math.min(...values) - AXIS_PADDING;
  const maxValue = Math.max(...values) + AXIS_PADDING;
  const countIntervals = (step: number) => Math.ceil(maxValue / step) - Math.floor(minValue / step);
  const step = AXIS_STEPS.find((candidate) => countIntervals(candidate) <= MAX_AXIS_INTERVAL_COUNT) ?? MAX_AXIS_STEP;
  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => (Math.floor(minValue / step) + index) * step);
}
