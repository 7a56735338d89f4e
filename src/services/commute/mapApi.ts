import type { AxiosInstance } from 'axios';

import type { GeoPoint } from '../../../common/records/types';
import type { MetroStation, Place } from '../../domain/commute/places';
import type { Route, RouteRequest } from '../../domain/commute/routePairs';
import { hasApiErrorCode, isConnectionError } from '../api/errors';
import type { ApiResponse } from '../api/types';

/** Why the server answers no map request for now. */
export type MapOutage = 'unreachable' | 'rateLimited' | 'noMapData';

export const DEFAULT_RETRY_AFTER_MS = 60_000;

/** Returns null for an error that concerns only the request that caused it. */
export function getMapOutage(error: unknown): MapOutage | null {
  if (hasApiErrorCode(error, 'rateLimited')) return 'rateLimited';
  if (hasApiErrorCode(error, 'mapDataUnavailable')) return 'noMapData';
  return isConnectionError(error) || hasApiErrorCode(error, 'databaseUnavailable')
    ? 'unreachable'
    : null;
}

export async function fetchRoute(
  client: AxiosInstance,
  request: RouteRequest,
  signal: AbortSignal,
): Promise<Route> {
  const { data } = await client.post<ApiResponse<'calculateRoute'>>('/routes', request, { signal });
  return { durationMin: data.durationMin, distanceKm: data.distanceKm, polyline: data.polyline };
}

/** Without `center`, the search covers the server's whole map. */
export async function fetchPlaces(
  client: AxiosInstance,
  query: string,
  center: GeoPoint | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const params = { q: query, ...center };
  return (await client.get<ApiResponse<'searchPlaces'>>('/places', { params, signal })).data.places;
}

export async function fetchLandmarks(
  client: AxiosInstance,
  { lat, lng }: GeoPoint,
  radiusM: number,
  signal: AbortSignal,
): Promise<Place[]> {
  return (
    await client.get<ApiResponse<'listLandmarks'>>('/places/landmarks', {
      params: { lat, lng, radiusM },
      signal,
    })
  ).data.places;
}

export async function fetchNearestMetroStation(
  client: AxiosInstance,
  { lat, lng }: GeoPoint,
  signal: AbortSignal,
): Promise<MetroStation | null> {
  const { data } = await client.get<ApiResponse<'findNearestMetroStation'>>(
    '/places/nearest-metro',
    { params: { lat, lng }, signal },
  );
  return data.station;
}
