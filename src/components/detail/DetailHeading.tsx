import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getListingTitle } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { describeFloor, describeListing } from '../../i18n/describeListing';
import { joinParts } from '../../i18n/formatters';
import { selectListingRank, selectScoreBreakdown } from '../../store/ranking/rankingSelectors';
import { ListingPriceLine } from '../listings/ListingPriceLine';
import { ListingTags } from '../listings/ListingTags';
import { AppText } from '../ui/AppText';
import { ScoreRing } from '../ui/ScoreRing';

interface Props {
  listing: Listing;
}

export function DetailHeading({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent();
  const { score } = useAppSelector(state => selectScoreBreakdown(state, listing));
  const { rank, count } = useAppSelector(state => selectListingRank(state, listing));
  const home = listing.type === 'home' ? listing : null;
  const overline = joinParts([
    home?.community.district,
    rank !== null && t(`detail.rank.${listing.mode}`, { rank, count }),
  ]);

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.texts}>
          {overline !== '' && (
            <AppText variant="overline" color={accent.color}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant="title">
            {getListingTitle(listing)}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {joinParts([
              describeListing(listing, t, formatters),
              home && describeFloor(home.fields, t),
            ])}
          </AppText>
          <ListingPriceLine listing={listing} isLarge />
        </View>
        <ScoreRing score={score} isLarge />
      </View>
      <ListingTags listing={listing} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tightGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1, gap: 2 },
});
