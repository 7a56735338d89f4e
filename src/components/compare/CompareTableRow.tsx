import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { CompareRow } from '../../domain/compare/compareRows';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import type { ComparedColumn } from './comparedColumns';
import { formatCompareRow } from './formatCompareRow';
import type { TableLayout } from './tableLayout';

interface Props {
  row: CompareRow;
  columns: readonly ComparedColumn[];
  layout: TableLayout;
  /** The label moves by the horizontal scroll position, so that it stays in view. */
  scrollX: Animated.Value;
}

const BLANK_CELL = '—';
const MAX_CELL_LINE_COUNT = 6;

export function CompareTableRow({ row, columns, layout, scrollX }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent();
  const { label, cells } = formatCompareRow(row, columns[0].listing.mode, t, formatters);

  return (
    <View style={styles.row}>
      <Animated.View
        aria-hidden
        style={[styles.label, { width: layout.labelWidth, transform: [{ translateX: scrollX }] }]}
      >
        <AppText variant="small" color={colors.secondaryText} numberOfLines={3}>
          {label}
        </AppText>
      </Animated.View>
      {cells.map((text, index) => {
        const isBest = row.bestIndexes.includes(index);
        const isNumeric = typeof row.values[index] === 'number';
        const textColor = text === null ? colors.placeholderText : colors.text;
        const note = row.kind === 'score' ? columns[index].coverage : null;
        const description = [
          label,
          columns[index].name,
          text ?? t('common.noData'),
          note,
          isBest && t('compare.best'),
        ];
        return (
          <View
            key={columns[index].listing.id}
            accessible
            aria-label={description.filter(Boolean).join(', ')}
            style={[
              styles.cell,
              { width: layout.columnWidth },
              isBest && { backgroundColor: accent.fill },
            ]}
          >
            <AppText
              variant={isNumeric ? 'label' : 'caption'}
              color={isBest ? accent.color : textColor}
              isNumeric={isNumeric}
              isCentered
              numberOfLines={MAX_CELL_LINE_COUNT}
              style={!isNumeric && styles.text}
            >
              {text ?? BLANK_CELL}
            </AppText>
            {note !== null && (
              <AppText variant="small" color={colors.secondaryText} isCentered>
                {note}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  label: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: 10,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    paddingVertical: 6,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: 2 },
  cell: { justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 6 },
});
