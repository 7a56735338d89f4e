import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { PageSheet } from '../ui/PageSheet';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';

interface Props<Entry> {
  title: string;
  footnote?: string;
  /** Tints the line numbers. */
  color?: string;
  entries: readonly Entry[];
  describeEntry: (entry: Entry) => string;
}

const INLINE_COUNT = 5;

/** The first entries of a report, with a sheet for all of them: a file can have thousands. */
export function LineReportPanel<Entry extends { line: number }>({
  title,
  footnote,
  color,
  entries,
  describeEntry,
}: Props<Entry>): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [showsAll, setShowsAll] = useState(false);
  if (entries.length === 0) return null;

  const renderEntry = (entry: Entry) => (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.line}>
        <Tag label={t('csv.problems.line', { line: entry.line })} color={color} />
      </View>
      <AppText variant="caption" style={styles.reason}>
        {describeEntry(entry)}
      </AppText>
    </View>
  );

  return (
    <>
      <Panel title={title} footnote={footnote}>
        {entries.slice(0, INLINE_COUNT).map((entry, index) => (
          <View key={index}>{renderEntry(entry)}</View>
        ))}
        {entries.length > INLINE_COUNT && (
          <Row
            label={t('csv.problems.showAll', { total: entries.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Panel>
      {showsAll && (
        <PageSheet
          title={title}
          backdrop="top"
          isScrollable={false}
          onClose={() => setShowsAll(false)}
        >
          <FlashList
            data={entries}
            renderItem={({ item }) => renderEntry(item)}
            contentContainerStyle={{
              paddingHorizontal: spacing.page - spacing.card,
              paddingBottom: insets.bottom + spacing.section,
            }}
          />
        </PageSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 8,
  },
  line: { minWidth: 68, alignItems: 'flex-start' },
  reason: { flex: 1 },
});
