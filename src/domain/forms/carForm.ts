import round from 'lodash/round';

import type { CarValues } from '../../../common/records/types';
import { parseExtraCosts, parseFields } from '../validation/formSchema';
import { CAR_FIELDS, type FieldName } from './formFields';
import {
  formatFieldTexts,
  type FieldValues,
  type FormValues,
  type PartialFormValues,
} from './formValues';

const CENT_DIGITS = 2;

export function getCarFieldNames({ isUsed }: Partial<FormValues>): readonly FieldName[] {
  return CAR_FIELDS[isUsed === 'true' ? 'used' : 'new'];
}

function getUsedCarPrices({ guidePrice, discount }: FieldValues): FieldValues {
  if (guidePrice == null || discount == null) return { askingPrice: guidePrice, newCarPrice: null };
  return { askingPrice: round(guidePrice - discount, CENT_DIGITS), newCarPrice: guidePrice };
}

function getStoredPrices({ askingPrice, newCarPrice }: FieldValues): FieldValues {
  if (askingPrice == null || newCarPrice == null || newCarPrice < askingPrice) {
    return { guidePrice: askingPrice, discount: null };
  }
  return { guidePrice: newCarPrice, discount: round(newCarPrice - askingPrice, CENT_DIGITS) };
}

export function toCarFieldValues(car: FieldValues): FieldValues {
  return car.isUsed ? { ...car, ...getUsedCarPrices(car) } : car;
}

/** The valid values of the form, under their stored names. */
export function parseCar(values: PartialFormValues): Partial<CarValues> {
  const { askingPrice, newCarPrice, ...car } = parseFields(values, getCarFieldNames(values));
  return {
    ...car,
    ...(car.isUsed && getStoredPrices({ askingPrice, newCarPrice })),
    extraCosts: parseExtraCosts(values.extraCosts),
  } as Partial<CarValues>;
}

/** The form changes for switching between new and used. The price to pay stays the same. */
export function changeCondition(values: FormValues, isUsed: boolean): Partial<FormValues> {
  const { guidePrice, discount } = parseCar(values);
  return formatFieldTexts(toCarFieldValues({ guidePrice, discount, isUsed }), values.priceScale);
}
