/** The items within the first of `limits` that gives enough of them, or else within the last. */
export async function widenUntilFound<Item>(
  limits: number[],
  findItems: (limit: number) => Promise<Item[]>,
  isEnough: (items: Item[]) => boolean,
): Promise<Item[]> {
  let items: Item[] = [];
  for (const limit of limits) {
    items = await findItems(limit);
    if (isEnough(items)) break;
  }
  return items;
}
