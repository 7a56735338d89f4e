import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getListingPrice, getListingTitle } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPrice, joinParts, joinQuantity } from '../../i18n/formatters';
import { ListingThumbnail } from '../listings/ListingThumbnail';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface Props {
  listing: Listing;
  daysLeft: number;
  onRestore: () => void;
  onPurge: () => void;
}

const WARNING_DAYS_LEFT = 3;

export function DeletedListingRow({ listing, daysLeft, onRestore, onPurge }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const title = getListingTitle(listing);
  const price = joinQuantity(formatPrice(formatters, listing.mode, getListingPrice(listing)));
  return (
    <View style={styles.row}>
      <ListingThumbnail listing={listing} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="small" color={colors.secondaryText} numberOfLines={1}>
          {joinParts([t(`modes.${listing.mode}`), price])}
        </AppText>
        <AppText
          variant="small"
          color={daysLeft <= WARNING_DAYS_LEFT ? colors.warning : colors.placeholderText}
        >
          {t('settings.deleted.daysLeft', { count: daysLeft })}
        </AppText>
      </View>
      <IconButton
        label={t('settings.deleted.purgeNamed', { title })}
        icon={Trash}
        onPress={onPurge}
        isPlain
      />
      <IconButton
        label={t('settings.deleted.restoreNamed', { title })}
        icon={Undo2}
        onPress={onRestore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  thumbnail: { width: 52, height: 54, borderRadius: 10 },
  texts: { flex: 1, gap: 1, marginLeft: spacing.gap },
});
