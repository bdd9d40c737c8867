import type { FocusArea, Movement, Style } from '@/types/movement';

import { matchPrefixTerms, matchTerms } from './matchTerms';
import { getSearchIndex, type IndexEntry, type Phrase, type SearchIndex } from './searchIndex';
import { splitWords, toNumeral } from './words';

/** Longer than any name or alias. */
export const MAX_QUERY_LENGTH = 60;

/** A lower rank is listed first. */
const RANKS = { exactName: 0, exactAlias: 1, name: 2, alias: 3, keyword: 4, none: Infinity };

interface MovementFilter {
  query: string;
  /** An empty list admits every style. Likewise for `focusAreas`. */
  styles?: Style[];
  focusAreas?: FocusArea[];
}

/** The words of a query, and for each word the terms that it matches. */
interface ParsedQuery {
  words: string[];
  termSets: Set<string>[];
}

/** Returns the movements that match every word of `query`, best first. A blank query lists them alphabetically. */
export function searchMovements({ query, styles = [], focusAreas = [] }: MovementFilter): Movement[] {
  const index = getSearchIndex();
  const entries = index.entries.filter(
    ({ movement }) =>
      (styles.length === 0 || styles.includes(movement.style)) &&
      (focusAreas.length === 0 || movement.focus.some((focus) => focusAreas.includes(focus))),
  );
  if (query.trim() === '') return entries.map((entry) => entry.movement);

  const parsedQueries = parseQuery(index, query.trim());
  return entries
    .map((entry) => ({ entry, rank: Math.min(...parsedQueries.map((parsedQuery) => rankEntry(entry, parsedQuery))) }))
    .filter(({ rank }) => rank !== RANKS.none)
    .sort((a, b) => a.rank - b.rank || a.entry.name.words.length - b.entry.name.words.length)
    .map(({ entry }) => entry.movement);
}

/** Returns each reading of `query`: its separate words, and one joined word where that is a term ("clam shell"). */
function parseQuery(index: SearchIndex, query: string): ParsedQuery[] {
  const words = query.length > MAX_QUERY_LENGTH ? [] : splitWords(query);
  if (words.length === 0) return [];

  const separateWords = { words, termSets: words.map((word) => matchTerms(index, word)) };
  const joinedTerms = matchPrefixTerms(index, words.join(''));
  return words.length > 1 && joinedTerms.size > 0
    ? [separateWords, { words, termSets: [joinedTerms] }]
    : [separateWords];
}

function rankEntry({ name, aliases, keywords }: IndexEntry, { words, termSets }: ParsedQuery): number {
  const unmatchedByName = termSets.filter((termSet) => !hasMatch(name.terms, termSet));
  const isMatchedByAlias = (remainingSets: Set<string>[]) =>
    aliases.some((alias) => remainingSets.every((termSet) => hasMatch(alias.terms, termSet)));

  if (unmatchedByName.length === 0 || isMatchedByAlias(unmatchedByName)) {
    if (isExactMatch(name, words)) return RANKS.exactName;
    if (aliases.some((alias) => isExactMatch(alias, words))) return RANKS.exactAlias;
    return unmatchedByName.length === 0 ? RANKS.name : RANKS.alias;
  }

  const unmatchedByKeywords = unmatchedByName.filter((termSet) => !hasMatch(keywords, termSet));
  if (unmatchedByKeywords.length === unmatchedByName.length) return RANKS.none;
  return unmatchedByKeywords.length === 0 || isMatchedByAlias(unmatchedByKeywords) ? RANKS.keyword : RANKS.none;
}

function hasMatch(terms: string[], termSet: Set<string>): boolean {
  return terms.some((term) => termSet.has(term));
}

function isExactMatch(phrase: Phrase, queryWords: string[]): boolean {
  const toSortedText = (words: string[]) => words.map(toNumeral).sort().join(' ');
  return phrase.words.join('') === queryWords.join('') || toSortedText(phrase.words) === toSortedText(queryWords);
}
