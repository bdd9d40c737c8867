import type { WeightUnit } from '@/types/settings';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function convertToKg(value: number, unit: WeightUnit): number {
  return value * KG_PER_UNIT[unit];
}

export function convertFromKg(valueKg: number, unit: WeightUnit): number {
  return valueKg / KG_PER_UNIT[unit];
}

/** Returns `valueKg` in `unit`, rounded to the one decimal that is displayed. */
export function toDisplayWeight(valueKg: number, unit: WeightUnit): number {
  return roundToTenth(convertFromKg(valueKg, unit));
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
