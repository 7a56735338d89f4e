import polyline from '@mapbox/polyline';
import round from 'lodash/round';
import simplify from 'simplify-js';

import { BOUNDARY_PRECISION, type CityBoundary } from '../../src/domain/geo/cityBoundary';
import type { Position, Region } from './readRegions';

const TOLERANCE_DEGREES = 0.002;
const MIN_RING_LENGTH = 4;

function simplifyRing(ring: Position[]): Position[] {
  const closedRing = [...ring, ring[0]];
  const points = simplify(
    closedRing.map(([x, y]) => ({ x, y })),
    TOLERANCE_DEGREES,
    true,
  );
  return points.length < MIN_RING_LENGTH ? closedRing : points.map(({ x, y }) => [x, y]);
}

function getBounds(ring: Position[]): number[] {
  const lngs = ring.map(([lng]) => lng);
  const lats = ring.map(([, lat]) => lat);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)].map(degrees =>
    round(degrees, BOUNDARY_PRECISION),
  );
}

function getBoundsArea({ bounds: [west, south, east, north] }: CityBoundary): number {
  return (east - west) * (north - south);
}

/** Smallest first, so that a look-up meets an enclave before the city around it. */
export function buildBoundaries(regions: Region[]): CityBoundary[] {
  const boundaries = regions.flatMap(({ cityCode, polygons }) =>
    polygons.map(polygon => {
      const rings = polygon.map(simplifyRing);
      return {
        cityCode,
        bounds: getBounds(rings[0]),
        rings: rings.map(ring =>
          polyline.encode(
            ring.map(([lng, lat]) => [lat, lng]),
            BOUNDARY_PRECISION,
          ),
        ),
      };
    }),
  );
  return boundaries.sort((left, right) => getBoundsArea(left) - getBoundsArea(right));
}
