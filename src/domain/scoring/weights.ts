import type { FactorKey, Mode } from '../../../common/records/enums';
import { FACTOR_KEYS } from '../../../common/records/enums';
import type { WeightSetValues } from '../../../common/records/types';

/** The factors of each mode, in display order. */
export const MODE_FACTORS: Record<Mode, readonly FactorKey[]> = {
  buy: ['commute', 'metro', 'school', 'buildingAge', 'layout', 'tax', 'budgetFit', 'userRating'],
  rent: ['commute', 'metro', 'affordability', 'layout', 'buildingAge', 'userRating'],
  car: [
    'discount',
    'performance',
    'trimLevel',
    'brand',
    'carAge',
    'colour',
    'dealer',
    'budgetFit',
    'userRating',
  ],
};

const OPTIONAL_FACTORS: readonly FactorKey[] = ['budgetFit', 'userRating'];
const DEFAULT_WEIGHT = 5;

/** An integer from 0 to 10 for each factor. A mode reads only its own factors. */
export type Weights = Readonly<Record<FactorKey, number>>;

export function isOptionalFactor(factorKey: FactorKey): boolean {
  return OPTIONAL_FACTORS.includes(factorKey);
}

export function getDefaultWeight(factorKey: FactorKey): number {
  return isOptionalFactor(factorKey) ? 0 : DEFAULT_WEIGHT;
}

export function resolveWeights(stored: WeightSetValues = {}): Weights {
  return Object.fromEntries(
    FACTOR_KEYS.map(factorKey => [factorKey, stored[factorKey] ?? getDefaultWeight(factorKey)]),
  ) as Weights;
}
