import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { getListingTitle } from '../../domain/listings/derivedValues';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { describeListing } from '../../i18n/describeListing';
import { selectScoreBreakdown } from '../../store/ranking/rankingSelectors';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { ScoreRing } from '../ui/ScoreRing';
import { ListingPriceLine } from './ListingPriceLine';
import { ListingTags } from './ListingTags';
import { ListingThumbnail } from './ListingThumbnail';
import { ListingTouchable, type ListingItemProps } from './ListingTouchable';

/** A listing in the standard list style. */
export const ListingCard = memo(function ListingCardView(props: ListingItemProps): ReactElement {
  const { listing, isSelected } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { score, coveredCount, weightedCount } = useAppSelector(state =>
    selectScoreBreakdown(state, listing),
  );

  return (
    <ListingTouchable {...props} score={score} style={styles.card}>
      <ListingThumbnail listing={listing} style={styles.thumbnail} />
      {isSelected !== undefined && (
        <View style={styles.checkMark}>
          <CheckMark isChecked={isSelected} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={1}>
              {getListingTitle(listing)}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
              {describeListing(listing, t, formatters)}
            </AppText>
          </View>
          <ScoreRing score={score} />
        </View>
        <ListingTags listing={listing} />
        <View style={styles.footer}>
          <ListingPriceLine listing={listing} />
          {coveredCount < weightedCount && (
            <AppText variant="small" color={colors.placeholderText}>
              {t('scoring.coverage', { coveredCount, count: weightedCount })}
            </AppText>
          )}
        </View>
      </View>
    </ListingTouchable>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: 124,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: '28%' },
  checkMark: {
    position: 'absolute',
    top: 10,
    left: 10,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 11,
  },
  header: { flexDirection: 'row', gap: 6 },
  titles: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
