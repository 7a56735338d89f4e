import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarValues } from '../../../common/records/types';
import { useFormatters } from '../../hooks/useFormatters';
import { FooterFigure } from './FooterFigure';
import { useCarCosts } from '../../hooks/costs/useCarCosts';

interface Props {
  car: Partial<CarValues>;
}

/** The monthly payment, or the on-road price of a car without a loan. */
export function CarFooterFigure({ car }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const costs = useCarCosts(car);
  if (!costs) return null;
  if (!costs.loan || costs.monthlyPayment === null) {
    return (
      <FooterFigure
        label={t('costs.items.onRoadPrice')}
        quantity={formatMoney(costs.onRoadPrice)}
      />
    );
  }
  return (
    <FooterFigure
      label={t('costs.paymentCount', { count: costs.loan.monthCount })}
      quantity={formatMoney(costs.monthlyPayment, 2)}
    />
  );
}
