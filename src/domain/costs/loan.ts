import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import type { RepaymentMethod } from '../../../common/records/enums';

export const MONTHS_PER_YEAR = 12;
const BISECTION_STEP_COUNT = 50;

export interface Loan {
  principal: number;
  monthCount: number;
  annualRatePct: number;
  /** A `flat` loan charges its rate on the whole principal until the last month. */
  method: RepaymentMethod | 'flat';
}

export interface LoanSummary {
  firstPayment: number;
  /** How much each payment is below the previous one: 0 unless the method is `equalPrincipal`. */
  monthlyDecrease: number;
  totalInterest: number;
}

export interface Repayment {
  principal: number;
  interest: number;
}

function getMonthlyRate({ annualRatePct }: Loan): number {
  return annualRatePct / 100 / MONTHS_PER_YEAR;
}

function calculateInstalment(principal: number, monthlyRate: number, monthCount: number): number {
  if (monthlyRate === 0) return principal / monthCount;
  // This is 1 − (1 + r)^−n, in the form that keeps its precision when r is close to 0.
  const discountFactor = -Math.expm1(-monthCount * Math.log1p(monthlyRate));
  return (principal * monthlyRate) / discountFactor;
}

/** No amount is rounded: screens round what they show. */
export function summarizeLoan(loan: Loan): LoanSummary {
  const { principal, monthCount, method } = loan;
  if (monthCount < 1) throw new RangeError(`monthCount must be at least 1, received ${monthCount}`);
  const monthlyRate = getMonthlyRate(loan);
  const firstInterest = principal * monthlyRate;
  switch (method) {
    case 'equalInstalment': {
      const firstPayment = calculateInstalment(principal, monthlyRate, monthCount);
      const totalInterest = monthlyRate === 0 ? 0 : firstPayment * monthCount - principal;
      return { firstPayment, monthlyDecrease: 0, totalInterest };
    }
    case 'equalPrincipal':
      return {
        firstPayment: principal / monthCount + firstInterest,
        monthlyDecrease: firstInterest / monthCount,
        totalInterest: (firstInterest * (monthCount + 1)) / 2,
      };
    case 'flat':
      return {
        firstPayment: principal / monthCount + firstInterest,
        monthlyDecrease: 0,
        totalInterest: firstInterest * monthCount,
      };
  }
}

/** Adds up loans that are repaid together, such as the two parts of a combined mortgage. */
export function summarizeLoans(loans: readonly Loan[]): LoanSummary {
  const summaries = loans.map(summarizeLoan);
  return {
    firstPayment: sumBy(summaries, summary => summary.firstPayment),
    monthlyDecrease: sumBy(summaries, summary => summary.monthlyDecrease),
    totalInterest: sumBy(summaries, summary => summary.totalInterest),
  };
}

export function buildMonthlySchedule(loan: Loan): Repayment[] {
  const { firstPayment, monthlyDecrease } = summarizeLoan(loan);
  const monthlyRate = getMonthlyRate(loan);
  const schedule: Repayment[] = [];
  let balance = loan.principal;
  for (let monthIndex = 0; monthIndex < loan.monthCount; monthIndex++) {
    const interest = (loan.method === 'flat' ? loan.principal : balance) * monthlyRate;
    const principal = firstPayment - monthlyDecrease * monthIndex - interest;
    schedule.push({ principal, interest });
    balance -= principal;
  }
  return schedule;
}

/** What all of `loans` repay in each year, from the first. */
export function buildYearlySchedule(loans: readonly Loan[]): Repayment[] {
  const schedule: Repayment[] = [];
  for (const loan of loans) {
    chunk(buildMonthlySchedule(loan), MONTHS_PER_YEAR).forEach((months, yearIndex) => {
      schedule[yearIndex] ??= { principal: 0, interest: 0 };
      schedule[yearIndex].principal += sumBy(months, 'principal');
      schedule[yearIndex].interest += sumBy(months, 'interest');
    });
  }
  return schedule;
}

/** The annual rate at which an equal-instalment loan costs the same each month as `loan`. */
export function calculateEquivalentRatePct(loan: Loan): number {
  if (loan.method !== 'flat' || loan.annualRatePct === 0) return loan.annualRatePct;
  const { firstPayment } = summarizeLoan(loan);
  // The rate has no closed form. It lies between the flat rate and twice the flat rate.
  let lowerRate = getMonthlyRate(loan);
  let upperRate = lowerRate * 2;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middleRate = (lowerRate + upperRate) / 2;
    if (calculateInstalment(loan.principal, middleRate, loan.monthCount) < firstPayment) {
      lowerRate = middleRate;
    } else {
      upperRate = middleRate;
    }
  }
  return lowerRate * MONTHS_PER_YEAR * 100;
}
