import polyline from '@mapbox/polyline';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';

import boundaryData from '../../../common/data/city-boundaries.json';
import { getMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from '../../../common/distance';
import type { GeoPoint } from '../../../common/records/types';
import { BOUNDARY_PRECISION, type CityBoundary } from './cityBoundary';

const BOUNDARIES: readonly CityBoundary[] = boundaryData;

/** Covers reclaimed land, bridges, small islands and the gaps between simplified polygons. */
const MAX_BOUNDARY_DISTANCE_M = 20_000;
/** At least `MAX_BOUNDARY_DISTANCE_M` at every latitude of China. */
const MAX_BOUNDARY_DISTANCE_DEGREES = 0.31;

/** Positions are `[lng, lat]`. */
const getRings = memoize((boundary: CityBoundary): number[][][] =>
  boundary.rings.map(ring =>
    polyline.decode(ring, BOUNDARY_PRECISION).map(([lat, lng]) => [lng, lat]),
  ),
);

function isWithinBounds({ lat, lng }: GeoPoint, { bounds }: CityBoundary, margin: number): boolean {
  const [west, south, east, north] = bounds;
  return (
    lng >= west - margin && lng <= east + margin && lat >= south - margin && lat <= north + margin
  );
}

function containsPoint(boundary: CityBoundary, point: GeoPoint): boolean {
  return (
    isWithinBounds(point, boundary, 0) &&
    booleanPointInPolygon([point.lng, point.lat], {
      type: 'Polygon',
      coordinates: getRings(boundary),
    })
  );
}

function calculateSegmentDistance([startX, startY]: number[], [endX, endY]: number[]): number {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/** Metres from `point` to the outer ring, measured on a plane with `point` as its origin. */
function calculateBoundaryDistanceM(boundary: CityBoundary, point: GeoPoint): number {
  const metresPerLongitudeDegree = getMetresPerLongitudeDegree(point.lat);
  const vertices = getRings(boundary)[0].map(([lng, lat]) => [
    (lng - point.lng) * metresPerLongitudeDegree,
    (lat - point.lat) * METRES_PER_LATITUDE_DEGREE,
  ]);
  return Math.min(
    ...vertices.slice(1).map((end, index) => calculateSegmentDistance(vertices[index], end)),
  );
}

function findNearestBoundary(point: GeoPoint): CityBoundary | undefined {
  const candidates = BOUNDARIES.filter(boundary =>
    isWithinBounds(point, boundary, MAX_BOUNDARY_DISTANCE_DEGREES),
  )
    .map(boundary => ({ boundary, distanceM: calculateBoundaryDistanceM(boundary, point) }))
    .filter(({ distanceM }) => distanceM <= MAX_BOUNDARY_DISTANCE_M);
  return minBy(candidates, candidate => candidate.distanceM)?.boundary;
}

/** The code of the mainland city at a WGS-84 point, or undefined outside the mainland. */
export function findCityCodeAt(point: GeoPoint): string | undefined {
  const boundary =
    BOUNDARIES.find(candidate => containsPoint(candidate, point)) ?? findNearestBoundary(point);
  return boundary?.cityCode ?? undefined;
}

export function isInMainland(point: GeoPoint): boolean {
  return findCityCodeAt(point) !== undefined;
}
