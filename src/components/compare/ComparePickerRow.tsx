import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getListingTitle } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { formatScore } from '../../i18n/formatters';
import { selectScoreBreakdown } from '../../store/ranking/rankingSelectors';
import { ListingThumbnail } from '../listings/ListingThumbnail';
import { formatListingSummary } from '../scoring/formatListingSummary';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { Touchable } from '../ui/Touchable';

interface Props {
  listing: Listing;
  isChecked: boolean;
  onPress: () => void;
}

export function ComparePickerRow({ listing, isChecked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent();
  const score = useAppSelector(state => selectScoreBreakdown(state, listing).score);
  const title = getListingTitle(listing);
  const summary = formatListingSummary(listing, formatters);
  const label = [title, summary, t('common.scoreValue', { score: formatScore(score) })].join(', ');

  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <ListingThumbnail listing={listing} style={styles.thumbnail} />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <AppText variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {listing.fields.status === 'shortlisted' && (
            <Heart size={13} color={accent.color} fill={accent.color} />
          )}
        </View>
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {summary}
        </AppText>
      </View>
      <AppText variant="label" color={accent.color} isNumeric>
        {formatScore(score)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
  },
  thumbnail: { width: 48, height: 48, overflow: 'hidden', borderRadius: 10 },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
});
