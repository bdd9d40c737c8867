/** Returns the first of `items` with the highest value, or undefined when `items` is empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  let maxItem: Item | undefined;
  let maxValue = -Infinity;
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index]);
    if (index === 0 || value > maxValue) {
      maxItem = items[index];
      maxValue = value;
    }
  }
  return maxItem;
}
