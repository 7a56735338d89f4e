import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getListingTitle } from '../../domain/listings/derivedValues';
import type { RankedListing } from '../../domain/scoring/ranking';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { formatScore } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { ScoreRing } from '../ui/ScoreRing';
import { formatListingSummary } from './formatListingSummary';

interface Props extends RankedListing {
  rank: number;
  /** Positive if the listing has moved up. */
  rankChange: number;
}

export function TopListingRow({ listing, score, rank, rankChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent();
  const title = getListingTitle(listing);
  const hasMovedUp = rankChange > 0;
  const changeColor = hasMovedUp ? accent.color : colors.secondaryText;
  const count = Math.abs(rankChange);
  const description = [
    `${rank}. ${title}`,
    t('common.scoreValue', { score: formatScore(score) }),
    count > 0 && t(hasMovedUp ? 'scoring.weights.movedUp' : 'scoring.weights.movedDown', { count }),
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={description.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <AppText variant="strong" color={colors.secondaryText} isNumeric>
        {rank}
      </AppText>
      <View style={styles.labels}>
        <AppText variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="small" color={colors.secondaryText} numberOfLines={1}>
          {formatListingSummary(listing, formatters)}
        </AppText>
      </View>
      {count > 0 && (
        <View style={styles.change}>
          <View style={!hasMovedUp && styles.inverted}>
            <Triangle size={10} color={changeColor} fill={changeColor} />
          </View>
          <AppText variant="small" color={changeColor} isNumeric>
            {count}
          </AppText>
        </View>
      )}
      <ScoreRing score={score} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  inverted: { transform: [{ rotate: '180deg' }] },
});
