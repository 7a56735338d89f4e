import { calculateSyncDelay } from '../syncDelay';

it('syncs a write after a second, and otherwise polls every 30', () => {
  expect(calculateSyncDelay({ failureCount: 0, hasQueuedWrites: true }, 0)).toBe(1_000);
  expect(calculateSyncDelay({ failureCount: 0, hasQueuedWrites: false }, 0)).toBe(30_000);
});

it('doubles the delay with each failure, up to a minute', () => {
  const delays = [1, 2, 3, 9, 5_000].map(failureCount =>
    calculateSyncDelay({ failureCount, hasQueuedWrites: true }, 1),
  );
  expect(delays).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
});

it('shortens a retry by at most half', () => {
  expect(calculateSyncDelay({ failureCount: 3, hasQueuedWrites: true }, 0)).toBe(4_000);
});

it('waits at least as long as the server asks', () => {
  expect(
    calculateSyncDelay({ failureCount: 1, retryAfterMs: 45_000, hasQueuedWrites: true }, 1),
  ).toBe(45_000);
});
