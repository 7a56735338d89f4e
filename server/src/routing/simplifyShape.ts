import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

const VALHALLA_PRECISION = 6;
const API_PRECISION = 5;

/** About 10 m, which is less than the width of a main road. */
const TOLERANCE_DEGREES = 0.0001;

/** Turns a Valhalla shape into the API's polyline, without the vertices that a map cannot show. */
export function simplifyShape(shape: string): string {
  const vertices = polyline
    .decode(shape, VALHALLA_PRECISION)
    .map(([lat, lng]) => ({ x: lng, y: lat }));
  const keptVertices = simplify(vertices, TOLERANCE_DEGREES, true);
  return polyline.encode(
    keptVertices.map(({ x, y }) => [y, x]),
    API_PRECISION,
  );
}
