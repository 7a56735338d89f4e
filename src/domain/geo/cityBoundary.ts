/** Decimal places of a boundary's encoded positions: about 100 m. */
export const BOUNDARY_PRECISION = 3;

/** One polygon of a city, in WGS-84. It serves look-ups only: drawing it needs government review. */
export interface CityBoundary {
  /** Null for Hong Kong, Macao and Taiwan. */
  cityCode: string | null;
  /** West, south, east and north, in degrees. */
  bounds: number[];
  /** The outer ring, then the holes, as encoded polylines. */
  rings: string[];
}
