import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { omitDuplicates } from '../../domain/csv/import/duplicates';
import { findMissingFields } from '../../domain/csv/import/requiredFields';
import type { ImportedRow, ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { useFormatters } from '../../hooks/useFormatters';
import { useImportPreview } from '../../hooks/csv/useImportPreview';
import { getCsvFieldLabel } from '../../i18n/describeCsv';
import { joinParts } from '../../i18n/formatters';
import type { ImportPreview } from '../../store/csv/previewImport';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ColumnsPanel } from './ColumnsPanel';
import type { FileProps } from './fileProps';
import { FileSummary } from './FileSummary';
import { ImportSettingsPanel } from './ImportSettingsPanel';
import { RowReports } from './RowReports';
import { SampleRows } from './SampleRows';
import { UnitsPanel } from './UnitsPanel';

interface Props {
  table: CsvTable;
  settings: ImportSettings;
  fileProps: FileProps;
  onChangeSettings: (settings: ImportSettings) => void;
  onChangeMode: (mode: Mode) => void;
  onImport: (preview: ImportPreview, rows: ImportedRow[]) => void;
}

export function ImportPreviewPage({
  table,
  settings,
  fileProps,
  onChangeSettings,
  onChangeMode,
  onImport,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { preview, isCurrent, progress } = useImportPreview(table, settings);
  const [skipsDuplicates, setSkipsDuplicates] = useState(false);

  const { mode, columns } = settings;
  const missingFields = findMissingFields(
    mode,
    columns.map(column => column.fieldKey),
  );
  const duplicateCount = preview?.duplicates.length ?? 0;
  const rows = useMemo(
    () => (preview ? omitDuplicates(preview.rows, skipsDuplicates ? preview.duplicates : []) : []),
    [preview, skipsDuplicates],
  );
  const settingsProps = { table, settings, onChange: onChangeSettings };

  return (
    <Screen
      mode={mode}
      title={t('csv.preview.title')}
      backdrop="form"
      actions={
        <IconButton
          icon={FolderOpen}
          label={t('csv.chooseAnother')}
          onPress={fileProps.onChooseFile}
        />
      }
      footer={
        <Button
          label={
            rows.length > 0 ? t('csv.preview.submit', { count: rows.length }) : t('csv.import')
          }
          isLoading={!isCurrent}
          isDisabled={rows.length === 0}
          onPress={() => preview && onImport(preview, rows)}
          style={styles.submit}
        />
      }
    >
      <FileSummary
        fileName={fileProps.fileName}
        table={table}
        counts={preview && { addedCount: rows.length, duplicateCount }}
        progress={isCurrent ? null : progress}
      />
      {missingFields.length > 0 ? (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t('csv.preview.missingTitle', {
            fields: joinParts(missingFields.map(key => getCsvFieldLabel(mode, key, language))),
          })}
          message={t('csv.preview.missingMessage')}
        />
      ) : (
        preview?.rows.length === 0 && (
          <Notice tone="danger" icon={TriangleAlert} message={t('csv.preview.noValidRows')} />
        )
      )}
      {duplicateCount > 0 && (
        <Panel>
          <Row
            role="checkbox"
            label={t('csv.preview.skipDuplicates')}
            description={t('csv.preview.skipDuplicatesHint', { count: duplicateCount })}
            isChecked={skipsDuplicates}
            trailing={<CheckMark isChecked={skipsDuplicates} />}
            onPress={() => setSkipsDuplicates(!skipsDuplicates)}
          />
        </Panel>
      )}
      {rows.length > 0 && <SampleRows rows={rows} />}
      <UnitsPanel {...settingsProps} />
      <ImportSettingsPanel {...settingsProps} fileProps={fileProps} onChangeMode={onChangeMode} />
      <ColumnsPanel {...settingsProps} showsIgnoredInitially={missingFields.length > 0} />
      {preview && missingFields.length === 0 && <RowReports mode={mode} preview={preview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
