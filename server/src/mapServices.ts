import type { ServerConfig } from './config';
import type { ServerDependencies } from './context';
import type { Database } from './db/database';
import { PostgresPlaceIndex } from './places/PostgresPlaceIndex';
import { ValhallaEngine } from './routing/ValhallaEngine';

export type MapServices = Pick<ServerDependencies, 'placeIndex' | 'routingEngine'>;

export function createMapServices(database: Database, config: ServerConfig): MapServices {
  return {
    placeIndex: new PostgresPlaceIndex(database),
    routingEngine: new ValhallaEngine(database, config),
  };
}
