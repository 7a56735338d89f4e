import gcoord from 'gcoord';
import type { LatLng, Region } from 'react-native-maps';

import type { GeoPoint } from '../../../common/records/types';
import { isInMainland } from '../../domain/geo/cityLocator';

/** A region spans this multiple of its points' extent, which keeps pins clear of the edges. */
const REGION_PADDING_FACTOR = 1.5;
const MIN_REGION_SPAN_DEGREES = 0.012;
const CITY_REGION_SPAN_DEGREES = 0.2;
const CHINA_REGION: Region = {
  latitude: 34,
  longitude: 108,
  latitudeDelta: 30,
  longitudeDelta: 30,
};

/**
 * Maps of the mainland are drawn in GCJ-02. gcoord would also shift Hong Kong, Taipei and Seoul, so
 * the first point decides for the whole path.
 */
export function toMapPath(points: readonly GeoPoint[]): LatLng[] {
  const isShifted = points.length > 0 && isInMainland(points[0]);
  return points.map(({ lat, lng }) => {
    const [longitude, latitude] = isShifted
      ? gcoord.transform([lng, lat], gcoord.WGS84, gcoord.GCJ02)
      : [lng, lat];
    return { latitude, longitude };
  });
}

export function toMapCoordinate(point: GeoPoint): LatLng {
  return toMapPath([point])[0];
}

export function fromMapCoordinate({ latitude, longitude }: LatLng): GeoPoint {
  const [lng, lat] = gcoord.transform([longitude, latitude], gcoord.GCJ02, gcoord.WGS84);
  return isInMainland({ lat, lng }) ? { lat, lng } : { lat: latitude, lng: longitude };
}

function getAxisRange(values: number[]): { center: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * REGION_PADDING_FACTOR, MIN_REGION_SPAN_DEGREES),
  };
}

/** The region that shows `coordinates`, or else the city around `fallbackCenter`, or else China. */
export function getFittingRegion(
  coordinates: readonly LatLng[],
  fallbackCenter?: GeoPoint,
): Region {
  if (coordinates.length === 0) {
    const span = {
      latitudeDelta: CITY_REGION_SPAN_DEGREES,
      longitudeDelta: CITY_REGION_SPAN_DEGREES,
    };
    return fallbackCenter ? { ...toMapCoordinate(fallbackCenter), ...span } : CHINA_REGION;
  }
  const latitudes = getAxisRange(coordinates.map(({ latitude }) => latitude));
  const longitudes = getAxisRange(coordinates.map(({ longitude }) => longitude));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
