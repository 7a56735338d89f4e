import { RATE_LIMITS } from '../../src/http/rateLimits';

/** For the tests of something else that send many requests. */
export const RAISED_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, requestCount: 100_000 }]),
);
