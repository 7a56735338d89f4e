import type { SharedListingValues, HomeValues } from '../../../common/records/types';
import type { Preferences } from '../preferences';
import { sumExtraCosts } from './extraCosts';
import { estimateHomeTaxes, type HomeTaxInput } from './homeTaxes';
import { MONTHS_PER_YEAR, summarizeLoans, type Loan } from './loan';

export type BuyCostInput = HomeTaxInput & SharedListingValues & Pick<HomeValues, 'taxFee'>;

export interface MortgageLoan extends Loan {
  lender: 'commercial' | 'providentFund';
}

export interface BuyCosts {
  downPayment: number;
  /** The listing's `taxFee`, or the estimate while that is blank. */
  taxes: number;
  isTaxEstimated: boolean;
  agencyFee: number;
  upfrontCash: number;
  /** Empty for a home that is paid in full; two loans for a combined mortgage. */
  loans: MortgageLoan[];
  /** The first month's payment. */
  monthlyPayment: number;
  monthlyDecrease: number;
  totalInterest: number;
  /** The monthly payment and monthly fees. */
  monthlyCost: number;
  /** The price, taxes, one-off fees and interest. */
  totalCost: number;
}

function getProvidentFundPrincipal(principal: number, preferences: Preferences): number {
  switch (preferences.mortgageType) {
    case 'commercial':
      return 0;
    case 'providentFund':
      return principal;
    case 'combined':
      return Math.min(principal, preferences.providentFundAmount);
  }
}

function splitMortgage(principal: number, preferences: Preferences): MortgageLoan[] {
  const monthCount = preferences.mortgageYears * MONTHS_PER_YEAR;
  const method = preferences.repaymentMethod;
  const providentFundPrincipal = getProvidentFundPrincipal(principal, preferences);
  const loans: MortgageLoan[] = [
    {
      lender: 'commercial',
      principal: principal - providentFundPrincipal,
      annualRatePct: preferences.commercialRatePct,
      monthCount,
      method,
    },
    {
      lender: 'providentFund',
      principal: providentFundPrincipal,
      annualRatePct: preferences.providentFundRatePct,
      monthCount,
      method,
    },
  ];
  return loans.filter(loan => loan.principal > 0);
}

export function calculateBuyCosts(home: BuyCostInput, preferences: Preferences): BuyCosts {
  const downPayment = home.price * (preferences.mortgageDownPaymentPct / 100);
  const taxes = home.taxFee ?? estimateHomeTaxes(home, preferences.homeOrdinal).total;
  const agencyFee = (home.price * preferences.agencyFeePct) / 100;
  const closingCosts = taxes + agencyFee + sumExtraCosts(home, 'once');
  const loans = splitMortgage(home.price - downPayment, preferences);
  const { firstPayment, monthlyDecrease, totalInterest } = summarizeLoans(loans);
  return {
    downPayment,
    taxes,
    isTaxEstimated: home.taxFee == null,
    agencyFee,
    upfrontCash: downPayment + closingCosts,
    loans,
    monthlyPayment: firstPayment,
    monthlyDecrease,
    totalInterest,
    monthlyCost: firstPayment + sumExtraCosts(home, 'monthly'),
    totalCost: home.price + closingCosts + totalInterest,
  };
}
