import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer';
import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { RateLimiter } from './http/rateLimiter';
import type { PlaceIndex } from './places/types';
import type { RoutingEngine } from './routing/types';

/** What an entry point hands to `createApp`. */
export interface ServerDependencies {
  database: Database;
  logger: Logger;
  mailer: Mailer;
  placeIndex: PlaceIndex;
  routingEngine: RoutingEngine;
}

/** What every route handler receives. */
export interface ServerContext extends ServerDependencies {
  config: ServerConfig;
  rateLimiter: RateLimiter;
}
