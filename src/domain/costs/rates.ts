import type { HomeOrdinal } from '../../../common/records/enums';
import type { CalendarDate, PurchaseTaxRelief } from '../../../common/records/types';

/** The date on which every rate in this file was last checked. Screens show it with each estimate. */
export const RATES_CHECKED_DATE: CalendarDate = '2027-01-10';

export const CAR_VAT_RATE = 0.13;
export const PURCHASE_TAX_RATE = 0.1;

/** No relief has been announced for invoices from 2028. */
export const PURCHASE_TAX_RELIEF_TABLE: PurchaseTaxRelief[] = [
  { startDate: '2024-01-01', endDate: '2025-12-31', reliefPct: 100, reliefCap: 30_000 },
  { startDate: '2026-01-01', endDate: '2027-12-31', reliefPct: 50, reliefCap: 15_000 },
];

/** In force since 2024-12-01. The lower rate includes the threshold. */
export const DEED_TAX_AREA_THRESHOLD_SQM = 140;
export const DEED_TAX_RATES_PCT: Record<HomeOrdinal, { lower: number; upper: number }> = {
  first: { lower: 1, upper: 1.5 },
  second: { lower: 1, upper: 2 },
  third: { lower: 3, upper: 3 },
};

/** In force since 2026-01-01, on a home held for under two years. */
export const HOME_VAT_RATE = 0.03;
/** A fraction of the VAT. It varies by city. */
export const VAT_SURCHARGE_RATE = 0.06;
/** The assessed method, which needs no purchase price from the seller. */
export const INCOME_TAX_RATE = 0.01;

/** The average rate of new mortgages in September 2026. */
export const COMMERCIAL_RATE_PCT = 3.05;

const PROVIDENT_FUND_SHORT_TERM_YEARS = 5;

/** The published rates as of August 2026. */
export function getProvidentFundRatePct(homeOrdinal: HomeOrdinal, loanYears: number): number {
  const isShortTerm = loanYears <= PROVIDENT_FUND_SHORT_TERM_YEARS;
  if (homeOrdinal === 'first') return isShortTerm ? 2.1 : 2.6;
  return isShortTerm ? 2.525 : 3.075;
}
