import type { GeoPoint } from './records/types';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The great-circle distance in metres, by the haversine formula. */
export function calculateDistanceM(from: GeoPoint, to: GeoPoint): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosineProduct * lngSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
