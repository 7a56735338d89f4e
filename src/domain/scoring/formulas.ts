import type { Orientation } from '../../../common/records/enums';

// Each formula may leave the range 0–100. `evaluateFactor` clamps its result.

const ORIENTATION_VALUES: Record<Exclude<Orientation, 'other'>, number> = {
  SN: 100,
  S: 100,
  SE: 80,
  SW: 80,
  E: 60,
  W: 60,
  EW: 60,
  NE: 45,
  NW: 45,
  N: 30,
};

/** The line through 100 at `bestInput` and 0 at `worstInput`. */
function interpolateValue(input: number, bestInput: number, worstInput: number): number {
  return (100 * (worstInput - input)) / (worstInput - bestInput);
}

export function scoreCommute(durationMin: number): number {
  return interpolateValue(durationMin, 15, 90);
}

export function scoreMetro(distanceM: number): number {
  return interpolateValue(distanceM, 300, 2_000);
}

export function scorePerformance(accelerationSeconds: number): number {
  return interpolateValue(accelerationSeconds, 4, 12);
}

export function scoreRating(rating: number): number {
  return rating * 20;
}

export function scoreBuildingAge(ageYears: number): number {
  return 100 - 3 * ageYears;
}

export function scoreCarAge(ageYears: number): number {
  return 100 - 15 * ageYears;
}

export function scoreLayout(
  orientation: keyof typeof ORIENTATION_VALUES,
  roomCount: number,
): number {
  return ORIENTATION_VALUES[orientation] + (roomCount >= 2 ? 10 : 0);
}

export function scoreTax(taxToPriceRatio: number): number {
  return 100 - taxToPriceRatio * 1_000;
}

export function scoreAffordability(amountToBudgetRatio: number): number {
  return 100 * (1 - amountToBudgetRatio) + 50;
}

export function scoreDiscount(discountToGuidePriceRatio: number): number {
  return discountToGuidePriceRatio * 500;
}

export function scorePreference(isPreferred: boolean): number {
  return isPreferred ? 100 : 50;
}
