import pLimit from 'p-limit';

import { MAX_PLACE_QUERY_LENGTH } from '../../../common/places';
import type { GeoPoint } from '../../../common/records/types';
import type { MetroStation, Place } from '../../domain/commute/places';
import type { StoredRecord } from '../../domain/records/types';
import {
  fetchLandmarks,
  fetchNearestMetroStation,
  fetchPlaces,
} from '../../services/commute/mapApi';
import { proposeLocation, type LocationProposal } from '../../services/commute/proposeLocation';
import { MAX_REQUESTS_IN_FLIGHT } from '../../services/commute/RouteQueue';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Searches around `center`, and the server's whole map if nothing there matches. */
export function searchPlaces(
  text: string,
  center: GeoPoint | null,
  signal: AbortSignal,
): AppThunk<Promise<Place[]>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const query = text.slice(0, MAX_PLACE_QUERY_LENGTH);
    const places = await fetchPlaces(apiClient, query, center, signal);
    return places.length === 0 && center ? fetchPlaces(apiClient, query, null, signal) : places;
  };
}

export function loadLandmarks(
  center: GeoPoint,
  radiusM: number,
  signal: AbortSignal,
): AppThunk<Promise<Place[]>> {
  return (_dispatch, _getState, { apiClient }) =>
    fetchLandmarks(apiClient, center, radiusM, signal);
}

export function findNearestMetroStation(
  point: GeoPoint,
  signal: AbortSignal,
): AppThunk<Promise<MetroStation | null>> {
  return (_dispatch, _getState, { apiClient }) =>
    fetchNearestMetroStation(apiClient, point, signal);
}

/** Reports a proposal, or null, for each community. Rejects with the first error, and then stops. */
export function proposeLocations(
  communities: readonly StoredRecord<'community'>[],
  onResult: (communityId: string, proposal: LocationProposal | null) => void,
  signal: AbortSignal,
): AppThunk {
  return async (_dispatch, getState, { apiClient }) => {
    const deviceCityCode = selectSettings(getState()).cityCode;
    const limit = pLimit(MAX_REQUESTS_IN_FLIGHT);
    const proposeOne = async ({ id, fields }: StoredRecord<'community'>) =>
      onResult(
        id,
        await proposeLocation(
          apiClient,
          { ...fields, cityCode: fields.cityCode ?? deviceCityCode },
          signal,
        ),
      );
    try {
      await Promise.all(communities.map(community => limit(proposeOne, community)));
    } finally {
      limit.clearQueue();
    }
  };
}
