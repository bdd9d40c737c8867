import { toDisplayWeight } from '@/engines/weight';
import type { WeightUnit } from '@/types/settings';
import { formatNumber } from '@/utils/format';

/** `value` has at most one decimal, which is omitted when it is 0. */
export function formatWeightNumber(value: number): string {
  return formatNumber(value, Number.isInteger(value) ? 0 : 1);
}

export function formatWeight(valueKg: number, unit: WeightUnit): string {
  return `${formatWeightNumber(toDisplayWeight(valueKg, unit))} ${unit}`;
}
