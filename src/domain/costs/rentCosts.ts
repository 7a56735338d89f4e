import type { HomeValues, SharedListingValues } from '../../../common/records/types';
import { sumExtraCosts } from './extraCosts';
import { MONTHS_PER_YEAR } from './loan';

// 押一付三, the usual terms of a lease.
const USUAL_DEPOSIT_MONTHS = 1;
const USUAL_PAYMENT_MONTHS = 3;

export type RentCostInput = SharedListingValues &
  Pick<HomeValues, 'price' | 'depositMonths' | 'paymentMonths'>;

export interface RentCosts {
  depositMonths: number;
  paymentMonths: number;
  /** Whether the usual terms stand in for a blank `depositMonths` or `paymentMonths`. */
  areTermsAssumed: boolean;
  deposit: number;
  firstRentPayment: number;
  /** Move-in cash: the deposit, the first rent payment and one-off fees. */
  upfrontCash: number;
  /** The rent and monthly fees. */
  monthlyCost: number;
  /** The first year's cost, without the deposit, which is returned. */
  totalCost: number;
}

export function calculateRentCosts(home: RentCostInput): RentCosts {
  const depositMonths = home.depositMonths ?? USUAL_DEPOSIT_MONTHS;
  const paymentMonths = home.paymentMonths ?? USUAL_PAYMENT_MONTHS;
  const deposit = home.price * depositMonths;
  const firstRentPayment = home.price * paymentMonths;
  const oneOffFees = sumExtraCosts(home, 'once');
  const monthlyCost = home.price + sumExtraCosts(home, 'monthly');
  return {
    depositMonths,
    paymentMonths,
    areTermsAssumed: home.depositMonths == null || home.paymentMonths == null,
    deposit,
    firstRentPayment,
    upfrontCash: deposit + firstRentPayment + oneOffFees,
    monthlyCost,
    totalCost: monthlyCost * MONTHS_PER_YEAR + oneOffFees,
  };
}
