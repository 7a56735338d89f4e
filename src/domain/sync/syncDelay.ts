/** Lets the edits of one action, such as a slider's drag, go out together. */
const WRITE_DELAY_MS = 1_000;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncSchedule {
  /** How many runs in a row have failed. */
  failureCount: number;
  /** The least delay that the server asked for. */
  retryAfterMs?: number;
  hasQueuedWrites: boolean;
}

/** How long to wait before the next run. `jitter`, from 0 to 1, spreads the retries after an outage. */
export function calculateSyncDelay(
  { failureCount, retryAfterMs = 0, hasQueuedWrites }: SyncSchedule,
  jitter: number,
): number {
  if (failureCount === 0) return hasQueuedWrites ? WRITE_DELAY_MS : POLL_INTERVAL_MS;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max((backoffMs * (1 + jitter)) / 2, retryAfterMs);
}
