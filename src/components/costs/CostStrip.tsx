import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateBuyCosts } from '../../domain/costs/buyCosts';
import { calculateCarCosts } from '../../domain/costs/carCosts';
import { calculateRentCosts } from '../../domain/costs/rentCosts';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCalculationContext } from '../../store/ranking/rankingSelectors';
import { SummaryStrip, type SummaryFigure } from '../ui/SummaryStrip';

interface Props {
  listing: Listing;
}

export function CostStrip({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatLargeMoney } = useFormatters();
  const context = useAppSelector(selectCalculationContext);
  const upfrontLabel = t(`costs.figures.${listing.mode}.upfrontCash`);

  const getFigures = (): SummaryFigure[] => {
    switch (listing.mode) {
      case 'buy': {
        const costs = calculateBuyCosts(listing.fields, context.preferences);
        return [
          { label: upfrontLabel, quantity: formatLargeMoney(costs.upfrontCash) },
          {
            label: t(
              costs.monthlyDecrease > 0 ? 'costs.items.firstPayment' : 'costs.items.monthlyPayment',
            ),
            quantity: costs.loans.length > 0 ? formatMoney(costs.monthlyPayment) : null,
          },
          {
            label: t(costs.isTaxEstimated ? 'costs.items.estimatedTaxes' : 'costs.items.taxes'),
            quantity: formatLargeMoney(costs.taxes),
          },
        ];
      }
      case 'rent': {
        const costs = calculateRentCosts(listing.fields);
        return [
          { label: upfrontLabel, quantity: formatMoney(costs.upfrontCash) },
          { label: t('costs.figures.rent.monthlyCost'), quantity: formatMoney(costs.monthlyCost) },
          { label: t('costs.figures.rent.totalCost'), quantity: formatMoney(costs.totalCost) },
        ];
      }
      case 'car': {
        const { onRoadPrice, upfrontCash, monthlyPayment } = calculateCarCosts(
          listing.fields,
          context,
        );
        return [
          { label: t('costs.items.onRoadPrice'), quantity: formatMoney(onRoadPrice) },
          { label: upfrontLabel, quantity: formatMoney(upfrontCash) },
          {
            label: t('costs.items.monthlyPayment'),
            quantity: monthlyPayment === null ? null : formatMoney(monthlyPayment),
          },
        ];
      }
    }
  };

  return <SummaryStrip figures={getFigures()} />;
}
