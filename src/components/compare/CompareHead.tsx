import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Listing } from '../../domain/listings/types';
import { ListingThumbnail } from '../listings/ListingThumbnail';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import type { ComparedColumn } from './comparedColumns';
import type { TableLayout } from './tableLayout';

interface Props {
  columns: readonly ComparedColumn[];
  layout: TableLayout;
  /** The body's horizontal scroll position, which the head follows. */
  scrollX: Animated.Value;
  /** Shown above the labels. */
  corner?: ReactNode;
  onPressListing?: (listing: Listing) => void;
}

export function CompareHead({
  columns,
  layout,
  scrollX,
  corner,
  onPressListing,
}: Props): ReactElement {
  const translateX = Animated.multiply(scrollX, -1);
  return (
    <View style={styles.backdrop}>
      <View style={styles.head}>
        <View style={[styles.corner, { width: layout.labelWidth }]}>{corner}</View>
        <View style={styles.viewport}>
          <Animated.View
            style={[
              styles.columns,
              { width: layout.columnWidth * columns.length, transform: [{ translateX }] },
            ]}
          >
            {columns.map(({ listing, title, subtitle, name }) => (
              <Touchable
                key={listing.id}
                label={name}
                onPress={() => onPressListing?.(listing)}
                style={styles.column}
              >
                <ListingThumbnail listing={listing} style={styles.thumbnail} />
                <AppText variant="label" isCentered numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle !== null && (
                  <AppText
                    variant="small"
                    color={colors.secondaryText}
                    isCentered
                    numberOfLines={2}
                  >
                    {subtitle}
                  </AppText>
                )}
              </Touchable>
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the rows that scroll behind the rounded corners.
  backdrop: { backgroundColor: colors.background },
  head: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  corner: { borderRightWidth: 1, borderRightColor: colors.border },
  viewport: { flex: 1, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 9 },
  thumbnail: { width: 66, height: 58, marginBottom: 6, overflow: 'hidden', borderRadius: 12 },
});
