import type { ReactElement, ReactNode } from 'react';

import type { CarValues } from '../../../common/records/types';
import { parseCar } from '../../domain/forms/carForm';
import { FormSlice } from '../form/FormSlice';

interface Props {
  children: (car: Partial<CarValues>) => ReactNode;
}

const COST_INPUTS = [
  'priceScale',
  'isUsed',
  'guidePrice',
  'discount',
  'askingPrice',
  'newCarPrice',
  'powerType',
  'insurance',
  'plateFee',
  'extraCosts',
  'purchaseDate',
  'purchaseTaxOverride',
  'downPaymentPct',
  'loanYears',
  'annualRatePct',
  'loanRateType',
] as const;

/** Renders with the valid inputs of the price calculator, whenever one of them changes. */
export function CarCostSlice({ children }: Props): ReactElement {
  return <FormSlice names={COST_INPUTS}>{({ values }) => children(parseCar(values))}</FormSlice>;
}
