import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { ImportedRow } from '../../domain/csv/import/types';
import { getListingPrice, getListingTitle } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { describeListing } from '../../i18n/describeListing';
import { formatPrice } from '../../i18n/formatters';
import { ListingThumbnail } from '../listings/ListingThumbnail';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface Props {
  rows: readonly ImportedRow[];
}

const SAMPLE_COUNT = 3;

/** The row is not saved yet, so it has no ids and no creation time. */
function toListing(row: ImportedRow): Listing {
  const id = `line-${row.line}`;
  if (row.type === 'car') {
    return { type: 'car', id, mode: 'car', fields: { createdAt: '', ...row.fields } };
  }
  const fields = { createdAt: '', communityId: '', ...row.fields };
  return {
    type: 'home',
    id,
    mode: fields.mode,
    fields,
    community: row.community,
    commuteMinutes: {},
  };
}

/** The first rows as the list will show them, which makes a wrong unit or column obvious. */
export function SampleRows({ rows }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Panel title={t('csv.preview.sample')}>
      {rows
        .slice(0, SAMPLE_COUNT)
        .map(toListing)
        .map(listing => (
          <View key={listing.id} accessible style={styles.row}>
            <ListingThumbnail
              listing={listing}
              style={listing.type === 'car' ? styles.carThumbnail : styles.homeThumbnail}
            />
            <View style={styles.labels}>
              <AppText variant="strong" numberOfLines={1}>
                {getListingTitle(listing)}
              </AppText>
              <AppText variant="small" color={colors.secondaryText} numberOfLines={1}>
                {describeListing(listing, t, formatters)}
              </AppText>
            </View>
            <Amount quantity={formatPrice(formatters, listing.mode, getListingPrice(listing))} />
          </View>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  homeThumbnail: { width: 42, height: 46, borderRadius: 10 },
  carThumbnail: { width: 54, height: 42, borderRadius: 10 },
  labels: { flex: 1, gap: 2 },
});
