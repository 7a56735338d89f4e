import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import TramFront from 'lucide-react-native/icons/tram-front';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { getOverBudgetAmount } from '../../domain/costs/listingCosts';
import { getPriceDrop, getShortestCommute } from '../../domain/listings/derivedValues';
import type { CarListing, HomeListing, Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNumber, joinQuantity } from '../../i18n/formatters';
import { selectCalculationContext } from '../../store/ranking/rankingSelectors';
import { Tag } from '../ui/Tag';

interface Props<Item extends Listing = Listing> {
  listing: Item;
}

function HomeTags({ listing }: Props<HomeListing>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const commuteMinutes = getShortestCommute(listing);
  const priceDrop = getPriceDrop(listing.fields);
  const { metroStation, metroDistanceM } = listing.community;
  const metroLabel = [metroStation, metroDistanceM != null && `${formatNumber(metroDistanceM)}m`]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      {commuteMinutes !== null && (
        <Tag icon={Clock} label={joinQuantity(formatters.formatMinutes(commuteMinutes))} />
      )}
      {metroLabel !== '' && <Tag icon={TramFront} label={metroLabel} />}
      {priceDrop !== null && (
        <Tag
          icon={TrendingDown}
          color={colors.success}
          label={t('list.priceDrop', {
            amount: joinQuantity(formatters.formatLargeMoney(priceDrop)),
          })}
        />
      )}
    </>
  );
}

function CarTags({ listing }: Props<CarListing>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isUsed, dealer, discount } = listing.fields;
  return (
    <>
      {isUsed && <Tag label={t('fields.isUsed')} />}
      {!!dealer && <Tag label={dealer} />}
      {!!discount && !isUsed && (
        <Tag
          color={colors.success}
          label={t('list.discount', {
            amount: joinQuantity(formatters.formatLargeMoney(discount, 2)),
          })}
        />
      )}
    </>
  );
}

export function ListingTags({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent(listing.mode);
  const overBudgetAmount = getOverBudgetAmount(listing, useAppSelector(selectCalculationContext));
  const { status } = listing.fields;
  return (
    <View style={styles.tags}>
      {listing.type === 'home' ? <HomeTags listing={listing} /> : <CarTags listing={listing} />}
      {overBudgetAmount !== null && (
        <Tag
          color={colors.warning}
          label={t('list.overBudget', {
            amount: joinQuantity(formatters.formatLargeMoney(overBudgetAmount)),
          })}
        />
      )}
      {status === 'shortlisted' ? (
        <Tag icon={Heart} color={accent.color} label={t('options.status.shortlisted')} />
      ) : (
        status && <Tag label={t(`options.status.${status}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
