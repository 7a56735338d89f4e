import type { TravelMode } from '../../../common/records/enums';
import type { GeoPoint } from '../../../common/records/types';

export interface RouteRequest {
  origin: GeoPoint;
  destination: GeoPoint;
  travelMode: TravelMode;
}

export interface Route {
  durationMin: number;
  distanceKm: number;
  polyline: string;
}

export interface RoutingEngine {
  /** Rejects with a 422 error if there is no route, and a 503 error while there is no map data. */
  calculateRoute(request: RouteRequest): Promise<Route>;
}
