import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BuyCosts } from '../../domain/costs/buyCosts';
import { useFormatters } from '../../hooks/useFormatters';
import { CostCard } from './CostCard';
import { CostLine } from './CostLine';
import { describeLoan } from './describeLoan';
import { RepaymentChart } from './RepaymentChart';

interface Props {
  costs: BuyCosts;
}

export function MortgageCard({ costs }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (costs.loans.length === 0) return null;
  const isDecreasing = costs.monthlyDecrease > 0;
  return (
    <CostCard
      title={t(isDecreasing ? 'costs.items.firstPayment' : 'costs.items.monthlyPayment')}
      total={formatMoney(costs.monthlyPayment)}
    >
      {isDecreasing && (
        <CostLine
          label={t('costs.items.monthlyDecrease')}
          quantity={formatMoney(costs.monthlyDecrease, 2)}
        />
      )}
      {costs.loans.map(loan => (
        <CostLine
          key={loan.lender}
          label={t(`costs.lenders.${loan.lender}`)}
          note={describeLoan(loan, t)}
          quantity={formatMoney(loan.principal)}
        />
      ))}
      <CostLine
        label={t('costs.items.totalInterest')}
        quantity={formatMoney(costs.totalInterest)}
      />
      <CostLine
        label={t('costs.figures.buy.totalCost')}
        note={t('costs.totalCostNotes.buy')}
        quantity={formatMoney(costs.totalCost)}
      />
      <RepaymentChart loans={costs.loans} />
    </CostCard>
  );
}
