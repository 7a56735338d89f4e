import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarValues } from '../../../common/records/types';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinQuantity } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { CostCard } from './CostCard';
import { CostParts, getExtraCostParts, type CostPart } from './CostParts';
import { useCarCosts } from '../../hooks/costs/useCarCosts';

interface Props {
  car: Partial<CarValues>;
}

export function CarPriceSummary({ car }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const costs = useCarCosts(car);
  const title = t('costs.items.onRoadPrice');
  if (!costs) {
    return (
      <CostCard title={title} total={null}>
        <AppText variant="caption" color={colors.secondaryText}>
          {t('costs.enterPrice')}
        </AppText>
      </CostCard>
    );
  }

  const { amount, relief, basis } = costs.purchaseTax;
  const taxNote =
    basis === 'full'
      ? undefined
      : t(`costs.purchaseTaxNotes.${basis}`, { relief: joinQuantity(formatMoney(relief)) });
  const parts: CostPart[] = [
    { label: t(car.isUsed ? 'fields.askingPrice' : 'fields.carPrice'), amount: costs.price },
    { label: t('costs.items.purchaseTax'), note: taxNote, amount },
    { label: t('costs.items.insuranceAndPlateFee'), amount: costs.insuranceAndPlateFee },
    ...getExtraCostParts(car, 'once'),
  ];
  return (
    <CostCard title={title} total={formatMoney(costs.onRoadPrice)}>
      <CostParts parts={parts} />
    </CostCard>
  );
}
