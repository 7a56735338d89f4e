import clamp from 'lodash/clamp';
import mean from 'lodash/mean';

import { getColourFamily } from '../../../common/catalogs/colours';
import { normalizeText } from '../../../common/normalizeText';
import type { CommuteRule, FactorKey } from '../../../common/records/enums';
import { getBudgetedAmount } from '../costs/listingCosts';
import type { CarListing, HomeListing, Listing } from '../listings/types';
import { BUDGET_FIELDS, type BudgetField, type CalculationContext } from '../preferences';
import * as formulas from './formulas';

/** A field of the listing or its community, a budget, or a commute to any destination. */
export type MissingInput =
  | BudgetField
  | 'commute'
  | 'metroDistanceM'
  | 'schoolRating'
  | 'buildYear'
  | 'orientation'
  | 'taxFee'
  | 'discount'
  | 'accel0to100'
  | 'trimLevel'
  | 'modelYear'
  | 'colour'
  | 'dealerRating'
  | 'userRating';

export type FactorResult =
  /** `input` is the quantity that the formula read, such as minutes, years or a ratio. */
  { value: number; input: number } | { value: null; missingInput: MissingInput };

function createResult(value: number, input: number): FactorResult {
  return { value: clamp(value, 0, 100), input };
}

function applyFormula(
  formula: (input: number) => number,
  input: number | null | undefined,
  missingInput: MissingInput,
): FactorResult {
  return input == null ? { value: null, missingInput } : createResult(formula(input), input);
}

function getRatio(part: number | null | undefined, whole: number | null): number | null {
  return part == null || whole === null ? null : part / whole;
}

function getAgeYears(
  year: number | null | undefined,
  { today }: CalculationContext,
): number | null {
  return year == null ? null : Math.max(0, Number(today.slice(0, 4)) - year);
}

/** The minutes that count under `rule`, over the destinations that have a result. */
function getCountedCommute({ commuteMinutes }: HomeListing, rule: CommuteRule): number | null {
  const durations = Object.values(commuteMinutes);
  if (durations.length === 0) return null;
  switch (rule) {
    case 'shortest':
      return Math.min(...durations);
    case 'average':
      return mean(durations);
    case 'longest':
      return Math.max(...durations);
  }
}

function evaluateBudget(listing: Listing, context: CalculationContext): FactorResult {
  const budgetField = BUDGET_FIELDS[listing.mode];
  const budgetRatio = getRatio(
    getBudgetedAmount(listing, context),
    context.preferences[budgetField],
  );
  return applyFormula(formulas.scoreAffordability, budgetRatio, budgetField);
}

/** The result's `input` is 1 if any of `names` is preferred, and otherwise 0. */
function evaluatePreference(names: readonly string[], preferred: readonly string[]): FactorResult {
  const normalizedNames = names.map(normalizeText);
  const isPreferred = preferred.some(name => normalizedNames.includes(normalizeText(name)));
  return createResult(formulas.scorePreference(isPreferred), Number(isPreferred));
}

function evaluateHomeFactor(
  factorKey: FactorKey,
  home: HomeListing,
  context: CalculationContext,
): FactorResult {
  const { fields, community } = home;
  switch (factorKey) {
    case 'commute': {
      const durationMin = getCountedCommute(home, context.preferences.commuteRule);
      return applyFormula(formulas.scoreCommute, durationMin, 'commute');
    }
    case 'metro':
      return applyFormula(formulas.scoreMetro, community.metroDistanceM, 'metroDistanceM');
    case 'school':
      return applyFormula(formulas.scoreRating, community.schoolRating, 'schoolRating');
    case 'buildingAge': {
      const ageYears = getAgeYears(community.buildYear, context);
      return applyFormula(formulas.scoreBuildingAge, ageYears, 'buildYear');
    }
    case 'layout': {
      if (fields.orientation == null || fields.orientation === 'other') {
        return { value: null, missingInput: 'orientation' };
      }
      const roomCount = fields.layoutRooms ?? 0;
      return createResult(formulas.scoreLayout(fields.orientation, roomCount), roomCount);
    }
    case 'tax':
      return applyFormula(formulas.scoreTax, getRatio(fields.taxFee, fields.price), 'taxFee');
    default:
      throw new RangeError(`factorKey must be a factor of homes, received ${factorKey}`);
  }
}

function evaluateCarFactor(
  factorKey: FactorKey,
  { fields }: CarListing,
  context: CalculationContext,
): FactorResult {
  switch (factorKey) {
    case 'discount':
      return applyFormula(
        formulas.scoreDiscount,
        getRatio(fields.discount, fields.guidePrice),
        'discount',
      );
    case 'performance':
      return applyFormula(formulas.scorePerformance, fields.accel0to100, 'accel0to100');
    case 'trimLevel':
      return applyFormula(formulas.scoreRating, fields.trimLevel, 'trimLevel');
    case 'brand':
      return evaluatePreference([fields.brand], context.preferences.preferredBrands);
    case 'carAge':
      return applyFormula(
        formulas.scoreCarAge,
        getAgeYears(fields.modelYear, context),
        'modelYear',
      );
    case 'colour': {
      if (!fields.colour) return { value: null, missingInput: 'colour' };
      // A preferred colour family, such as `white`, also covers a paint name such as 珍珠白.
      const names = [fields.colour, getColourFamily(fields.colour) ?? fields.colour];
      return evaluatePreference(names, context.preferences.preferredColours);
    }
    case 'dealer':
      return applyFormula(formulas.scoreRating, fields.dealerRating, 'dealerRating');
    default:
      throw new RangeError(`factorKey must be a factor of cars, received ${factorKey}`);
  }
}

/** The value is from 0 to 100 and is not rounded. */
export function evaluateFactor(
  factorKey: FactorKey,
  listing: Listing,
  context: CalculationContext,
): FactorResult {
  if (factorKey === 'userRating') {
    return applyFormula(formulas.scoreRating, listing.fields.userRating, 'userRating');
  }
  if (factorKey === 'affordability' || factorKey === 'budgetFit') {
    return evaluateBudget(listing, context);
  }
  return listing.type === 'home'
    ? evaluateHomeFactor(factorKey, listing, context)
    : evaluateCarFactor(factorKey, listing, context);
}
