import fc from 'fast-check';

import { parseWeightKg, toDisplayWeight } from '..';

test.each([
  ['a decimal point', '64.5'],
  ['a decimal comma', '64,5'],
  ['outer spaces', ' \t64.5\u00A0\n'],
  ['the space that a keyboard adds after a comma', '64, 5'],
  ['trailing zeros', '64,500'],
  ['Arabic-Indic digits', '٦٤٫٥'],
  ['Persian digits', '۶۴٫۵'],
  ['Devanagari digits', '६४.५'],
  ['Bengali digits', '৬৪.৫'],
  ['full-width characters', '６４．５ｋｇ'],
  ['an ideographic full stop', '64。5'],
  ['direction marks', '\u200F64.5\u200E'],
  ['a unit in capitals', '64.5KG'],
  ['a unit with a period', '64,5 kg.'],
  ['a unit in words', '64.5 kilos'],
  ['a Cyrillic unit', '64,5 кг'],
])('reads %s', (_, text) => {
  expect(parseWeightKg(text, 'kg')).toEqual({ ok: true, valueKg: 64.5 });
});

test('reads a number that ends at its separator', () => {
  expect(parseWeightKg('64,', 'kg')).toEqual({ ok: true, valueKg: 64 });
});

test('converts pounds without rounding', () => {
  expect(parseWeightKg('143', 'lb').valueKg).toBeCloseTo(64.86370891, 8);
});

test('a typed unit overrides the selected one', () => {
  expect(parseWeightKg('143 lbs', 'kg')).toEqual(parseWeightKg('143', 'lb'));
  expect(parseWeightKg('65 kg', 'lb')).toEqual({ ok: true, valueKg: 65 });
});

test.each([
  ['30', 'kg'],
  ['250', 'kg'],
  ['66.2', 'lb'],
  ['551.1', 'lb'],
])('accepts the stated limit %s %s', (text, unit) => {
  expect(parseWeightKg(text, unit).ok).toBe(true);
});

test.each(['', ' ', 'abc', '-64', '29.9', '250.1', '1e2', '0x40', 'Infinity', '64.5.1', '1,064.5', '6 4', '10 st 3'])(
  'rejects %j with the allowed range',
  (text) => {
    expect(parseWeightKg(text, 'kg')).toEqual({ ok: false, reason: expect.stringContaining('between 30 and 250 kg') });
  },
);

test('rejects another unit by naming the supported ones', () => {
  expect(parseWeightKg('130 Pfund', 'kg').reason).toContain('kg or lb');
});

test('states the range in the typed unit, formatted for the locale', () => {
  expect(parseWeightKg('60 lb', 'kg', 'de-DE').reason).toBe('Enter a weight between 66,2 and 551,1 lb.');
});

test('any value with one decimal reads back unchanged in any numbering system', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 662, max: 2500 }).map((tenths) => tenths / 10),
      fc.constantFrom('kg', 'lb'),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG', 'fa-IR', 'mr-IN', 'my-MM', 'th-TH-u-nu-thai'),
      (value, unit, languageTag) => {
        expect(toDisplayWeight(parseWeightKg(value.toLocaleString(languageTag), unit).valueKg, unit)).toBe(value);
      },
    ),
    { numRuns: 500 },
  );
});

test('any text gives a value in range or a reason', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const result = parseWeightKg(text, 'kg');
      expect(result.ok ? result.valueKg >= 30 && result.valueKg <= 250 : result.reason.length > 0).toBe(true);
    }),
  );
});
