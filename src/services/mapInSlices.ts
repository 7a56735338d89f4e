const SLICE_DURATION_MS = 24;

export interface SliceOptions {
  /** Receives the fraction of items done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Stops the work. The result is then incomplete. */
  signal?: AbortSignal;
}

/** Lets the interface draw and take touches before the caller continues. */
export function yieldToInterface(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like `items.map`, but yields to the interface whenever a slice has used its time. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (Date.now() > deadline) {
      onProgress?.(results.length / items.length);
      await yieldToInterface();
      if (signal?.aborted) break;
      deadline = Date.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}
