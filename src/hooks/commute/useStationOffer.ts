import { useMemo, useState } from 'react';

import type { CommunityValues, GeoPoint } from '../../../common/records/types';
import { isSameStation, type MetroStation } from '../../domain/commute/places';
import { findNearestMetroStation } from '../../store/commute/placeThunks';
import { useMapQuery, type MapQuery } from './useMapQuery';

export type StationOffer =
  | { status: 'loading' | 'none' | 'failed' }
  | {
      status: 'found';
      station: MetroStation;
      /** The other station that the community has now. */
      replacedName?: string;
      isAccepted: boolean;
      toggle: () => void;
    };

/** The metro station nearest to `point`. It starts accepted only if it overwrites nothing. */
export function useStationOffer(
  point: GeoPoint | undefined,
  community: CommunityValues | undefined,
): StationOffer | null {
  const [userChoice, setUserChoice] = useState<boolean | null>(null);
  const isOffered = community !== undefined;
  const query = useMemo<MapQuery<MetroStation | null> | null>(
    () => (point && isOffered ? signal => findNearestMetroStation(point, signal) : null),
    [point, isOffered],
  );
  const { data: station, error, isLoading } = useMapQuery(query);
  if (!community || !point) return null;
  if (isLoading) return { status: 'loading' };
  if (!station) return { status: error ? 'failed' : 'none' };

  const { metroStation, metroDistanceM } = community;
  const replacedName =
    metroStation && !isSameStation(metroStation, station.name) ? metroStation : undefined;
  const isAccepted = userChoice ?? (!replacedName && metroDistanceM == null);
  return {
    status: 'found',
    station,
    replacedName,
    isAccepted,
    toggle: () => setUserChoice(!isAccepted),
  };
}
