import type { FactorKey, Mode } from '../../../common/records/enums';
import type { Listing } from '../listings/types';
import type { CalculationContext } from '../preferences';
import { evaluateFactor, type FactorResult } from './factors';
import { MODE_FACTORS, type Weights } from './weights';

// Keeps a mean of exactly x.x5 from rounding down when its binary form is slightly below it.
const ROUNDING_TOLERANCE = 1e-9;

/** A listing's factor values in the order of `MODE_FACTORS`. Null is "no data". */
export type FactorValues = readonly (number | null)[];

export type FactorBreakdown = FactorResult & { factorKey: FactorKey; weight: number };

export interface ScoreBreakdown {
  /** Null if no factor has both a weight and data. */
  score: number | null;
  factors: FactorBreakdown[];
  /** How many factors have a weight above 0, and how many of those have data. */
  weightedCount: number;
  coveredCount: number;
}

const factorValuesCache = new WeakMap<
  Listing,
  { context: CalculationContext; values: FactorValues }
>();

/** Factor values do not depend on weights, so they are kept until the listing or context changes. */
export function getFactorValues(listing: Listing, context: CalculationContext): FactorValues {
  const cached = factorValuesCache.get(listing);
  if (cached?.context === context) return cached.values;
  const values = MODE_FACTORS[listing.mode].map(key => evaluateFactor(key, listing, context).value);
  factorValuesCache.set(listing, { context, values });
  return values;
}

/** The weights in the order of `FactorValues`. */
export function getWeightValues(mode: Mode, weights: Weights): number[] {
  return MODE_FACTORS[mode].map(factorKey => weights[factorKey]);
}

/** The weighted mean of the values that have data, to one decimal. */
export function combineFactors(
  values: FactorValues,
  weightValues: readonly number[],
): number | null {
  let weightedSum = 0;
  let weightSum = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value !== null) {
      weightedSum += value * weightValues[index];
      weightSum += weightValues[index];
    }
  }
  return weightSum === 0
    ? null
    : Math.round((weightedSum / weightSum) * 10 + ROUNDING_TOLERANCE) / 10;
}

export function calculateScore(
  listing: Listing,
  weights: Weights,
  context: CalculationContext,
): number | null {
  return combineFactors(getFactorValues(listing, context), getWeightValues(listing.mode, weights));
}

export function calculateBreakdown(
  listing: Listing,
  weights: Weights,
  context: CalculationContext,
): ScoreBreakdown {
  const factors = MODE_FACTORS[listing.mode].map(factorKey => ({
    ...evaluateFactor(factorKey, listing, context),
    factorKey,
    weight: weights[factorKey],
  }));
  const weightedFactors = factors.filter(factor => factor.weight > 0);
  return {
    score: calculateScore(listing, weights, context),
    factors,
    weightedCount: weightedFactors.length,
    coveredCount: weightedFactors.filter(factor => factor.value !== null).length,
  };
}
