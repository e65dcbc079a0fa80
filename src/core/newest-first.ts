/** Adds `item` to a copy of `items`, which are in descending order of the ISO time at `key`. */
export function insertNewestFirst<Key extends string, Item extends Record<Key, string>>(
  items: Item[],
  item: Item,
  key: Key,
): Item[] {
  const newerCount = items.filter((other) => other[key] > item[key]).length;
  return [...items.slice(0, newerCount), item, ...items.slice(newerCount)];
}
