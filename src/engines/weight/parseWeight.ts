import { WEIGHT_UNITS, type WeightUnit } from '@/types/settings';
import { WEIGHT_RANGE_KG, weightEntrySchema } from '@/types/weight';
import { normalizeNumberText } from '@/utils/normalizeNumberText';

import { convertFromKg, convertToKg } from './units';

const UNIT_PATTERNS: Record<WeightUnit, RegExp> = {
  kg: /^(kgs?|kilos?|kilogram(me?)?s?|кг|公斤|千克|キロ|킬로|كغم?|كجم)$/,
  lb: /^(lbs?|pounds?|libras?|磅)$/,
};

/** Captures the integer digits, the fraction digits and the unit of normalized text. */
const WEIGHT_PATTERN = /^(\d+)(?: ?\. ?(\d*))? ?([^\d.]*)\.?$/;

type WeightParseResult = { ok: true; valueKg: number } | { ok: false; reason: string };

/** A unit in `text` overrides `unit`. `reason` is shown to the user, with its numbers formatted for `languageTag`. */
export function parseWeightKg(text: string, unit: WeightUnit, languageTag = 'en-US'): WeightParseResult {
  const match = WEIGHT_PATTERN.exec(normalizeNumberText(text));
  if (!match) return { ok: false, reason: `Enter a number ${describeRange(unit, languageTag)}.` };

  const [, integerDigits, fractionDigits = '', unitText] = match;
  const effectiveUnit = unitText ? WEIGHT_UNITS.find((candidate) => UNIT_PATTERNS[candidate].test(unitText)) : unit;
  if (!effectiveUnit) {
    return { ok: false, reason: `Sorrel takes kg or lb. Enter a weight ${describeRange(unit, languageTag)}.` };
  }

  const valueKg = convertToKg(Number(`${integerDigits}.${fractionDigits}`), effectiveUnit);
  if (!weightEntrySchema.shape.valueKg.safeParse(valueKg).success) {
    return { ok: false, reason: `Enter a weight ${describeRange(effectiveUnit, languageTag)}.` };
  }
  return { ok: true, valueKg };
}

/** The limits are rounded inward, so that both displayed values are accepted. */
function describeRange(unit: WeightUnit, languageTag: string): string {
  const minValue = Math.ceil(convertFromKg(WEIGHT_RANGE_KG.min, unit) * 10) / 10;
  const maxValue = Math.floor(convertFromKg(WEIGHT_RANGE_KG.max, unit) * 10) / 10;
  return `between ${minValue.toLocaleString(languageTag)} and ${maxValue.toLocaleString(languageTag)} ${unit}`;
}
