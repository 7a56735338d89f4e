import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { CompareSection } from '../../domain/compare/compareRows';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import type { ComparedColumn } from './comparedColumns';
import { CompareTableRow } from './CompareTableRow';
import type { TableLayout } from './tableLayout';

interface Props {
  sections: readonly CompareSection[];
  columns: readonly ComparedColumn[];
  layout: TableLayout;
  /** Receives the horizontal scroll position. */
  scrollX: Animated.Value;
}

export function CompareBody({ sections, columns, layout, scrollX }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  // The native driver moves the labels and the head in the same frame as the scroll.
  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
  });

  return (
    <View style={styles.body}>
      {sections.length === 0 && (
        <AppText color={colors.secondaryText} isCentered style={styles.empty}>
          {t('compare.noDifferences')}
        </AppText>
      )}
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={1}
        onScroll={handleScroll}
      >
        <View style={[styles.content, { width: layout.contentWidth }]}>
          {sections.map(({ key, rows }) => (
            <Fragment key={key}>
              {key !== 'overview' && (
                <View style={styles.sectionTitle}>
                  <Animated.View
                    style={[styles.sectionLabel, { transform: [{ translateX: scrollX }] }]}
                  >
                    <AppText role="heading" variant="overline" color={accent.color}>
                      {t(`compare.sections.${key}`)}
                    </AppText>
                  </Animated.View>
                </View>
              )}
              {rows.map(row => (
                <CompareTableRow
                  key={`${row.kind}/${row.key}`}
                  row={row}
                  columns={columns}
                  layout={layout}
                  scrollX={scrollX}
                />
              ))}
            </Fragment>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The head's border replaces that of the first row.
  content: { marginTop: -1 },
  sectionTitle: { backgroundColor: colors.raisedSurface },
  sectionLabel: { alignSelf: 'flex-start', paddingHorizontal: 10, paddingVertical: 7 },
  empty: { padding: 24 },
});
