import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import round from 'lodash/round';

import type { FactorKey } from '../../../common/records/enums';
import { MAX_WEIGHT } from '../../../common/records/fieldRules';
import type { Listing } from '../listings/types';
import type { CalculationContext } from '../preferences';
import type { MissingInput } from '../scoring/factors';
import { evaluateListings, rankListings, type EvaluatedListing } from '../scoring/ranking';
import { calculateBreakdown, calculateScore } from '../scoring/score';
import { MODE_FACTORS, type Weights } from '../scoring/weights';

const MAX_LEADING_FACTOR_COUNT = 2;

export interface MissingFactor {
  listing: Listing;
  factorKey: FactorKey;
  missingInput: MissingInput;
}

/** Setting the weight of `factorKey` to `weight` puts `newLeader` ahead of the leader. */
export interface Reversal {
  factorKey: FactorKey;
  weight: number;
  previousWeight: number;
  newLeader: Listing;
}

export interface LeadVerdict {
  kind: 'lead';
  leader: Listing;
  runnerUp: Listing;
  margin: number;
  /** The factors that add most to the lead, of those that both listings have data for. */
  leadingFactors: FactorKey[];
  /** The smallest single weight change that reverses the lead, or null if none does. */
  reversal: Reversal | null;
  /** Not empty only if the lead disappears on the factors that both listings have data for. */
  missingFactors: MissingFactor[];
}

export type Verdict =
  | LeadVerdict
  | { kind: 'tie'; leaders: Listing[]; score: number }
  /** Fewer than two listings have a score. */
  | { kind: 'unscored'; missingFactors: MissingFactor[] };

function findMissingFactors(
  listing: Listing,
  weights: Weights,
  context: CalculationContext,
): MissingFactor[] {
  return calculateBreakdown(listing, weights, context).factors.flatMap(factor =>
    factor.weight > 0 && factor.value === null
      ? { listing, factorKey: factor.factorKey, missingInput: factor.missingInput }
      : [],
  );
}

function findLeadingFactors(
  leader: Listing,
  runnerUp: Listing,
  weights: Weights,
  context: CalculationContext,
): FactorKey[] {
  const runnerUpFactors = calculateBreakdown(runnerUp, weights, context).factors;
  const gains = calculateBreakdown(leader, weights, context).factors.map(
    ({ factorKey, value, weight }, index) => {
      const runnerUpValue = runnerUpFactors[index].value;
      const gain = value === null || runnerUpValue === null ? 0 : (value - runnerUpValue) * weight;
      return { factorKey, gain };
    },
  );
  return orderBy(gains, 'gain', 'desc')
    .filter(({ gain }) => gain > 0)
    .slice(0, MAX_LEADING_FACTOR_COUNT)
    .map(({ factorKey }) => factorKey);
}

/** The factors that only one of the two has data for, if the lead depends on them. */
function findDecisiveMissingFactors(
  leader: Listing,
  runnerUp: Listing,
  weights: Weights,
  context: CalculationContext,
): MissingFactor[] {
  const missingFactors = [leader, runnerUp].flatMap(listing =>
    findMissingFactors(listing, weights, context),
  );
  const sharedWeights = { ...weights };
  for (const { factorKey } of missingFactors) sharedWeights[factorKey] = 0;
  const leaderScore = calculateScore(leader, sharedWeights, context) ?? 0;
  const runnerUpScore = calculateScore(runnerUp, sharedWeights, context) ?? 0;
  if (leaderScore > runnerUpScore) return [];
  return missingFactors.filter(
    missing =>
      !missingFactors.some(other => other !== missing && other.factorKey === missing.factorKey),
  );
}

/** Tries every single weight change, smallest first. There are at most 90. */
function findReversal(
  evaluatedListings: readonly EvaluatedListing[],
  leader: Listing,
  weights: Weights,
): Reversal | null {
  const changes = MODE_FACTORS[leader.mode].flatMap(factorKey =>
    range(MAX_WEIGHT + 1).map(weight => ({
      factorKey,
      weight,
      previousWeight: weights[factorKey],
    })),
  );
  for (const change of orderBy(changes, ({ weight, previousWeight }) =>
    Math.abs(weight - previousWeight),
  )) {
    const ranking = rankListings(evaluatedListings, {
      ...weights,
      [change.factorKey]: change.weight,
    });
    const isLeaderAtTop = ranking.some(
      ({ listing, score }) => listing === leader && score === ranking[0].score,
    );
    if (!isLeaderAtTop) return { ...change, newLeader: ranking[0].listing };
  }
  return null;
}

/** `listings` must be two or more of one mode. */
export function calculateVerdict(
  listings: readonly Listing[],
  weights: Weights,
  context: CalculationContext,
): Verdict {
  const evaluatedListings = evaluateListings(listings, context);
  const ranking = rankListings(evaluatedListings, weights);
  const [{ listing: leader, score: leaderScore }, { listing: runnerUp, score: runnerUpScore }] =
    ranking;

  if (leaderScore === null || runnerUpScore === null) {
    const missingFactors = ranking
      .filter(({ score }) => score === null)
      .flatMap(({ listing }) => findMissingFactors(listing, weights, context).slice(0, 1));
    return { kind: 'unscored', missingFactors };
  }
  if (leaderScore === runnerUpScore) {
    const leaders = ranking
      .filter(({ score }) => score === leaderScore)
      .map(({ listing }) => listing);
    return { kind: 'tie', leaders, score: leaderScore };
  }
  return {
    kind: 'lead',
    leader,
    runnerUp,
    margin: round(leaderScore - runnerUpScore, 1),
    leadingFactors: findLeadingFactors(leader, runnerUp, weights, context),
    reversal: findReversal(evaluatedListings, leader, weights),
    missingFactors: findDecisiveMissingFactors(leader, runnerUp, weights, context),
  };
}
