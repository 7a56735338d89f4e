import type { HomeMode } from '../../../common/records/enums';
import type { HomeValues } from '../../../common/records/types';
import { parseExtraCosts, parseFields } from '../validation/formSchema';
import { HOME_FIELDS } from './formFields';
import type { FieldValues, PartialFormValues } from './formValues';

export function toHomeFieldValues(mode: HomeMode, home: FieldValues): FieldValues {
  if (mode === 'buy') return home;
  const { price, originalPrice, ...otherValues } = home;
  return { ...otherValues, rent: price, originalRent: originalPrice };
}

/** The valid values of the form, under their stored names. */
export function parseHome(mode: HomeMode, values: PartialFormValues): Partial<HomeValues> {
  const { rent, originalRent, ...home } = parseFields(values, HOME_FIELDS[mode]);
  return {
    ...home,
    ...(mode === 'rent' && { price: rent, originalPrice: originalRent }),
    extraCosts: parseExtraCosts(values.extraCosts),
  } as Partial<HomeValues>;
}
