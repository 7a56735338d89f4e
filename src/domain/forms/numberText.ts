import { parseFields } from '../validation/formSchema';
import type { FieldName } from './formFields';
import { formatFieldText } from './formValues';

const GROUPED_NUMBER_PATTERN = /^\d{1,3}(?:,\d{3})+(?:\.\d+)?$/;

/** Shows how a valid entry was read: `３５０万` in a field of CNY becomes `3,500,000`. */
export function normalizeNumberText(name: FieldName, text: string, priceScale: number): string {
  const value = parseFields({ [name]: text, priceScale }, [name])[name];
  return value == null ? text : formatFieldText(name, value, priceScale);
}

/** Deleting a digit of `20,000` must give `2000`, not the unreadable `20,00`. */
export function removeStaleGrouping(previousText: string, text: string): string {
  const isStale = GROUPED_NUMBER_PATTERN.test(previousText) && !GROUPED_NUMBER_PATTERN.test(text);
  return isStale ? text.replace(/,/g, '') : text;
}
