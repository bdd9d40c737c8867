import { MOVEMENTS } from '@/catalog';
import { FOCUS_LABELS, STYLE_LABELS } from '@/catalog/labels';
import type { FocusArea, Movement, Style } from '@/types/movement';

import { splitWords, toNumeral } from './words';

const FOCUS_SYNONYMS: Partial<Record<FocusArea, string>> = { core: 'abs abdominals', spine: 'back', glutes: 'butt' };
/** Keeps "cobra po" matching while the user types the filler "pose". */
const STYLE_SYNONYMS: Partial<Record<Style, string>> = { yoga: 'pose', balance: 'pose' };

/** A name or an alias. */
export interface Phrase {
  words: string[];
  /** The words, their numerals, and adjacent words joined ("pushup"). */
  terms: string[];
}

export interface IndexEntry {
  movement: Movement;
  name: Phrase;
  aliases: Phrase[];
  /** The words of the focus areas and the style. */
  keywords: string[];
}

export interface SearchIndex {
  /** In alphabetical order. */
  entries: IndexEntry[];
  terms: string[];
  /** Each distinct word once, which is far less text to search for a typo than every name and alias. */
  words: string[];
}

let searchIndex: SearchIndex | undefined;

/** Builds the index at the first search, to keep it off the launch path. */
export function getSearchIndex(): SearchIndex {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}

function buildSearchIndex(): SearchIndex {
  const entries = [...MOVEMENTS].sort((a, b) => (a.name < b.name ? -1 : 1)).map(createEntry);
  const phrases = entries.flatMap(({ name, aliases }) => [name, ...aliases]);
  const keywords = entries.flatMap((entry) => entry.keywords);
  const words = new Set([...phrases.flatMap((phrase) => phrase.words), ...keywords]);
  return {
    entries,
    terms: [...new Set([...phrases.flatMap((phrase) => phrase.terms), ...keywords])],
    words: [...words],
  };
}

function createEntry(movement: Movement): IndexEntry {
  const keywordTexts = [
    ...movement.focus.flatMap((focus) => [FOCUS_LABELS[focus], FOCUS_SYNONYMS[focus]]),
    STYLE_LABELS[movement.style],
    STYLE_SYNONYMS[movement.style],
  ];
  return {
    movement,
    name: createPhrase(movement.name),
    aliases: movement.aliases.map(createPhrase),
    keywords: keywordTexts.flatMap((text) => splitWords(text ?? '')),
  };
}

function createPhrase(text: string): Phrase {
  const words = splitWords(text);
  const joinedPairs = words.slice(1).map((word, index) => words[index] + word);
  return { words, terms: [...new Set([...words, ...words.map(toNumeral), ...joinedPairs, words.join('')])] };
}
