import { FIELD_RULES, type FieldRule } from '../../../common/records/fieldRules';
import { findIssue, parseText, type FormIssue } from '../validation/formSchema';
import {
  AMOUNT,
  LOAN_TERM,
  MONTHLY_RENT,
  PERCENTAGE,
  PRICE,
  type NumberFormat,
} from './formFields';

export const TAX_TABLE_RULE = FIELD_RULES.preferences.purchaseTaxTable as Extract<
  FieldRule,
  { kind: 'list' }
>;
const PERIOD_RULES = (TAX_TABLE_RULE.item as Extract<FieldRule, { kind: 'object' }>).fields;
const RULES: Record<string, FieldRule> = { ...FIELD_RULES.preferences, ...PERIOD_RULES };

const FORMATS = {
  budgetBuy: PRICE,
  budgetRent: MONTHLY_RENT,
  budgetCar: PRICE,
  agencyFeePct: PERCENTAGE,
  mortgageDownPaymentPct: PERCENTAGE,
  mortgageYears: LOAN_TERM,
  commercialRatePct: PERCENTAGE,
  providentFundRatePct: PERCENTAGE,
  providentFundAmount: PRICE,
  reliefPct: PERCENTAGE,
  reliefCap: AMOUNT,
} satisfies Record<string, NumberFormat>;

/** A number of the preferences, or of one period of the purchase tax table. */
export type PreferenceField = keyof typeof FORMATS;

export interface PreferenceReading {
  /** Null for a blank text, and undefined for an invalid one. */
  value: number | null | undefined;
  issue: FormIssue | null;
}

/** The unit of a field, and the stored amount that a typed 1 stands for. */
export function getPreferenceUnit(
  name: PreferenceField,
  priceScale: number,
): { unit: NumberFormat['unit']; scale: number } {
  const { unit, isScaled }: NumberFormat = FORMATS[name];
  return { unit, scale: isScaled ? priceScale : 1 };
}

export function readPreferenceText(
  name: PreferenceField,
  text: string,
  priceScale: number,
): PreferenceReading {
  const { scale } = getPreferenceUnit(name, priceScale);
  const value = parseText(text.trim(), RULES[name], FORMATS[name], scale);
  const issue = findIssue(value, RULES[name], scale);
  return { value: issue === null ? (value as number | null) : undefined, issue };
}
