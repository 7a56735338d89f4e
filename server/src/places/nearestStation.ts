import { calculateDistanceM } from '../../../common/distance';
import type { GeoPoint } from '../../../common/records/types';
import type { MetroStation, Place } from './types';

export const MAX_STATION_DISTANCE_M = 10_000;

export function pickNearestStation(stations: Place[], point: GeoPoint): MetroStation | null {
  const [nearest] = stations
    .map(({ name, lat, lng }) => ({
      name,
      lat,
      lng,
      distanceM: Math.round(calculateDistanceM(point, { lat, lng })),
    }))
    .filter(station => station.distanceM <= MAX_STATION_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest ?? null;
}
