import Fuse from 'fuse.js/basic';

import type { SearchIndex } from './searchIndex';
import { toNumeral } from './words';

const MIN_TYPO_WORD_LENGTH = 4;
/** From this length, a typo may be in the first letter, or in a word that is only partly typed. */
const MIN_LONG_WORD_LENGTH = 6;
/** From this length, a word whose first two letters are right may have two typos. */
const MIN_TWO_TYPO_WORD_LENGTH = 7;
const FUSE_OPTIONS = { threshold: 0.5, ignoreLocation: true, shouldSort: false };

/** Returns the terms of the index that start with `queryWord` or name the same number. */
export function matchPrefixTerms(index: SearchIndex, queryWord: string): Set<string> {
  const numeral = toNumeral(queryWord);
  return new Set(index.terms.filter((term) => term.startsWith(queryWord) || term === numeral));
}

/** Only a word that starts no term counts as misspelled, so "squat" never brings up "quad". */
export function matchTerms(index: SearchIndex, queryWord: string): Set<string> {
  const prefixTerms = matchPrefixTerms(index, queryWord);
  if (prefixTerms.size > 0 || queryWord.length < MIN_TYPO_WORD_LENGTH) return prefixTerms;

  // Any one typo leaves the first or the second letter in place, or moves it by one.
  const [first, second] = queryWord;
  const nearbyWords = index.words.filter(
    (word) => [first, second].includes(word[0]) || [first, second].includes(word[1]),
  );
  // Fuse also matches inside longer words ("headstand" in "standing"), so each candidate is checked as a whole.
  const candidates = new Fuse(nearbyWords, FUSE_OPTIONS).search(queryWord).map((result) => result.item);
  return new Set(candidates.filter((word) => isTypoOf(queryWord, word)));
}

function isTypoOf(queryWord: string, word: string): boolean {
  if (queryWord.length < MIN_LONG_WORD_LENGTH) return queryWord[0] === word[0] && isWithinEdits(queryWord, word, 1);
  const maxEditCount = queryWord.length >= MIN_TWO_TYPO_WORD_LENGTH && word.startsWith(queryWord.slice(0, 2)) ? 2 : 1;
  return isWithinEdits(queryWord, word, maxEditCount) || isWithinEdits(queryWord, word.slice(0, queryWord.length), 1);
}

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent ones. */
function isWithinEdits(first: string, second: string, maxEditCount: number): boolean {
  if (first === second) return true;
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) return false;

  let index = 0;
  while (first[index] === second[index]) index++;
  const matchesAfter = (firstOffset: number, secondOffset: number) =>
    isWithinEdits(first.slice(index + firstOffset), second.slice(index + secondOffset), maxEditCount - 1);
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isSwap && matchesAfter(2, 2));
}
