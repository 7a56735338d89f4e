import { createSelector } from '@reduxjs/toolkit';

import { getCityByCode } from '../../../common/catalogs/cities';
import type { GeoPoint } from '../../../common/records/types';
import {
  buildCommuteRows,
  getRouteState,
  type FailureReason,
} from '../../domain/commute/commuteRows';
import { findFastestCommutes } from '../../domain/commute/fastestCommutes';
import { getCommunityPoint, listRoutePairs, type RoutePair } from '../../domain/commute/routePairs';
import type { StoredRecord } from '../../domain/records/types';
import type { MapOutage } from '../../services/commute/mapApi';
import { selectIsOnline } from '../connectivitySlice';
import { selectCommunities, selectDestinations, selectRecords } from '../records/recordSelectors';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectActiveWorkspace } from '../workspaces/workspacesSlice';

export type PauseReason = MapOutage | 'offline' | 'readOnly';

const selectCommutes = (state: RootState) => selectRecords(state).commute;
const selectFailures = (state: RootState) => state.commute.failures;

const selectRoutePairs = createSelector(selectCommunities, selectDestinations, listRoutePairs);

export const selectRouteProgress = createSelector(
  selectRoutePairs,
  selectCommutes,
  selectFailures,
  (pairs, commutes, failures) => {
    const pendingPairs: RoutePair[] = [];
    const failedPairs: (RoutePair & { reason: FailureReason })[] = [];
    for (const pair of pairs) {
      const commute = commutes.get(pair.commuteId);
      // A purged record cannot be written again.
      if (commute?.fields.purgedAt != null) continue;
      const routeState = getRouteState(pair.request, commute, failures[pair.commuteId]);
      if (routeState.status === 'pending') pendingPairs.push(pair);
      if (routeState.status === 'failed') failedPairs.push({ ...pair, reason: routeState.reason });
    }
    return { pendingPairs, failedPairs, pairCount: pairs.length };
  },
);

/** Why pending routes are not being requested, or null if they are. */
export function selectPauseReason(state: RootState): PauseReason | null {
  if (selectActiveWorkspace(state)?.isReadOnly) return 'readOnly';
  return selectIsOnline(state) ? state.commute.outage : 'offline';
}

export function selectCommunity(
  state: RootState,
  communityId: string,
): StoredRecord<'community'> | undefined {
  return selectRecords(state).community.get(communityId);
}

export const selectCommuteRows = createSelector(
  selectCommunity,
  selectDestinations,
  selectCommutes,
  selectFailures,
  (community, destinations, commutes, failures) =>
    community ? buildCommuteRows(community, destinations, commutes, failures) : [],
);

export const selectFastestCommutes = createSelector(
  (state: RootState) => selectRecords(state).community,
  (state: RootState) => selectRecords(state).destination,
  selectCommutes,
  findFastestCommutes,
);

export const selectUnlocatedCommunities = createSelector(selectCommunities, communities =>
  communities.filter(community => !getCommunityPoint(community.fields)),
);

export const selectFirstSavedPoint = createSelector(
  selectDestinations,
  selectCommunities,
  (destinations, communities) => {
    const located = [...destinations, ...communities].find(record =>
      getCommunityPoint(record.fields),
    );
    return located ? getCommunityPoint(located.fields) : null;
  },
);

/** The centre of the given city, or else of the phone's city. */
export function selectCityCenter(state: RootState, cityCode?: string | null): GeoPoint | null {
  return getCityByCode(cityCode ?? selectSettings(state).cityCode ?? '')?.center ?? null;
}
