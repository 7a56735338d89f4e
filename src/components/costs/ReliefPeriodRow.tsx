import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseTaxRelief } from '../../../common/records/types';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { joinQuantity } from '../../i18n/formatters';
import { Row } from '../ui/Row';

interface Props {
  period: PurchaseTaxRelief;
  isCurrent: boolean;
  onPress: () => void;
}

export function ReliefPeriodRow({ period, isCurrent, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const accent = useAccent();
  const relief = { percentage: period.reliefPct, cap: joinQuantity(formatMoney(period.reliefCap)) };
  return (
    <Row
      label={t(
        period.reliefPct === 100 ? 'costs.taxTable.fullRelief' : 'costs.taxTable.partialRelief',
        relief,
      )}
      description={`${formatDate(period.startDate)} – ${formatDate(period.endDate)}`}
      value={isCurrent ? t('costs.taxTable.current') : undefined}
      color={isCurrent ? accent.color : undefined}
      onPress={onPress}
    />
  );
}
