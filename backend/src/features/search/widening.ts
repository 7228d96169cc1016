/** The items within the first of `limits` that has `minCount` of them, or else within the last. */
export async function widenUntilFound<Item>(
  limits: number[],
  minCount: number,
  findItems: (limit: number) => Promise<Item[]>,
): Promise<Item[]> {
  let items: Item[] = [];
  for (const limit of limits) {
    items = await findItems(limit);
    if (items.length >= minCount) break;
  }
  return items;
}
