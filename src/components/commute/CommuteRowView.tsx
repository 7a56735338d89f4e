import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { getRowMinutes, type CommuteRow } from '../../domain/commute/commuteRows';
import { useFormatters } from '../../hooks/useFormatters';
import { joinQuantity } from '../../i18n/formatters';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  row: CommuteRow;
  color: string;
  isPaused: boolean;
  onPress: () => void;
  onRetry: () => void;
}

export function CommuteRowView({ row, color, isPaused, onPress, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatKilometres, formatMinutes } = useFormatters();
  const minutes = getRowMinutes(row);
  const isManual = row.manualMinutes !== null;
  const isComputing = row.status === 'pending' && !isPaused && !isManual;
  const failureText =
    row.status === 'failed' && !isManual ? t(`commute.failures.${row.reason}`) : null;

  const getStatusText = () => {
    if (isManual) return t('commute.row.manual');
    if (row.status === 'ok') {
      return `${t(`options.travelMode.${row.travelMode}`)} ${joinQuantity(formatKilometres(row.route.distanceKm))}`;
    }
    return t(`commute.row.${isComputing ? 'computing' : row.status}`);
  };
  const statusText = getStatusText();
  const label = [
    row.name,
    statusText,
    minutes !== null && joinQuantity(formatMinutes(minutes)),
    failureText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        accessibilityHint={t('commute.row.hint')}
        onPress={onPress}
        style={[styles.content, !!failureText && styles.contentBeforeRetry]}
      >
        <View style={[styles.dot, { backgroundColor: color }]} />
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={2}>
            {row.name}
          </AppText>
          {failureText && (
            <AppText variant="caption" color={colors.secondaryText}>
              {failureText}
            </AppText>
          )}
        </View>
        {isComputing && <ActivityIndicator size="small" color={color} />}
        <AppText
          variant="caption"
          color={failureText ? colors.danger : colors.secondaryText}
          style={styles.status}
        >
          {statusText}
        </AppText>
        {minutes !== null && <Amount quantity={formatMinutes(minutes)} variant="heading" />}
      </Touchable>
      {failureText && (
        <IconButton
          label={t('commute.row.retry', { name: row.name })}
          icon={RotateCw}
          isPlain
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.card,
    paddingVertical: 8,
  },
  contentBeforeRetry: { paddingRight: 0 },
  dot: { width: 9, height: 9, borderRadius: radii.full },
  labels: { flex: 1 },
  status: { maxWidth: '42%', textAlign: 'right' },
});
