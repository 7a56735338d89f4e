import type { Mode } from '../../../common/records/enums';
import { calculateBuyCosts } from '../costs/buyCosts';
import { calculateCarCosts } from '../costs/carCosts';
import { sumExtraCosts } from '../costs/extraCosts';
import { calculateEquivalentRatePct } from '../costs/loan';
import { calculateRentCosts } from '../costs/rentCosts';
import type { Listing } from '../listings/types';
import type { CalculationContext } from '../preferences';

export const COMPARED_COSTS = {
  buy: [
    'upfrontCash',
    'monthlyPayment',
    'taxes',
    'oneOffFees',
    'monthlyFees',
    'totalInterest',
    'totalCost',
  ],
  rent: ['upfrontCash', 'monthlyCost', 'oneOffFees', 'monthlyFees', 'totalCost'],
  car: [
    'onRoadPrice',
    'purchaseTax',
    'insuranceAndPlateFee',
    'oneOffFees',
    'upfrontCash',
    'monthlyPayment',
    'monthlyFees',
    'equivalentRatePct',
    'totalInterest',
    'totalCost',
  ],
} as const satisfies Record<Mode, readonly string[]>;

export type ComparedCost = (typeof COMPARED_COSTS)[Mode][number];

/** Null or absent where a cost is unknown or does not apply to the listing. */
export function getComparedCosts(
  listing: Listing,
  context: CalculationContext,
): Partial<Record<ComparedCost, number | null>> {
  const fees = {
    oneOffFees: sumExtraCosts(listing.fields, 'once'),
    monthlyFees: sumExtraCosts(listing.fields, 'monthly'),
  };
  switch (listing.mode) {
    case 'buy':
      return { ...calculateBuyCosts(listing.fields, context.preferences), ...fees };
    case 'rent':
      return { ...calculateRentCosts(listing.fields), ...fees };
    case 'car': {
      const costs = calculateCarCosts(listing.fields, context);
      const { insurance, plateFee, annualRatePct } = listing.fields;
      // A blank counts as 0 in the totals, but must not be marked as the lowest cost.
      const isRateBlank = costs.loan !== null && annualRatePct == null;
      return {
        ...costs,
        ...fees,
        purchaseTax: costs.purchaseTax.amount,
        insuranceAndPlateFee: (insurance ?? plateFee) == null ? null : costs.insuranceAndPlateFee,
        equivalentRatePct:
          costs.loan && !isRateBlank ? calculateEquivalentRatePct(costs.loan) : null,
        totalInterest: isRateBlank ? null : costs.totalInterest,
      };
    }
  }
}
