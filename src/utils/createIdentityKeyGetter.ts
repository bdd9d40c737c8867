/** Returns a function that gives each object its own list key, for items that have no id and may be equal in value. */
export function createIdentityKeyGetter(): (item: object) => string {
  const keysByItem = new Map<object, string>();
  return (item) => {
    const key = keysByItem.get(item) ?? String(keysByItem.size);
    keysByItem.set(item, key);
    return key;
  };
}
