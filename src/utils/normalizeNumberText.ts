/** The comma, the Arabic decimal separator and comma, and the ideographic full stop. */
const DECIMAL_SEPARATOR_PATTERN = /[,\u066B\u060C\u3002]/g;
const DIGIT_PATTERN = /\p{Nd}/u;

/** Returns `text` in lower case, with ASCII digits, a decimal point, single spaces and no direction marks. */
export function normalizeNumberText(text: string): string {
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
