import { useMemo } from 'react';

import { METRES_PER_LATITUDE_DEGREE } from '../../../common/distance';
import { MAX_LANDMARK_RADIUS_M } from '../../../common/places';
import type { Viewport } from '../../domain/commute/mapViewport';
import type { Place } from '../../domain/commute/places';
import { loadLandmarks } from '../../store/commute/placeThunks';
import { useMapQuery, type MapQuery } from './useMapQuery';

const MIN_RADIUS_M = 250;
const REQUEST_DELAY_MS = 150;
const NO_LANDMARKS: Place[] = [];

/** Places to label the view with. They only help orientation, so a failure leaves them out. */
export function useLandmarks({ center, width, height, metresPerPoint }: Viewport): Place[] {
  // The radius and centre change in steps, so that a small pan or zoom sends no request.
  const visibleRadiusM = (Math.max(width, height) / 2) * metresPerPoint;
  const radiusM =
    MIN_RADIUS_M * 2 ** Math.max(0, Math.ceil(Math.log2(visibleRadiusM / MIN_RADIUS_M)));
  const stepDegrees = radiusM / 4 / METRES_PER_LATITUDE_DEGREE;
  const lat = Math.round(center.lat / stepDegrees) * stepDegrees;
  const lng = Math.round(center.lng / stepDegrees) * stepDegrees;

  const query = useMemo<MapQuery<Place[]> | null>(
    () =>
      radiusM > MAX_LANDMARK_RADIUS_M
        ? null
        : signal => loadLandmarks({ lat, lng }, radiusM, signal),
    [lat, lng, radiusM],
  );
  return useMapQuery(query, REQUEST_DELAY_MS).data ?? NO_LANDMARKS;
}
