import type { HomeOrdinal } from '../../../common/records/enums';
import type { HomeValues } from '../../../common/records/types';
import {
  DEED_TAX_AREA_THRESHOLD_SQM,
  DEED_TAX_RATES_PCT,
  HOME_VAT_RATE,
  INCOME_TAX_RATE,
  VAT_SURCHARGE_RATE,
} from './rates';

export type HomeTaxInput = Pick<
  HomeValues,
  'price' | 'areaSqm' | 'ownershipYears' | 'isSellersOnlyHome'
>;

export interface HomeTaxes {
  deedTaxRatePct: number;
  deedTax: number;
  vat: number;
  vatSurcharge: number;
  incomeTax: number;
  total: number;
}

/**
 * Includes the seller's VAT and income tax, which the buyer usually pays. Without `ownershipYears`
 * the estimate is the deed tax alone, as for a new home.
 */
export function estimateHomeTaxes(home: HomeTaxInput, homeOrdinal: HomeOrdinal): HomeTaxes {
  const { price, areaSqm, ownershipYears, isSellersOnlyHome } = home;
  const netPrice = ownershipYears === 'under2' ? price / (1 + HOME_VAT_RATE) : price;
  const vat = price - netPrice;
  const vatSurcharge = vat * VAT_SURCHARGE_RATE;

  const { lower, upper } = DEED_TAX_RATES_PCT[homeOrdinal];
  const deedTaxRatePct = areaSqm <= DEED_TAX_AREA_THRESHOLD_SQM ? lower : upper;
  const deedTax = (netPrice * deedTaxRatePct) / 100;

  const isIncomeTaxExempt = ownershipYears === 'over5' && isSellersOnlyHome === true;
  const incomeTax = ownershipYears == null || isIncomeTaxExempt ? 0 : netPrice * INCOME_TAX_RATE;

  const total = deedTax + vat + vatSurcharge + incomeTax;
  return { deedTaxRatePct, deedTax, vat, vatSurcharge, incomeTax, total };
}
