import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { isUsualInMode, MODE_FIELDS } from '../../domain/csv/fields/modeFields';
import { isOwnExport } from '../../domain/csv/import/ownExport';
import { getExampleCells } from '../../domain/csv/import/sampleColumn';
import type { ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { searchItems } from '../../domain/search/searchItems';
import { useFormatters } from '../../hooks/useFormatters';
import { describeColumn } from '../../i18n/describeCsv';
import { joinParts } from '../../i18n/formatters';
import { OptionRow } from '../pickers/OptionRow';
import { SearchPicker } from '../pickers/SearchPicker';
import { AppText } from '../ui/AppText';

interface Props {
  table: CsvTable;
  settings: ImportSettings;
  columnIndex: number;
  /** Called before `onClose`. Null ignores the column. */
  onSelect: (fieldKey: string | null) => void;
  onClose: () => void;
}

interface FieldOption {
  key: string | null;
  label: string;
  example?: string;
}

export function FieldPicker({
  table,
  settings,
  columnIndex,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [query, setQuery] = useState('');
  const { mode, columns } = settings;

  const options: FieldOption[] = [
    { key: null, label: t('csv.preview.ignored') },
    ...MODE_FIELDS[mode]
      .filter(field => isUsualInMode(field, mode) && (!field.isOwnExportOnly || isOwnExport(table)))
      .map(({ key, label, example }) => ({ key, label: label[language], example })),
  ];

  const renderOption = ({ key, label, example }: FieldOption) => {
    const ownerIndex = key === null ? -1 : columns.findIndex(column => column.fieldKey === key);
    const isTaken = ownerIndex !== -1 && ownerIndex !== columnIndex;
    return (
      <OptionRow
        label={label}
        description={example}
        value={
          isTaken
            ? t('csv.preview.takenBy', { header: describeColumn(table.headers, ownerIndex, t) })
            : undefined
        }
        isSelected={key === columns[columnIndex].fieldKey}
        onPress={() => {
          onSelect(key);
          onClose();
        }}
      />
    );
  };

  return (
    <SearchPicker
      title={describeColumn(table.headers, columnIndex, t)}
      searchLabel={t('csv.preview.searchFields')}
      query={query}
      onChangeQuery={setQuery}
      header={
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
          {joinParts(getExampleCells(table, columnIndex))}
        </AppText>
      }
      items={searchItems(options, query, ({ label }) => [label])}
      getKey={({ key }) => key ?? ''}
      renderItem={renderOption}
      onClose={onClose}
    />
  );
}
