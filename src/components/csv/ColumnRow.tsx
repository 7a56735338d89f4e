import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getExampleCells } from '../../domain/csv/import/sampleColumn';
import type { ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { describeColumn, getCsvFieldLabel } from '../../i18n/describeCsv';
import { joinParts } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  table: CsvTable;
  settings: ImportSettings;
  columnIndex: number;
  onPress: () => void;
}

export function ColumnRow({ table, settings, columnIndex, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const accent = useAccent();
  const { fieldKey } = settings.columns[columnIndex];
  const header = describeColumn(table.headers, columnIndex, t);
  const fieldLabel = fieldKey
    ? getCsvFieldLabel(settings.mode, fieldKey, language)
    : t('csv.preview.ignored');
  const examples = joinParts(getExampleCells(table, columnIndex));

  return (
    <Touchable label={`${header}, ${fieldLabel}`} onPress={onPress} style={styles.row}>
      <View style={styles.column}>
        <AppText variant="strong" numberOfLines={1}>
          {header}
        </AppText>
        {examples !== '' && (
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {examples}
          </AppText>
        )}
      </View>
      <AppText
        variant="label"
        color={fieldKey ? accent.color : colors.placeholderText}
        numberOfLines={2}
        style={styles.field}
      >
        {fieldLabel}
      </AppText>
      <ChevronRight size={16} color={colors.placeholderText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 8,
  },
  column: { flex: 1 },
  field: { maxWidth: '42%', textAlign: 'right' },
});
