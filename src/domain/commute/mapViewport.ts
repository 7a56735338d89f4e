import clamp from 'lodash/clamp';

import { getMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from '../../../common/distance';
import type { GeoPoint } from '../../../common/records/types';

export interface Size {
  width: number;
  height: number;
}

/** In layout points from the top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** An equirectangular view with north up, which is accurate at the size of a city. */
export interface Viewport extends Size {
  center: GeoPoint;
  metresPerPoint: number;
}

const MIN_METRES_PER_POINT = 1;
const MAX_METRES_PER_POINT = 5_000;
const MAX_LATITUDE = 80;

/** Shows a neighbourhood around a single point. */
const MIN_FITTED_METRES_PER_POINT = 6;

export function projectPoint(
  { center, metresPerPoint, width, height }: Viewport,
  { lat, lng }: GeoPoint,
): ScreenPoint {
  return {
    x: width / 2 + ((lng - center.lng) * getMetresPerLongitudeDegree(center.lat)) / metresPerPoint,
    y: height / 2 - ((lat - center.lat) * METRES_PER_LATITUDE_DEGREE) / metresPerPoint,
  };
}

export function unprojectPoint(
  { center, metresPerPoint, width, height }: Viewport,
  { x, y }: ScreenPoint,
): GeoPoint {
  const lat = center.lat - ((y - height / 2) * metresPerPoint) / METRES_PER_LATITUDE_DEGREE;
  const lng =
    center.lng + ((x - width / 2) * metresPerPoint) / getMetresPerLongitudeDegree(center.lat);
  return { lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE), lng: clamp(lng, -180, 180) };
}

function getRange(values: number[]): { middle: number; length: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, length: max - min };
}

/** The closest view that keeps every one of `points` at least `padding` from the edges. */
export function fitViewport(points: readonly GeoPoint[], size: Size, padding: number): Viewport {
  const latRange = getRange(points.map(point => point.lat));
  const lngRange = getRange(points.map(point => point.lng));
  const metresPerPoint = Math.max(
    (lngRange.length * getMetresPerLongitudeDegree(latRange.middle)) /
      Math.max(1, size.width - 2 * padding),
    (latRange.length * METRES_PER_LATITUDE_DEGREE) / Math.max(1, size.height - 2 * padding),
    MIN_FITTED_METRES_PER_POINT,
  );
  return { ...size, center: { lat: latRange.middle, lng: lngRange.middle }, metresPerPoint };
}

/** Moves the map's content by `offset`. */
export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  const center = unprojectPoint(viewport, {
    x: viewport.width / 2 - offset.x,
    y: viewport.height / 2 - offset.y,
  });
  return { ...viewport, center };
}

/** Keeps the content where it is, measured from the top left corner. */
export function resizeViewport(viewport: Viewport, { width, height }: Size): Viewport {
  return {
    ...viewport,
    width,
    height,
    center: unprojectPoint(viewport, { x: width / 2, y: height / 2 }),
  };
}

/** Enlarges the map's content by `factor` around the centre. */
export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  const metresPerPoint = clamp(
    viewport.metresPerPoint / factor,
    MIN_METRES_PER_POINT,
    MAX_METRES_PER_POINT,
  );
  return { ...viewport, metresPerPoint };
}

/** The longest distance of 1, 2 or 5 times a power of ten that is at most `maxLength` points long. */
export function getScaleDistanceM({ metresPerPoint }: Viewport, maxLength: number): number {
  const maxDistanceM = metresPerPoint * maxLength;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  return ([5, 2].find(multiple => multiple * powerOfTen <= maxDistanceM) ?? 1) * powerOfTen;
}
