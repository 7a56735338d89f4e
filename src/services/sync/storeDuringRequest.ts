import { yieldToInterface } from '../mapInSlices';

/** Stores the previous response. Null before the first. */
export type StoreTask = (() => Promise<void>) | null;

/**
 * Runs `storeTask` while the server works on `request`, and resolves to the response. It waits for
 * both even if one fails, so that neither outlives the sync run.
 */
export async function storeDuringRequest<Response>(
  request: Promise<Response>,
  storeTask: StoreTask,
): Promise<Response> {
  if (!storeTask) return request;
  // Yielding lets the request leave before `storeTask` occupies the thread.
  const storing = yieldToInterface().then(storeTask);
  await Promise.allSettled([request, storing]);
  await storing;
  return request;
}
