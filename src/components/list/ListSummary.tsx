import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { summarizeListings } from '../../domain/listings/summary';
import type { Listing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNumber, formatPrice } from '../../i18n/formatters';
import { SummaryStrip, type SummaryFigure } from '../ui/SummaryStrip';

interface Props {
  mode: Mode;
  listings: readonly Listing[];
}

export const ListSummary = memo(function ListSummaryView({ mode, listings }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { medianPrice, medianUnitPrice, largestDiscount } = summarizeListings(listings);
  const figures: SummaryFigure[] = [
    {
      label: t(`list.countLabel.${mode}`),
      quantity: { value: formatNumber(listings.length), unit: t(`list.countUnit.${mode}`) },
    },
    {
      label: t(`list.medianPrice.${mode}`),
      quantity: medianPrice === null ? null : formatPrice(formatters, mode, medianPrice),
    },
    mode === 'car'
      ? {
          label: t('list.largestDiscount'),
          quantity:
            largestDiscount === null ? null : formatters.formatLargeMoney(largestDiscount, 2),
        }
      : {
          label: t('list.medianUnitPrice'),
          quantity: medianUnitPrice === null ? null : formatters.formatUnitPrice(medianUnitPrice),
        },
  ];
  return <SummaryStrip figures={figures} />;
});
