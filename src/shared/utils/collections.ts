export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key) as Value;
}

/** Returns a sorted copy. ISO dates and the server's instants sort correctly as text. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  order: 'asc' | 'desc' = 'asc',
): Item[] {
  const direction = order === 'asc' ? 1 : -1;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((a, b) => direction * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ item }) => item);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => getOrCreate(groups, getKey(item), () => []).push(item));
  return groups;
}
