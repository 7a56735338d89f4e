import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import partition from 'lodash/partition';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { assignField } from '../../domain/csv/import/suggestSettings';
import type { ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { ColumnRow } from './ColumnRow';
import { FieldPicker } from './FieldPicker';

interface Props {
  table: CsvTable;
  settings: ImportSettings;
  showsIgnoredInitially: boolean;
  onChange: (settings: ImportSettings) => void;
}

/** The field that each column is read into. Ignored columns are folded away below the others. */
export const ColumnsPanel = memo(function ColumnsPanelView({
  table,
  settings,
  showsIgnoredInitially,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [showsIgnored, setShowsIgnored] = useState(showsIgnoredInitially);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [mappedIndexes, ignoredIndexes] = partition(
    [...settings.columns.keys()],
    index => settings.columns[index].fieldKey !== null,
  );
  const Chevron = showsIgnored ? ChevronUp : ChevronDown;

  const renderColumn = (columnIndex: number) => (
    <ColumnRow
      key={columnIndex}
      table={table}
      settings={settings}
      columnIndex={columnIndex}
      onPress={() => setEditedIndex(columnIndex)}
    />
  );

  return (
    <>
      <Panel
        title={t('csv.preview.columns')}
        footnote={t(
          settings.mode === 'car' ? 'csv.preview.columnsHint' : 'csv.preview.columnsFootnote',
        )}
      >
        {mappedIndexes.map(renderColumn)}
        {ignoredIndexes.length > 0 && (
          <Row
            label={
              showsIgnored
                ? t('csv.preview.hideIgnored')
                : t('csv.preview.ignoredCount', { count: ignoredIndexes.length })
            }
            color={colors.secondaryText}
            trailing={<Chevron size={16} color={colors.placeholderText} />}
            onPress={() => setShowsIgnored(!showsIgnored)}
          />
        )}
        {showsIgnored && ignoredIndexes.map(renderColumn)}
      </Panel>
      {editedIndex !== null && (
        <FieldPicker
          table={table}
          settings={settings}
          columnIndex={editedIndex}
          onSelect={fieldKey => onChange(assignField(table, settings, editedIndex, fieldKey))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
});
