import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { findField } from '../../domain/csv/fields/modeFields';
import type { UnitKey } from '../../domain/csv/fields/units';
import { getExampleCells } from '../../domain/csv/import/sampleColumn';
import type { ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { describeColumn } from '../../i18n/describeCsv';
import { joinParts } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { Panel } from '../ui/Panel';

interface Props {
  table: CsvTable;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

/** The unit assumed for each column that has numbers without one. */
export function UnitsPanel({ table, settings, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const unitColumns = settings.columns.flatMap(({ fieldKey, unit }, columnIndex) => {
    const units = findField(settings.mode, fieldKey)?.units;
    return unit && units ? [{ columnIndex, unit, choices: [units.stored, units.other] }] : [];
  });
  if (unitColumns.length === 0) return null;

  const changeUnit = (columnIndex: number, unit: UnitKey) =>
    onChange({
      ...settings,
      columns: settings.columns.map((column, index) =>
        index === columnIndex ? { ...column, unit } : column,
      ),
    });

  return (
    <Panel title={t('csv.preview.units')}>
      {unitColumns.map(({ columnIndex, unit, choices }) => (
        <View key={columnIndex} style={styles.row}>
          <View style={styles.labels}>
            <AppText variant="strong" numberOfLines={2}>
              {describeColumn(table.headers, columnIndex, t)}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
              {joinParts(getExampleCells(table, columnIndex))}
            </AppText>
          </View>
          <ChipGroup
            label={describeColumn(table.headers, columnIndex, t)}
            options={choices.map(value => ({ value, label: t(`csv.units.${value}`) }))}
            selection={unit}
            onSelect={choice => changeUnit(columnIndex, choice)}
          />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: spacing.card,
    paddingVertical: 8,
  },
  labels: { flex: 1, minWidth: 80 },
});
