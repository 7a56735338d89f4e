import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarValues } from '../../../common/records/types';
import { colors } from '../../constants/theme';
import { calculateEquivalentRatePct } from '../../domain/costs/loan';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNumber } from '../../i18n/formatters';
import { CostCard } from './CostCard';
import { CostLine } from './CostLine';
import { describeLoan } from './describeLoan';
import { useCarCosts } from '../../hooks/costs/useCarCosts';

interface Props {
  car: Partial<CarValues>;
}

/** Renders nothing for a car without a loan. */
export function CarLoanSummary({ car }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const costs = useCarCosts(car);
  if (!costs?.loan || costs.monthlyPayment === null) return null;
  const { loan, totalInterest } = costs;

  return (
    <CostCard title={t('costs.items.monthlyPayment')} total={formatMoney(costs.monthlyPayment, 2)}>
      <CostLine
        label={t('costs.figures.car.upfrontCash')}
        quantity={formatMoney(costs.upfrontCash)}
      />
      <CostLine
        label={t('costs.items.loan')}
        note={car.annualRatePct == null ? t('costs.loanNotes.blankRate') : describeLoan(loan, t)}
        quantity={formatMoney(loan.principal)}
      />
      {loan.method === 'flat' && totalInterest > 0 && (
        <CostLine
          label={t('costs.items.equivalentRatePct')}
          note={t('costs.loanNotes.equivalentRate')}
          quantity={{
            value: formatNumber(calculateEquivalentRatePct(loan), 2),
            unit: t('units.percent'),
          }}
          valueColor={colors.warning}
        />
      )}
      <CostLine label={t('costs.items.totalInterest')} quantity={formatMoney(totalInterest)} />
      <CostLine
        label={t('costs.figures.car.totalCost')}
        note={t('costs.totalCostNotes.car')}
        quantity={formatMoney(costs.totalCost)}
      />
    </CostCard>
  );
}
