import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import type { SharedListingValues } from '../../../common/records/types';
import { useFormatters } from '../../hooks/useFormatters';
import { CostCard } from './CostCard';
import { CostParts, getExtraCostParts, type CostPart } from './CostParts';

interface Props {
  mode: Mode;
  fields: SharedListingValues;
  /** The rent or the loan payment. */
  basePart: CostPart;
  monthlyCost: number;
}

/** Shown only for a listing that has monthly fees: otherwise it would repeat `basePart`. */
export function MonthlyCostCard({
  mode,
  fields,
  basePart,
  monthlyCost,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const fees = getExtraCostParts(fields, 'monthly');
  if (fees.length === 0) return null;
  return (
    <CostCard
      title={t(`costs.figures.${mode}.monthlyCost`)}
      total={formatters.formatMoney(monthlyCost)}
    >
      <CostParts parts={basePart.amount > 0 ? [basePart, ...fees] : fees} />
    </CostCard>
  );
}
