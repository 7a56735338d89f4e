export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
  /** Whose requests are counted together. */
  scope: 'address' | 'account' | 'email';
}

const MINUTE = 60;
const HOUR = 3600;

export const RATE_LIMITS = {
  signInByEmail: { requestCount: 5, windowSeconds: HOUR, scope: 'email' },
  signInByAddress: { requestCount: 30, windowSeconds: HOUR, scope: 'address' },
  codeRedemption: { requestCount: 30, windowSeconds: HOUR, scope: 'account' },
  invites: { requestCount: 60, windowSeconds: HOUR, scope: 'account' },
  import: { requestCount: 120, windowSeconds: MINUTE, scope: 'account' },
  routes: { requestCount: 600, windowSeconds: MINUTE, scope: 'address' },
  places: { requestCount: 300, windowSeconds: MINUTE, scope: 'address' },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
