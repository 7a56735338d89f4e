import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateBuyCosts } from '../../domain/costs/buyCosts';
import type { HomeListing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { Panel } from '../ui/Panel';
import { CostCard } from './CostCard';
import { CostParts, getExtraCostParts, type CostPart } from './CostParts';
import { EstimateNote } from './EstimateNote';
import { LoanTermsRow } from './LoanTermsRow';
import { MonthlyCostCard } from './MonthlyCostCard';
import { MortgageCard } from './MortgageCard';

interface Props {
  listing: HomeListing;
}

export function BuyCostCards({ listing: { id, fields: home } }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const preferences = useAppSelector(selectPreferences);
  const costs = calculateBuyCosts(home, preferences);
  const isDeedTaxOnly = costs.isTaxEstimated && home.ownershipYears == null;
  const upfrontParts: CostPart[] = [
    {
      label: `${t('costs.items.downPayment')} ${preferences.mortgageDownPaymentPct}%`,
      amount: costs.downPayment,
    },
    {
      label: t(costs.isTaxEstimated ? 'costs.items.estimatedTaxes' : 'costs.items.taxes'),
      note: isDeedTaxOnly ? t('costs.deedTaxOnly') : undefined,
      amount: costs.taxes,
    },
    {
      label: `${t('costs.items.agencyFee')} ${preferences.agencyFeePct}%`,
      amount: costs.agencyFee,
    },
    ...getExtraCostParts(home, 'once'),
  ];

  return (
    <>
      <CostCard
        title={t('costs.figures.buy.upfrontCash')}
        total={formatters.formatMoney(costs.upfrontCash)}
      >
        <CostParts parts={upfrontParts} />
      </CostCard>
      <MortgageCard costs={costs} />
      <MonthlyCostCard
        mode="buy"
        fields={home}
        basePart={{ label: t('costs.items.monthlyPayment'), amount: costs.monthlyPayment }}
        monthlyCost={costs.monthlyCost}
      />
      <Panel>
        <LoanTermsRow listingId={id} />
      </Panel>
      <EstimateNote />
    </>
  );
}
