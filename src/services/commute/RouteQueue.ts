import throttle from 'lodash/throttle';

import type { FailureReason } from '../../domain/commute/commuteRows';
import type { Route, RoutePair, RouteRequest } from '../../domain/commute/routePairs';
import { hasApiErrorCode } from '../api/errors';
import { getMapOutage, type MapOutage } from './mapApi';

export const MAX_REQUESTS_IN_FLIGHT = 4;

/** Every save scores the listings again, so results are saved in batches. */
const SAVE_INTERVAL_MS = 750;

export type RouteOutcome = RoutePair & ({ route: Route } | { failureReason: FailureReason });

interface RouteQueueHandlers {
  fetchRoute(request: RouteRequest, signal: AbortSignal): Promise<Route>;
  /** Must not reject, and must call `setPairs` without the pairs that are no longer pending. */
  saveOutcomes(outcomes: RouteOutcome[]): Promise<void>;
  /** The pair stays pending. The owner should call `setPairs` with none until it wants a retry. */
  onOutage(outage: MapOutage, error: unknown): void;
}

function getFailureReason(error: unknown): FailureReason {
  const reasons = ['noRoadNearby', 'noRoute', 'routeTooLong'] as const;
  return reasons.find(reason => hasApiErrorCode(error, reason)) ?? 'serverError';
}

/** Requests the route of each pending pair, in order and a few at a time. */
export class RouteQueue {
  private pairs: readonly RoutePair[] = [];
  private nextIndex = 0;
  private inFlightCount = 0;
  private unsavedOutcomes: RouteOutcome[] = [];
  /** The pairs that are still pending only because their answer has not arrived or been saved. */
  private readonly startedCommuteIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly scheduleSave = throttle(() => this.saveBatch(), SAVE_INTERVAL_MS, {
    leading: false,
  });

  constructor(private readonly handlers: RouteQueueHandlers) {}

  /** Replaces the pairs that are waiting. Requests in flight continue. */
  setPairs(pairs: readonly RoutePair[]): void {
    if (pairs === this.pairs) return;
    this.pairs = pairs;
    this.nextIndex = 0;
    this.startRequests();
  }

  stop(): void {
    this.setPairs([]);
    this.abortController.abort();
    this.scheduleSave.flush();
  }

  private startRequests(): void {
    while (this.inFlightCount < MAX_REQUESTS_IN_FLIGHT && this.nextIndex < this.pairs.length) {
      const pair = this.pairs[this.nextIndex];
      this.nextIndex += 1;
      if (!this.startedCommuteIds.has(pair.commuteId)) this.runRequest(pair);
    }
  }

  private async runRequest(pair: RoutePair): Promise<void> {
    this.startedCommuteIds.add(pair.commuteId);
    this.inFlightCount += 1;
    const outcome = await this.fetchOutcome(pair);
    this.inFlightCount -= 1;
    if (outcome) {
      this.unsavedOutcomes.push(outcome);
      this.scheduleSave();
    } else {
      this.startedCommuteIds.delete(pair.commuteId);
    }
    this.startRequests();
    if (this.inFlightCount === 0) this.scheduleSave.flush();
  }

  private async fetchOutcome(pair: RoutePair): Promise<RouteOutcome | null> {
    const { signal } = this.abortController;
    try {
      return { ...pair, route: await this.handlers.fetchRoute(pair.request, signal) };
    } catch (error) {
      if (signal.aborted) return null;
      const outage = getMapOutage(error);
      if (!outage) return { ...pair, failureReason: getFailureReason(error) };
      this.handlers.onOutage(outage, error);
      return null;
    }
  }

  private async saveBatch(): Promise<void> {
    const outcomes = this.unsavedOutcomes;
    this.unsavedOutcomes = [];
    await this.handlers.saveOutcomes(outcomes);
    outcomes.forEach(({ commuteId }) => this.startedCommuteIds.delete(commuteId));
    // A pair that was moved during its request has been skipped, so scan again from the start.
    this.nextIndex = 0;
    this.startRequests();
  }
}
