import polyline from '@mapbox/polyline';
import { calculateDistanceM } from '../../common/distance';
import { normalizeText } from '../../common/normalizeText';
import type { TravelMode } from '../../common/records/enums';
import type { GeoPoint } from '../../common/records/types';
import { ApiError } from '../src/http/errors';
import { pickNearestStation } from '../src/places/nearestStation';
import { listSearchNames } from '../src/places/searchText';
import { SEARCH_RADIUS_M, type Place, type PlaceIndex } from '../src/places/types';
import type { RoutingEngine } from '../src/routing/types';
import { SAMPLE_PLACES } from './samplePlaces';

const SPEEDS_KMH: Record<TravelMode, number> = { driving: 30, cycling: 15, walking: 5 };
const MAX_ROUTE_DISTANCE_M = 300_000;

/** The corners of every fake route, as fractions of the way north and east. */
const CORNER_FRACTIONS = [
  [0, 0],
  [0.02, 0.14],
  [0.4, 0.17],
  [0.45, 0.6],
  [0.58, 0.7],
  [0.95, 0.73],
  [1, 1],
];

const routingEngine: RoutingEngine = {
  async calculateRoute({ origin, destination, travelMode }) {
    if (calculateDistanceM(origin, destination) > MAX_ROUTE_DISTANCE_M) {
      throw new ApiError('routeTooLong', 'origin and destination are too far apart');
    }
    const points = CORNER_FRACTIONS.map(([north, east]) => ({
      lat: origin.lat + (destination.lat - origin.lat) * north,
      lng: origin.lng + (destination.lng - origin.lng) * east,
    }));
    const distanceKm =
      points
        .slice(1)
        .reduce((sum, point, index) => sum + calculateDistanceM(points[index], point), 0) / 1000;
    return {
      durationMin: Math.max(1, Math.round((distanceKm / SPEEDS_KMH[travelMode]) * 60)),
      distanceKm: Math.round(distanceKm * 10) / 10,
      polyline: polyline.encode(points.map(({ lat, lng }) => [lat, lng])),
    };
  },
};

function listPlacesWithin(center: GeoPoint, radiusM: number): Place[] {
  return SAMPLE_PLACES.filter(place => calculateDistanceM(center, place) <= radiusM);
}

const placeIndex: PlaceIndex = {
  async searchPlaces(query, center) {
    const text = normalizeText(query);
    return (center ? listPlacesWithin(center, SEARCH_RADIUS_M) : SAMPLE_PLACES)
      .filter(place => listSearchNames(place).some(name => name.includes(text)))
      .sort((a, b) => a.name.length - b.name.length);
  },
  async listLandmarks(center, radiusM) {
    return listPlacesWithin(center, radiusM * Math.SQRT2);
  },
  async findNearestMetroStation(point) {
    return pickNearestStation(
      SAMPLE_PLACES.filter(place => place.category === 'metro'),
      point,
    );
  },
};

/** Stands in for imported map data: a few places in Hangzhou, and routes of a fixed shape and speed. */
export const FAKE_MAP_SERVICES = { placeIndex, routingEngine };
