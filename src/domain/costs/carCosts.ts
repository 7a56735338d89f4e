import type { CarValues } from '../../../common/records/types';
import { validateFields } from '../../../common/records/validateFields';
import { getCarPrice } from '../listings/derivedValues';
import type { CalculationContext } from '../preferences';
import { sumExtraCosts } from './extraCosts';
import { MONTHS_PER_YEAR, summarizeLoans, type Loan } from './loan';
import { calculatePurchaseTax, type PurchaseTax } from './purchaseTax';

/** The editor calculates before a brand and series are chosen. */
export type CarCostInput = Omit<CarValues, 'brand' | 'series'>;

export interface CarCosts {
  price: number;
  purchaseTax: PurchaseTax;
  insuranceAndPlateFee: number;
  onRoadPrice: number;
  /** Null for a car that is paid in full. */
  loan: Loan | null;
  monthlyPayment: number | null;
  totalInterest: number;
  /** Cash on delivery: the on-road price less the loan. */
  upfrontCash: number;
  /** The monthly payment and monthly fees, or null if the car has neither. */
  monthlyCost: number | null;
  /** The on-road price and the interest. */
  totalCost: number;
}

/** A car has a loan once it has a term. A blank down payment or rate then counts as 0. */
function getCarLoan(car: CarCostInput): Loan | null {
  const principal = getCarPrice(car) * (1 - (car.downPaymentPct ?? 0) / 100);
  const monthCount = Math.round((car.loanYears ?? 0) * MONTHS_PER_YEAR);
  if (principal <= 0 || monthCount < 1) return null;
  return {
    principal,
    monthCount,
    annualRatePct: car.annualRatePct ?? 0,
    method: car.loanRateType === 'flat' ? 'flat' : 'equalInstalment',
  };
}

export function calculateCarCosts(car: CarCostInput, context: CalculationContext): CarCosts {
  const price = getCarPrice(car);
  const purchaseTax = calculatePurchaseTax(car, context);
  const insuranceAndPlateFee = (car.insurance ?? 0) + (car.plateFee ?? 0);
  const onRoadPrice =
    price + purchaseTax.amount + insuranceAndPlateFee + sumExtraCosts(car, 'once');
  const loan = getCarLoan(car);
  const { firstPayment, totalInterest } = summarizeLoans(loan ? [loan] : []);
  const monthlyFees = sumExtraCosts(car, 'monthly');
  return {
    price,
    purchaseTax,
    insuranceAndPlateFee,
    onRoadPrice,
    loan,
    monthlyPayment: loan ? firstPayment : null,
    totalInterest,
    upfrontCash: onRoadPrice - (loan?.principal ?? 0),
    monthlyCost: loan || monthlyFees !== 0 ? firstPayment + monthlyFees : null,
    totalCost: onRoadPrice + totalInterest,
  };
}

/** For a form in progress: null without a valid price, and no loan while a loan term is invalid. */
export function calculateDraftCarCosts(
  car: Partial<CarValues>,
  context: CalculationContext,
): CarCosts | null {
  const { guidePrice, discount, downPaymentPct, loanYears, annualRatePct } = car;
  if (guidePrice == null || validateFields('car', { guidePrice, discount }).length > 0) return null;
  const hasValidLoan =
    validateFields('car', { downPaymentPct, loanYears, annualRatePct }).length === 0;
  return calculateCarCosts(
    { ...car, guidePrice, loanYears: hasValidLoan ? loanYears : null },
    context,
  );
}
