import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getListingPrice, getListingTitle } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { describeListing } from '../../i18n/describeListing';
import { formatPrice, formatScore, joinQuantity } from '../../i18n/formatters';
import { Touchable } from '../ui/Touchable';

export interface ListingItemProps {
  listing: Listing;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onPress: (listing: Listing) => void;
  onLongPress?: (listing: Listing) => void;
}

interface Props extends ListingItemProps {
  score: number | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The press handling, label and selected or rejected look that cards and rows share. */
export function ListingTouchable({
  listing,
  score,
  isSelected,
  onPress,
  onLongPress,
  style,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent(listing.mode);
  const { status } = listing.fields;
  const labelParts = [
    getListingTitle(listing),
    describeListing(listing, t, formatters),
    joinQuantity(formatPrice(formatters, listing.mode, getListingPrice(listing))),
    t('common.scoreValue', { score: formatScore(score) }),
    status && t(`options.status.${status}`),
  ];
  return (
    <Touchable
      testID="listing"
      label={labelParts.filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(listing)}
      onLongPress={onLongPress && (() => onLongPress(listing))}
      style={[
        style,
        status === 'rejected' && styles.rejected,
        isSelected && { backgroundColor: accent.fill },
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rejected: { opacity: 0.6 },
});
