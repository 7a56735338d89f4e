import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeTaxes } from '../../domain/costs/homeTaxes';
import { useFormatters } from '../../hooks/useFormatters';
import { CostCard } from './CostCard';
import { CostParts, type CostPart } from './CostParts';

interface Props {
  taxes: HomeTaxes;
}

export function HomeTaxCard({ taxes }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const parts: CostPart[] = [
    { label: `${t('costs.taxEstimate.deedTax')} ${taxes.deedTaxRatePct}%`, amount: taxes.deedTax },
    { label: t('costs.taxEstimate.vat'), amount: taxes.vat + taxes.vatSurcharge },
    { label: t('costs.taxEstimate.incomeTax'), amount: taxes.incomeTax },
  ];
  return (
    <CostCard title={t('costs.taxEstimate.total')} total={formatters.formatMoney(taxes.total)}>
      <CostParts parts={parts} />
    </CostCard>
  );
}
