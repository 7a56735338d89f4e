import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { RATES_CHECKED_DATE } from '../../domain/costs/rates';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';

export function EstimateNote(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <AppText variant="caption" color={colors.placeholderText} style={styles.note}>
      {t('costs.estimateNote', { date: formatters.formatDate(RATES_CHECKED_DATE) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
});
