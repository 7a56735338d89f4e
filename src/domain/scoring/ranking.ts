import type { Listing } from '../listings/types';
import type { CalculationContext } from '../preferences';
import { combineFactors, getFactorValues, getWeightValues, type FactorValues } from './score';
import type { Weights } from './weights';

const MAX_SCORE_TENTHS = 1_000;

export interface EvaluatedListing {
  listing: Listing;
  factorValues: FactorValues;
}

export interface RankedListing {
  listing: Listing;
  score: number | null;
}

/** The order of equal scores: newest first, then by id. */
export function compareByNewest(first: Listing, second: Listing): number {
  if (first.fields.createdAt !== second.fields.createdAt) {
    return first.fields.createdAt > second.fields.createdAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : Number(first.id > second.id);
}

/** The part of ranking that does not depend on weights. `listings` must be of one mode. */
export function evaluateListings(
  listings: readonly Listing[],
  context: CalculationContext,
): EvaluatedListing[] {
  return [...listings]
    .sort(compareByNewest)
    .map(listing => ({ listing, factorValues: getFactorValues(listing, context) }));
}

/**
 * Highest score first, and listings without a score last. A score has only 1,001 possible values,
 * so a stable bucket sort ranks in linear time, which keeps a weight slider within one frame.
 */
export function rankListings(
  evaluatedListings: readonly EvaluatedListing[],
  weights: Weights,
): RankedListing[] {
  if (evaluatedListings.length === 0) return [];
  const weightValues = getWeightValues(evaluatedListings[0].listing.mode, weights);
  const buckets = new Array<RankedListing[]>(MAX_SCORE_TENTHS + 2);
  for (const { listing, factorValues } of evaluatedListings) {
    const score = combineFactors(factorValues, weightValues);
    const scoreTenths = score === null ? -1 : Math.round(score * 10);
    (buckets[MAX_SCORE_TENTHS - scoreTenths] ??= []).push({ listing, score });
  }
  // `flat` skips the holes that unused buckets leave.
  return buckets.flat();
}
