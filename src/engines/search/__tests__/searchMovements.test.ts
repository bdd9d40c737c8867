import fc from 'fast-check';

import { MOVEMENTS } from '@/catalog';

import { searchMovements } from '..';

function searchIds(query, filter = {}) {
  return searchMovements({ query, ...filter }).map((movement) => movement.id);
}

test('every name lists its own movement first', () => {
  const misrankedNames = MOVEMENTS.filter(({ id, name }) => searchIds(name)[0] !== id).map(({ name }) => name);
  expect(misrankedNames).toEqual([]);
});

test('every alias finds its movement', () => {
  const unmatchedAliases = MOVEMENTS.flatMap(({ id, aliases }) =>
    aliases.filter((alias) => !searchIds(alias).includes(id)),
  );
  expect(unmatchedAliases).toEqual([]);
});

test.each([
  ['case and outer spaces', '  GLUTE BRIDGE ', 'glute-bridge'],
  ['word order', 'bridge glute', 'glute-bridge'],
  ['a straight apostrophe', "child's pose", 'childs-pose'],
  ['no apostrophe', 'childs pose', 'childs-pose'],
  ['a slash for a hyphen', 'cat/cow', 'cat-cow'],
  ['joined words', 'pushup', 'push-up'],
  ['a split word', 'clam shell', 'clamshell'],
  ['no accent', 'plie squat', 'plie-squat'],
  ['Sanskrit diacritics', 'Vṛkṣāsana', 'tree'],
  ['a plural', 'squats', 'squat'],
  ['an added filler', 'cobra pose', 'cobra'],
  ['a partly typed filler', 'cobra po', 'cobra'],
  ['a digit for a Roman numeral', 'warrior 2', 'warrior-2'],
  ['a digit without a space', 'warrior3', 'warrior-3'],
  ['a number word for a Roman numeral', 'warrior one', 'warrior-1'],
  ['a digit for a number word', 'figure 4 stretch', 'figure-four-stretch'],
  ['a spelled-out number', 'one hundred', 'the-hundred'],
  ['swapped letters', 'glute brigde', 'glute-bridge'],
  ['swapped letters in a short word', 'dwon dog', 'downward-dog'],
  ['a missing letter', 'warior 2', 'warrior-2'],
  ['an extra letter', 'pidgeon', 'pigeon'],
  ['a wrong first letter', 'vutterfly', 'butterfly'],
  ['a spelling by ear', 'mermade', 'mermaid'],
  ['two typos in a long word', 'chatarunga', 'chaturanga'],
])('tolerates %s: "%s"', (_, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('a name with one letter missing from a long word still finds its movement', () => {
  const movements = MOVEMENTS.filter(({ name }) => /[a-z]{7}/i.test(name));
  fc.assert(
    fc.property(fc.constantFrom(...movements), fc.integer({ min: 1, max: 6 }), ({ id, name }, letterIndex) => {
      const query = name.replace(/[a-z]{7}/i, (word) => word.slice(0, letterIndex) + word.slice(letterIndex + 1));
      expect(searchIds(query)).toContain(id);
    }),
  );
});

test.each(['pizza', 'headstand', 'lotus', 'plow', 'burpee', 'treadmill', 'zzzz', '?!', '🌿', 'constructor', '.*'])(
  'lists nothing for "%s"',
  (query) => {
    expect(searchIds(query)).toEqual([]);
  },
);

test('"bridge" lists only movements that have the word in a name or an alias', () => {
  const expectedIds = MOVEMENTS.filter(({ name, aliases }) => /bridge/i.test([name, ...aliases].join())).map(
    ({ id }) => id,
  );
  expect(searchIds('bridge').sort()).toEqual(expectedIds.sort());
});

test('a focus finds every movement that has it', () => {
  const expectedIds = MOVEMENTS.filter(({ focus }) => focus.includes('hips')).map(({ id }) => id);
  expect(searchIds('hips')).toEqual(expect.arrayContaining(expectedIds));
});

test('a style filter narrows the matches', () => {
  expect(searchIds('bridge', { styles: ['pilates'] })).toEqual(['glute-bridge', 'shoulder-bridge']);
});

test('a focus filter admits a movement with any of its areas', () => {
  const expectedCount = MOVEMENTS.filter(({ focus }) => focus.includes('neck') || focus.includes('arms')).length;
  expect(searchIds('', { focusAreas: ['neck', 'arms'] })).toHaveLength(expectedCount);
});

test('a blank query lists the whole library', () => {
  expect(searchIds('  ')).toHaveLength(MOVEMENTS.length);
});

test('a query past the length limit lists nothing', () => {
  expect(searchIds('bridge '.repeat(100_000))).toEqual([]);
});

test('any text gives a list without duplicates', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});
