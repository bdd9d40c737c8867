/** Words that people add to or drop from a name. */
const FILLER_WORDS = ['the', 'a', 'pose'];

/** A shorter word that ends in "s", such as "abs", is kept whole. */
const MIN_PLURAL_LENGTH = 4;

const NUMERALS = new Map([
  ['one', '1'],
  ['i', '1'],
  ['two', '2'],
  ['ii', '2'],
  ['three', '3'],
  ['iii', '3'],
  ['four', '4'],
  ['ninety', '90'],
  ['hundred', '100'],
]);

/** Splits `text` into lower-case singular words, without accents, punctuation or fillers. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`]/gu, '')
    .replace(/\bone\W+hundred/, 'hundred');
  const words = (plainText.match(/\p{L}+|\p{N}+/gu) ?? []).map(removePluralEnding);
  const meaningfulWords = words.filter((word) => !FILLER_WORDS.includes(word));
  return meaningfulWords.length > 0 ? meaningfulWords : words;
}

/** Returns "2" for "two" and "ii", and any other word unchanged. */
export function toNumeral(word: string): string {
  return NUMERALS.get(word) ?? word;
}

function removePluralEnding(word: string): string {
  return word.length >= MIN_PLURAL_LENGTH && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
}
