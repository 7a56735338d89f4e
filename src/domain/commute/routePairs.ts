import orderBy from 'lodash/orderBy';

import type { TravelMode } from '../../../common/records/enums';
import {
  getCommuteId,
  type CommunityValues,
  type CommuteValues,
  type DestinationValues,
  type GeoPoint,
} from '../../../common/records/types';
import type { StoredRecord } from '../records/types';
import { isActive } from '../records/workspaceRecords';

export const DEFAULT_TRAVEL_MODE: TravelMode = 'driving';

export interface RouteRequest {
  origin: GeoPoint;
  destination: GeoPoint;
  travelMode: TravelMode;
}

export interface Route {
  durationMin: number;
  distanceKm: number;
  /** Encoded with precision 5. */
  polyline: string;
}

/** A community that has a location, and a destination. */
export interface RoutePair {
  commuteId: string;
  communityId: string;
  destinationId: string;
  request: RouteRequest;
}

type Destinations = readonly StoredRecord<'destination'>[];

export function getCommunityPoint({
  lat,
  lng,
}: Pick<CommunityValues, 'lat' | 'lng'>): GeoPoint | null {
  return lat == null || lng == null ? null : { lat, lng };
}

export function createRouteRequest(
  origin: GeoPoint,
  { lat, lng, travelMode }: DestinationValues,
): RouteRequest {
  return { origin, destination: { lat, lng }, travelMode: travelMode ?? DEFAULT_TRAVEL_MODE };
}

function isComputedFor(
  commute: CommuteValues,
  { origin, destination, travelMode }: RouteRequest,
): boolean {
  return (
    commute.originLat === origin.lat &&
    commute.originLng === origin.lng &&
    commute.destinationLat === destination.lat &&
    commute.destinationLng === destination.lng &&
    commute.travelMode === travelMode
  );
}

/** The stored route, or null if there is none or it was computed for another request. */
export function getCurrentRoute(
  commute: StoredRecord<'commute'> | undefined,
  request: RouteRequest,
): Route | null {
  if (!commute || !isActive(commute) || !isComputedFor(commute.fields, request)) return null;
  const { durationMin, distanceKm, polyline } = commute.fields;
  if (durationMin == null || distanceKm == null || polyline == null) return null;
  return { durationMin, distanceKm, polyline };
}

export function getManualMinutes(commute: StoredRecord<'commute'> | undefined): number | null {
  return commute && isActive(commute) ? (commute.fields.manualDurationMin ?? null) : null;
}

/** Typed minutes, or else those of the current route, or else null. */
export function getCommuteMinutes(
  community: CommunityValues,
  destination: DestinationValues,
  commute: StoredRecord<'commute'> | undefined,
): number | null {
  const origin = getCommunityPoint(community);
  const route = origin && getCurrentRoute(commute, createRouteRequest(origin, destination));
  return getManualMinutes(commute) ?? route?.durationMin ?? null;
}

function createCommunityPairs(
  community: StoredRecord<'community'>,
  destinations: Destinations,
): RoutePair[] {
  const origin = getCommunityPoint(community.fields);
  if (!origin) return [];
  return destinations.map(destination => ({
    commuteId: getCommuteId(community.id, destination.id),
    communityId: community.id,
    destinationId: destination.id,
    request: createRouteRequest(origin, destination.fields),
  }));
}

// Editing one community then rebuilds its own pairs, not those of thousands of others.
const pairCache = new WeakMap<
  StoredRecord<'community'>,
  { destinations: Destinations; pairs: RoutePair[] }
>();

function getCommunityPairs(
  community: StoredRecord<'community'>,
  destinations: Destinations,
): RoutePair[] {
  const cached = pairCache.get(community);
  if (cached?.destinations === destinations) return cached.pairs;
  const pairs = createCommunityPairs(community, destinations);
  pairCache.set(community, { destinations, pairs });
  return pairs;
}

/** The community edited last comes first, so that it does not wait behind a large import. */
export function listRoutePairs(
  communities: readonly StoredRecord<'community'>[],
  destinations: Destinations,
): RoutePair[] {
  if (destinations.length === 0) return [];
  return orderBy(communities, community => community.updatedAt, 'desc').flatMap(community =>
    getCommunityPairs(community, destinations),
  );
}
