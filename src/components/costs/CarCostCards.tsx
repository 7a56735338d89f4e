import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarValues } from '../../../common/records/types';
import { CarLoanSummary } from './CarLoanSummary';
import { CarPriceSummary } from './CarPriceSummary';
import { EstimateNote } from './EstimateNote';
import { MonthlyCostCard } from './MonthlyCostCard';
import { useCarCosts } from '../../hooks/costs/useCarCosts';

interface Props {
  car: CarValues;
}

export function CarCostCards({ car }: Props): ReactElement {
  const { t } = useTranslation();
  const costs = useCarCosts(car);
  return (
    <>
      <CarPriceSummary car={car} />
      <CarLoanSummary car={car} />
      <MonthlyCostCard
        mode="car"
        fields={car}
        basePart={{ label: t('costs.items.monthlyPayment'), amount: costs?.monthlyPayment ?? 0 }}
        monthlyCost={costs?.monthlyCost ?? 0}
      />
      <EstimateNote />
    </>
  );
}
