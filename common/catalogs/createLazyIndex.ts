const NO_ITEMS: readonly never[] = [];

/** A look-up from a key to the items that have it, in order. The first call builds the index. */
export function createLazyIndex<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly string[],
): (key: string) => readonly Item[] {
  let itemsByKey: Map<string, Item[]> | undefined;

  function buildIndex(): Map<string, Item[]> {
    const index = new Map<string, Item[]>();
    for (const item of items) {
      for (const key of new Set(getKeys(item))) {
        index.set(key, [...(index.get(key) ?? []), item]);
      }
    }
    return index;
  }

  return key => {
    itemsByKey ??= buildIndex();
    return itemsByKey.get(key) ?? NO_ITEMS;
  };
}
