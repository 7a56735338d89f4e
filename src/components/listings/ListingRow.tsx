import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getOverBudgetAmount } from '../../domain/costs/listingCosts';
import { getListingPrice, getListingTitle } from '../../domain/listings/derivedValues';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { describeCar, describeListing } from '../../i18n/describeListing';
import { formatPrice, formatScore, joinParts } from '../../i18n/formatters';
import {
  selectCalculationContext,
  selectScoreBreakdown,
} from '../../store/ranking/rankingSelectors';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { ListingThumbnail } from './ListingThumbnail';
import { ListingTouchable, type ListingItemProps } from './ListingTouchable';

interface Props extends ListingItemProps {
  /** True below a header that names the series. A car then leads with its trim. */
  isSeriesKnown?: boolean;
}

/** A listing in the compact list style. It has no border of its own, so it also fits a `Panel`. */
export const ListingRow = memo(function ListingRowView({
  isSeriesKnown = false,
  ...props
}: Props): ReactElement {
  const { listing, isSelected } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent(listing.mode);
  const { score, coveredCount, weightedCount } = useAppSelector(state =>
    selectScoreBreakdown(state, listing),
  );
  const isOverBudget =
    getOverBudgetAmount(listing, useAppSelector(selectCalculationContext)) !== null;

  const car = listing.type === 'car' ? listing.fields : null;
  const title = (isSeriesKnown && car?.trim) || getListingTitle(listing);
  const description = car
    ? joinParts([
        describeCar(isSeriesKnown ? { ...car, trim: null } : car, t, formatters),
        car.dealer,
      ])
    : describeListing(listing, t, formatters);

  return (
    <ListingTouchable {...props} score={score} style={styles.row}>
      {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      <ListingThumbnail
        listing={listing}
        style={car ? styles.carThumbnail : styles.homeThumbnail}
      />
      <View style={styles.titles}>
        <View style={styles.inline}>
          <AppText variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {listing.fields.status === 'shortlisted' && (
            <Heart size={12} color={accent.color} fill={accent.color} />
          )}
        </View>
        <AppText variant="small" color={colors.secondaryText} numberOfLines={1}>
          {isOverBudget && (
            <AppText
              variant="small"
              color={colors.warning}
            >{`${t('list.overBudgetShort')} · `}</AppText>
          )}
          {description}
        </AppText>
      </View>
      <View style={styles.figures}>
        <Amount quantity={formatPrice(formatters, listing.mode, getListingPrice(listing))} />
        <View style={styles.inline}>
          {coveredCount < weightedCount && (
            <AppText variant="small" color={colors.placeholderText}>
              {t('list.coverageShort', { coveredCount, weightedCount })}
            </AppText>
          )}
          <AppText variant="label" color={accent.color} isNumeric>
            {formatScore(score)}
          </AppText>
        </View>
      </View>
    </ListingTouchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  homeThumbnail: { width: 42, height: 46, borderRadius: 10 },
  carThumbnail: { width: 54, height: 42, borderRadius: 10 },
  titles: { flex: 1, gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
  figures: { alignItems: 'flex-end', gap: 1 },
});
