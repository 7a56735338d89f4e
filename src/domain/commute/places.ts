import type { CommunityValues, GeoPoint } from '../../../common/records/types';
import type { PlaceCategory } from '../../../common/places';

export interface Place extends GeoPoint {
  name: string;
  category: PlaceCategory;
}

export interface MetroStation {
  name: string;
  /** In a straight line. */
  distanceM: number;
}

export interface PickedLocation {
  point: GeoPoint;
  /** Set if the point is a search result. */
  placeName?: string;
  /** Set if the user accepted the nearest station. */
  station?: MetroStation;
}

export type LocationFields = Pick<
  CommunityValues,
  'lat' | 'lng' | 'metroStation' | 'metroLine' | 'metroDistanceM'
>;

const STATION_SUFFIX_PATTERN = /(地铁)?站$/;

export function isSameStation(name: string, otherName: string): boolean {
  return name.replace(STATION_SUFFIX_PATTERN, '') === otherName.replace(STATION_SUFFIX_PATTERN, '');
}

/** The fields that a picked location changes in `community`. */
export function getLocationFields(
  { point, station }: PickedLocation,
  community: LocationFields,
): LocationFields {
  const position = { lat: point.lat, lng: point.lng };
  if (!station) return position;
  const fields = { ...position, metroStation: station.name, metroDistanceM: station.distanceM };
  // The recorded line belongs to the previous station.
  const isOtherStation =
    !!community.metroStation && !isSameStation(community.metroStation, station.name);
  return isOtherStation ? { ...fields, metroLine: null } : fields;
}

/** About 0.1 m, which is finer than any pin or GPS fix. */
export function roundPoint({ lat, lng }: GeoPoint): GeoPoint {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function formatCoordinates({ lat, lng }: GeoPoint): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
