import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';

import type { Mode } from '../../common/records/enums';
import type { CalendarDate, PreferencesValues } from '../../common/records/types';
import {
  COMMERCIAL_RATE_PCT,
  getProvidentFundRatePct,
  PURCHASE_TAX_RELIEF_TABLE,
} from './costs/rates';

export const BUDGET_FIELDS = { buy: 'budgetBuy', rent: 'budgetRent', car: 'budgetCar' } as const;
export type BudgetField = (typeof BUDGET_FIELDS)[Mode];

/** A workspace's preferences with every default filled in. Only a budget has no default. */
export type Preferences = Record<BudgetField, number | null> & {
  [Field in Exclude<keyof PreferencesValues, BudgetField>]-?: NonNullable<PreferencesValues[Field]>;
};

/** What a score or a cost depends on besides the listing itself. */
export interface CalculationContext {
  preferences: Preferences;
  today: CalendarDate;
}

export const DEFAULT_PREFERENCES: Preferences = {
  budgetBuy: null,
  budgetRent: null,
  budgetCar: null,
  preferredBrands: [],
  preferredColours: [],
  commuteRule: 'shortest',
  homeOrdinal: 'first',
  agencyFeePct: 2,
  mortgageType: 'commercial',
  mortgageDownPaymentPct: 20,
  mortgageYears: 30,
  repaymentMethod: 'equalInstalment',
  commercialRatePct: COMMERCIAL_RATE_PCT,
  providentFundRatePct: getProvidentFundRatePct('first', 30),
  providentFundAmount: 1_000_000,
  purchaseTaxTable: PURCHASE_TAX_RELIEF_TABLE,
};

/** The default provident fund rate follows `homeOrdinal` and `mortgageYears`. */
export function resolvePreferences(stored: PreferencesValues = {}): Preferences {
  const preferences: Preferences = { ...DEFAULT_PREFERENCES, ...omitBy(stored, isNil) };
  preferences.providentFundRatePct =
    stored.providentFundRatePct ??
    getProvidentFundRatePct(preferences.homeOrdinal, preferences.mortgageYears);
  return preferences;
}

/** Replaces each value of `changes` that equals its default with null, so no default is stored. */
export function clearDefaultPreferences(
  stored: PreferencesValues,
  changes: PreferencesValues,
): PreferencesValues {
  return mapValues(changes, (value, field: keyof PreferencesValues) => {
    const defaultValue = resolvePreferences({ ...stored, ...changes, [field]: null })[field];
    return isEqual(value, defaultValue) ? null : value;
  }) as PreferencesValues;
}
