import { existsSync } from 'node:fs';
import type { Actor } from '@valhallajs/valhallajs';
import type { TravelMode } from '../../../common/records/enums';
import type { ServerConfig } from '../config';
import type { Database } from '../db/database';
import { ApiError, type ErrorCode } from '../http/errors';
import {
  createNoMapDataError,
  getTileDirectory,
  requireCurrentImportId,
} from '../mapImport/mapImports';
import { simplifyShape } from './simplifyShape';
import type { Route, RouteRequest, RoutingEngine } from './types';
import { createValhallaConfig } from './valhallaConfig';

interface ValhallaTrip {
  /** Seconds and kilometres. */
  summary: { time: number; length: number };
  legs: { shape: string }[];
}

const COSTING_MODELS: Record<TravelMode, string> = {
  driving: 'auto',
  cycling: 'bicycle',
  walking: 'pedestrian',
};

const NO_PATH: [ErrorCode, string] = [
  'noRoute',
  'No road connects origin and destination for travelMode',
];

/** By Valhalla's error code. */
const REFUSALS: Record<number, [ErrorCode, string] | undefined> = {
  154: ['routeTooLong', 'origin and destination are too far apart for travelMode'],
  170: NO_PATH,
  171: ['noRoadNearby', 'origin or destination is more than 1 km from any road of the map'],
  441: NO_PATH,
  442: NO_PATH,
};

function convertValhallaError(error: { code?: number }): unknown {
  const refusal = REFUSALS[error.code ?? 0];
  return refusal ? new ApiError(...refusal) : error;
}

export class ValhallaEngine implements RoutingEngine {
  // No Actor is ever released: the bindings cache tiles by an Actor's memory address, so a new one
  // at the address of a collected one would route on the old tiles.
  private readonly actorsByTileDirectory = new Map<string, Actor>();

  constructor(
    private readonly database: Database,
    private readonly config: Pick<ServerConfig, 'mapDataDirectory' | 'rushHourSpeedKmh'>,
  ) {}

  async calculateRoute({ origin, destination, travelMode }: RouteRequest): Promise<Route> {
    const actor = await this.getActor();
    const response = await actor
      .route({
        locations: [origin, destination].map(({ lat, lng }) => ({ lat, lon: lng })),
        costing: COSTING_MODELS[travelMode],
        // Valhalla assumes empty roads. Capping the speed approximates rush hour.
        costing_options: { auto: { top_speed: this.config.rushHourSpeedKmh } },
        directions_type: 'none',
      })
      .catch(error => Promise.reject(convertValhallaError(error)));
    const { summary, legs }: ValhallaTrip = response.trip;
    return {
      durationMin: Math.max(1, Math.round(summary.time / 60)),
      distanceKm: Math.round(summary.length * 10) / 10,
      polyline: simplifyShape(legs[0].shape),
    };
  }

  private async getActor(): Promise<Actor> {
    const { mapDataDirectory } = this.config;
    if (!mapDataDirectory) throw createNoMapDataError();
    const tileDirectory = getTileDirectory(
      mapDataDirectory,
      await requireCurrentImportId(this.database),
    );
    // Without this check, Valhalla would report that no point has a road nearby.
    if (!existsSync(tileDirectory)) throw createNoMapDataError();

    // The bindings are large and exist only for Linux and Apple Silicon, so they load on first use.
    const valhalla = await import('@valhallajs/valhallajs');
    const actor =
      this.actorsByTileDirectory.get(tileDirectory) ??
      new valhalla.Actor(createValhallaConfig(tileDirectory));
    this.actorsByTileDirectory.set(tileDirectory, actor);
    return actor;
  }
}
