import mapValues from 'lodash/mapValues';

import type { CostPeriod } from '../../../common/records/enums';
import type {
  CarValues,
  CommunityValues,
  ExtraCost,
  HomeValues,
  Optional,
} from '../../../common/records/types';
import type { Photo } from '../photos/types';
import { FORM_FIELD_RULES, NUMBER_FORMATS, type FieldName } from './formFields';

/** Each field as the user typed or picked it. A blank is '', and a boolean is 'true' or 'false'. */
export type FieldTexts = Record<FieldName, string>;

/** The same fields in stored types and units. */
export type FieldValues = Optional<
  CommunityValues &
    HomeValues &
    CarValues &
    Record<'rent' | 'originalRent' | 'askingPrice' | 'newCarPrice', number>
>;

export interface ExtraCostRow {
  key: number;
  label: string;
  amount: string;
  period: CostPeriod;
  /** Stands for the minus sign, which the decimal keypad lacks. */
  isSubsidy: boolean;
}

/** The state of an editor. It is plain JSON, so a draft stores it as it is. */
export interface FormValues extends FieldTexts {
  /** The CNY that 1 stands for in a price field. A draft keeps its own when the language changes. */
  priceScale: number;
  extraCosts: ExtraCostRow[];
  photos: readonly Photo[];
  /** The saved community that the community fields were filled from, with its texts at that time. */
  linkedCommunity: { id: string; texts: Partial<FieldTexts> } | null;
  /** The fields that the text import filled and the user has not touched. */
  extractedFields: string[];
}

/** Some of a form's values, with those that parsing always needs. */
export type PartialFormValues = Partial<FormValues> & Pick<FormValues, 'priceScale' | 'extraCosts'>;

const FIELD_NAMES = Object.keys(FORM_FIELD_RULES) as FieldName[];

const GROUPED_NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 8 });

export function getFieldScale(name: FieldName, priceScale: number): number {
  return NUMBER_FORMATS[name]?.isScaled ? priceScale : 1;
}

export function formatFieldText(name: FieldName, value: unknown, priceScale: number): string {
  if (typeof value !== 'number' || FORM_FIELD_RULES[name].kind === 'year') {
    return String(value ?? '');
  }
  return GROUPED_NUMBER_FORMAT.format(value / getFieldScale(name, priceScale));
}

/** The texts of `names`, which default to the fields that `values` has. */
export function formatFieldTexts(
  values: FieldValues,
  priceScale: number,
  names: readonly FieldName[] = FIELD_NAMES.filter(name => name in values),
): Partial<FieldTexts> {
  return Object.fromEntries(
    names.map(name => [name, formatFieldText(name, values[name], priceScale)]),
  );
}

function toExtraCostRow({ label, amount, period }: ExtraCost, index: number): ExtraCostRow {
  return {
    key: index,
    label,
    amount: GROUPED_NUMBER_FORMAT.format(Math.abs(amount)),
    period,
    isSubsidy: amount < 0,
  };
}

export function createFormValues(values: FieldValues, priceScale: number): FormValues {
  return {
    ...mapValues(FORM_FIELD_RULES, () => ''),
    ...formatFieldTexts(values, priceScale),
    priceScale,
    extraCosts: values.extraCosts?.map(toExtraCostRow) ?? [],
    photos: [],
    linkedCommunity: null,
    extractedFields: [],
  };
}

/** Whether nothing has been entered. The city does not count, because it has a default. */
export function isBlankForm(values: FormValues): boolean {
  return (
    values.extraCosts.length === 0 &&
    FIELD_NAMES.every(name => name === 'cityCode' || values[name] === '')
  );
}
