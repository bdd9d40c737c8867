/** Returns the next number of a sequence, in [0, 1). */
export type Random = () => number;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** Returns a generator whose sequence depends only on `seedText`: a SplitMix-style mixer on its FNV-1a hash. */
export function createRandom(seedText: string): Random {
  let state = FNV_OFFSET_BASIS;
  for (let index = 0; index < seedText.length; index++)
    state = Math.imul(state ^ seedText.charCodeAt(index), FNV_PRIME);

  return () => {
    state = (state + GOLDEN_RATIO_INCREMENT) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** `items` must not be empty. */
export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

/** Returns one of `items`, which must not be empty, with a probability proportional to its weight. */
export function pickWeighted<Item>(items: readonly Item[], getWeight: (item: Item) => number, random: Random): Item {
  const weights = items.map(getWeight);
  let remainingWeight = random() * weights.reduce((sum, weight) => sum + weight, 0);
  for (const [index, weight] of weights.entries()) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return items[index];
  }
  return items[items.length - 1];
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
