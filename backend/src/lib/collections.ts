/** The groups, and the items of each, keep the order of `items`. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Unwraps the result of a batch function that was given one input. */
export function getOnlyItem<Item>(items: Item[]): Item {
  const [item] = items;
  if (item === undefined || items.length > 1) {
    throw new Error(`Expected 1 item, but items.length is ${items.length}`);
  }
  return item;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
