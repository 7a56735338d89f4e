import type { PlaceCategory } from '../../../common/places';
import type { GeoPoint } from '../../../common/records/types';

export const SEARCH_RADIUS_M = 100_000;

export interface Place extends GeoPoint {
  name: string;
  category: PlaceCategory;
}

export interface ImportedPlace extends Place {
  englishName?: string;
}

export interface MetroStation extends GeoPoint {
  name: string;
  /** In a straight line. */
  distanceM: number;
}

/** Each method rejects with a 503 error while the server has no map data. */
export interface PlaceIndex {
  /** With `center`, only places within about `SEARCH_RADIUS_M` of it match. */
  searchPlaces(query: string, center?: GeoPoint): Promise<Place[]>;
  /** Well-known places, spread over the square that extends `radiusM` from `center`. */
  listLandmarks(center: GeoPoint, radiusM: number): Promise<Place[]>;
  findNearestMetroStation(point: GeoPoint): Promise<MetroStation | null>;
}
