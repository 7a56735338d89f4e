import isEqual from 'lodash/isEqual';

import type { TravelMode } from '../../../common/records/enums';
import { getCommuteId, type GeoPoint } from '../../../common/records/types';
import type { StoredRecord } from '../records/types';
import {
  createRouteRequest,
  DEFAULT_TRAVEL_MODE,
  getCommunityPoint,
  getCurrentRoute,
  getManualMinutes,
  type Route,
  type RouteRequest,
} from './routePairs';

export type FailureReason =
  'noRoadNearby' | 'noRoute' | 'routeTooLong' | 'serverError' | 'saveFailed';

/** A failure applies only to the request that failed, so moving either end makes the pair pending. */
export interface RouteFailure {
  request: RouteRequest;
  reason: FailureReason;
}

/** By commute id. */
export type RouteFailures = Readonly<Record<string, RouteFailure | undefined>>;

export type RouteState =
  | { status: 'noLocation' | 'pending' }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'ok'; route: Route };

export type CommuteRow = RouteState & {
  destinationId: string;
  name: string;
  point: GeoPoint;
  travelMode: TravelMode;
  manualMinutes: number | null;
};

export function getRouteState(
  request: RouteRequest,
  commute: StoredRecord<'commute'> | undefined,
  failure: RouteFailure | undefined,
): RouteState {
  const route = getCurrentRoute(commute, request);
  if (route) return { status: 'ok', route };
  return failure && isEqual(failure.request, request)
    ? { status: 'failed', reason: failure.reason }
    : { status: 'pending' };
}

/** One row for each destination, in the order of `destinations`. */
export function buildCommuteRows(
  community: StoredRecord<'community'>,
  destinations: readonly StoredRecord<'destination'>[],
  commutes: ReadonlyMap<string, StoredRecord<'commute'>>,
  failures: RouteFailures,
): CommuteRow[] {
  const origin = getCommunityPoint(community.fields);
  return destinations.map(({ id, fields }) => {
    const commuteId = getCommuteId(community.id, id);
    const commute = commutes.get(commuteId);
    const routeState: RouteState = origin
      ? getRouteState(createRouteRequest(origin, fields), commute, failures[commuteId])
      : { status: 'noLocation' };
    return {
      ...routeState,
      destinationId: id,
      name: fields.name,
      point: { lat: fields.lat, lng: fields.lng },
      travelMode: fields.travelMode ?? DEFAULT_TRAVEL_MODE,
      manualMinutes: getManualMinutes(commute),
    };
  });
}

export function getRowMinutes(row: CommuteRow): number | null {
  return row.manualMinutes ?? (row.status === 'ok' ? row.route.durationMin : null);
}
