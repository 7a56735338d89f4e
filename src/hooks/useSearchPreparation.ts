import { useEffect } from 'react';

const START_DELAY_MS = 200;
const SLICE_DURATION_MS = 6;
const SLICE_INTERVAL_MS = 4;

/**
 * Calls `prepareItem` for each of `items` in slices shorter than a frame, so that their search keys
 * are cached before the first keystroke. Both arguments must keep their identity across renders.
 */
export function useSearchPreparation<Item>(
  items: readonly Item[],
  prepareItem: (item: Item) => unknown,
): void {
  useEffect(() => {
    let index = 0;
    let timer = setTimeout(prepareSlice, START_DELAY_MS);

    function prepareSlice(): void {
      const deadline = Date.now() + SLICE_DURATION_MS;
      while (index < items.length && Date.now() < deadline) {
        prepareItem(items[index]);
        index += 1;
      }
      if (index < items.length) timer = setTimeout(prepareSlice, SLICE_INTERVAL_MS);
    }

    return () => clearTimeout(timer);
  }, [items, prepareItem]);
}
