import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { getListingPrice } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { describeSecondaryPrice } from '../../i18n/describeListing';
import { formatPrice } from '../../i18n/formatters';
import { selectCalculationContext } from '../../store/ranking/rankingSelectors';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';

interface Props {
  listing: Listing;
  isLarge?: boolean;
}

export function ListingPriceLine({ listing, isLarge = false }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const context = useAppSelector(selectCalculationContext);
  // An amount in yuan has twice the digits of one in 万.
  const cardVariant = formatters.language === 'zh' ? 'figure' : 'heading';
  return (
    <View style={styles.line}>
      <Amount
        quantity={formatPrice(formatters, listing.mode, getListingPrice(listing))}
        variant={isLarge ? 'title' : cardVariant}
      />
      <AppText variant="small" color={colors.secondaryText}>
        {describeSecondaryPrice(listing, context, t, formatters)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
