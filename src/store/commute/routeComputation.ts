import isEqual from 'lodash/isEqual';

import type { Timestamp } from '../../../common/records/types';
import type { FailureReason } from '../../domain/commute/commuteRows';
import {
  createRouteRequest,
  getCommunityPoint,
  type RoutePair,
} from '../../domain/commute/routePairs';
import type { RecordEdit, WorkspaceRecords } from '../../domain/records/types';
import { isActive } from '../../domain/records/workspaceRecords';
import { ApiError } from '../../services/api/errors';
import { DEFAULT_RETRY_AFTER_MS, fetchRoute, type MapOutage } from '../../services/commute/mapApi';
import { RouteQueue, type RouteOutcome } from '../../services/commute/RouteQueue';
import { saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectPauseReason, selectRouteProgress } from './commuteSelectors';
import { outageEnded, outageStarted, routesFailed } from './commuteSlice';

const RETRY_DELAYS_MS: Record<MapOutage, number> = {
  unreachable: 15_000,
  rateLimited: DEFAULT_RETRY_AFTER_MS,
  noMapData: 300_000,
};

const NO_PAIRS: readonly RoutePair[] = [];

/** False if, since the request was sent, either end was moved or deleted, or the workspace switched. */
function isRequestCurrent(
  records: WorkspaceRecords,
  { communityId, destinationId, request }: RoutePair,
): boolean {
  const community = records.community.get(communityId);
  const destination = records.destination.get(destinationId);
  if (!community || !destination || !isActive(destination)) return false;
  const origin = getCommunityPoint(community.fields);
  return origin !== null && isEqual(request, createRouteRequest(origin, destination.fields));
}

function createRouteEdits(
  records: WorkspaceRecords,
  outcomes: RouteOutcome[],
  computedAt: Timestamp,
): RecordEdit[] {
  return outcomes.flatMap((outcome): RecordEdit[] => {
    if (!('route' in outcome) || !isRequestCurrent(records, outcome)) return [];
    const { commuteId, communityId, destinationId, request, route } = outcome;
    const fields = {
      ...route,
      communityId,
      destinationId,
      computedAt,
      originLat: request.origin.lat,
      originLng: request.origin.lng,
      destinationLat: request.destination.lat,
      destinationLng: request.destination.lng,
      travelMode: request.travelMode,
      deletedAt: null,
    };
    return [{ type: 'commute', id: commuteId, fields }];
  });
}

function saveOutcomes(outcomes: RouteOutcome[]): AppThunk {
  return async (dispatch, getState) => {
    if (selectPauseReason(getState()) === 'readOnly') return;
    let saveFailure: FailureReason | null = null;
    try {
      await dispatch(saveRecords((records, now) => createRouteEdits(records, outcomes, now)));
    } catch {
      saveFailure = 'saveFailed';
    }
    const failures = outcomes.flatMap(outcome => {
      const reason = 'failureReason' in outcome ? outcome.failureReason : saveFailure;
      return reason ? [[outcome.commuteId, { request: outcome.request, reason }]] : [];
    });
    if (failures.length > 0) dispatch(routesFailed(Object.fromEntries(failures)));
  };
}

/**
 * Keeps computing the active workspace's pending routes, whatever made them pending: an edit, an
 * import, a pull or a restart. Returns the function that stops it.
 */
export function startRouteComputation(
  subscribeToStore: (listener: () => void) => () => void,
): AppThunk<() => void> {
  return (dispatch, getState, { apiClient }) => {
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    const queue = new RouteQueue({
      fetchRoute: (request, signal) => fetchRoute(apiClient, request, signal),
      saveOutcomes: outcomes => dispatch(saveOutcomes(outcomes)),
      onOutage(outage, error) {
        const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
        clearTimeout(retryTimeout);
        retryTimeout = setTimeout(
          () => dispatch(outageEnded()),
          retryAfterMs ?? RETRY_DELAYS_MS[outage],
        );
        dispatch(outageStarted(outage));
      },
    });
    const updateQueue = () =>
      queue.setPairs(
        selectPauseReason(getState()) ? NO_PAIRS : selectRouteProgress(getState()).pendingPairs,
      );

    const unsubscribe = subscribeToStore(updateQueue);
    updateQueue();
    return () => {
      unsubscribe();
      queue.stop();
      clearTimeout(retryTimeout);
      dispatch(outageEnded());
    };
  };
}
