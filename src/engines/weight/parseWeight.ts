import { WEIGHT_UNITS, type WeightUnit } from '@/types/settings';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG, weightEntrySchema } from '@/types/weight';

import { convertFromKg, convertToKg } from './units';

const UNIT_PATTERNS: Record<WeightUnit, RegExp> = {
  kg: /^(kgs?|kilos?|kilogram(me?)?s?|кг|公斤|千克|キロ|킬로|كغم?|كجم)$/,
  lb: /^(lbs?|pounds?|libras?|磅)$/,
};

/** Captures the integer digits, the fraction digits and the unit of normalized text. */
const WEIGHT_PATTERN = /^(\d+)(?: ?\. ?(\d*))? ?([^\d.]*)\.?$/;
/** The comma, the Arabic decimal separator and comma, and the ideographic full stop. */
const DECIMAL_SEPARATOR_PATTERN = /[,\u066B\u060C\u3002]/g;
const DIGIT_PATTERN = /\p{Nd}/u;

export type WeightParseResult = { ok: true; valueKg: number } | { ok: false; reason: string };

/** A unit in `text` overrides `unit`. `reason` is shown to the user, with its numbers formatted for `languageTag`. */
export function parseWeightKg(text: string, unit: WeightUnit, languageTag = 'en-US'): WeightParseResult {
  const match = WEIGHT_PATTERN.exec(normalizeText(text));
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

/** Returns `text` in lower case, with ASCII digits, a decimal point, single spaces and no direction marks. */
function normalizeText(text: string): string {
  return Array.from(text.normalize('NFKC'), toAsciiDigit)
    .join('')
    .replace(/\p{Cf}/gu, '')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Unicode encodes the digits of each script as consecutive code points from 0 to 9. Other characters are unchanged. */
function toAsciiDigit(character: string): string {
  if (!DIGIT_PATTERN.test(character)) return character;
  const codePoint = character.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) precedingDigitCount++;
  return String(precedingDigitCount % 10);
}

/** The limits are rounded inward, so that both displayed values are accepted. */
function describeRange(unit: WeightUnit, languageTag: string): string {
  const minValue = Math.ceil(convertFromKg(MIN_WEIGHT_KG, unit) * 10) / 10;
  const maxValue = Math.floor(convertFromKg(MAX_WEIGHT_KG, unit) * 10) / 10;
  return `between ${minValue.toLocaleString(languageTag)} and ${maxValue.toLocaleString(languageTag)} ${unit}`;
}
