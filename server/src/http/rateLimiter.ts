import ipaddr from 'ipaddr.js';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { hashText } from '../secrets';
import { ApiError } from './errors';
import type { RateLimitName, RateLimits } from './rateLimits';

export interface RateLimiter {
  /** Counts one request of `subject`, and throws `rateLimited` if it is past the limit. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  /** Takes back a request that failed through no fault of the client. */
  refund(name: RateLimitName, subject: string): Promise<void>;
}

/** An IPv6 subscriber controls a whole /64 network, so its addresses count as one client. */
export function getClientNetwork(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

export function createRateLimiter(database: Database, rateLimits: RateLimits): RateLimiter {
  const storeClient = {
    query: ({ text, values }: { text: string; values: unknown[] }) =>
      database.executeQuery(CompiledQuery.raw(text, values)),
  };
  const createStore = (name: RateLimitName) =>
    new RateLimiterPostgres({
      storeClient,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: rateLimits[name].requestCount,
      duration: rateLimits[name].windowSeconds,
    });

  return {
    async consume(name, subject) {
      try {
        await createStore(name).consume(hashText(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { requestCount, windowSeconds, scope } = rateLimits[name];
        throw new ApiError(
          'rateLimited',
          `The limit is ${requestCount} requests in ${windowSeconds} seconds for each ${scope}`,
          { 'Retry-After': String(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))) },
        );
      }
    },
    async refund(name, subject) {
      await createStore(name).reward(hashText(subject));
    },
  };
}
