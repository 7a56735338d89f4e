import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { getExportedMode } from '../../domain/csv/import/ownExport';
import { suggestSettings } from '../../domain/csv/import/suggestSettings';
import type { ImportedRow } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { importListings, undoImport, type ImportReceipt } from '../../store/csv/importThunks';
import type { ImportPreview } from '../../store/csv/previewImport';
import { selectSettings } from '../../store/settings/settingsSlice';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { StatusView } from '../ui/StatusView';
import { showToast } from '../ui/ToastHost';
import type { FileProps } from './fileProps';
import { ImportPreviewPage } from './ImportPreviewPage';
import { ImportReportPage } from './ImportReportPage';

interface Props {
  table: CsvTable;
  initialMode: Mode;
  fileProps: FileProps;
  onViewList: (mode: Mode) => void;
}

interface ImportRun {
  preview: ImportPreview;
  /** The rows that the user chose to import. */
  rows: ImportedRow[];
  /** Null while the rows are being saved. */
  receipt: ImportReceipt | null;
}

/** Takes a table from its preview through saving to the report. Undo returns to the preview. */
export function ImportFlow({ table, initialMode, fileProps, onViewList }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const userCityCode = useAppSelector(state => selectSettings(state).cityCode);
  const [settings, setSettings] = useState(() =>
    suggestSettings(table, getExportedMode(table) ?? initialMode, userCityCode),
  );
  const [run, setRun] = useState<ImportRun | null>(null);
  const [progress, setProgress] = useState(0);
  // Leaving would hide the report, and with it Undo.
  usePreventRemove(isRunning, () => {});

  const saveRows = (preview: ImportPreview, rows: ImportedRow[], previousReceipt?: ImportReceipt) =>
    runAction(async () => {
      setProgress((previousReceipt?.savedCount ?? 0) / rows.length);
      setRun({ preview, rows, receipt: null });
      const receipt = await dispatch(
        importListings(rows, { previousReceipt, onProgress: setProgress }),
      );
      setRun({ preview, rows, receipt });
    });

  const undoSavedRows = (receipt: ImportReceipt) =>
    runAction(async () => {
      await dispatch(undoImport(receipt));
      showToast({ tone: 'success', message: t('csv.report.undone') });
      setRun(null);
    });

  if (!run) {
    return (
      <ImportPreviewPage
        table={table}
        settings={settings}
        fileProps={fileProps}
        onChangeSettings={setSettings}
        onChangeMode={mode => setSettings(suggestSettings(table, mode, userCityCode))}
        onImport={saveRows}
      />
    );
  }

  const { preview, rows, receipt } = run;
  if (!receipt) {
    const counts = { savedCount: Math.round(progress * rows.length), totalCount: rows.length };
    return (
      <Screen mode={settings.mode} title={t('csv.importTitle')} backdrop="top">
        <StatusView
          isLoading
          title={t('csv.saving.title')}
          message={t('csv.saving.progress', counts)}
        >
          <View style={styles.progress}>
            <ProgressBar label={t('csv.saving.title')} fraction={progress} />
          </View>
        </StatusView>
      </Screen>
    );
  }
  return (
    <ImportReportPage
      mode={settings.mode}
      preview={preview}
      receipt={receipt}
      totalCount={rows.length}
      isUndoing={isRunning}
      onUndo={() => undoSavedRows(receipt)}
      onRetry={() => saveRows(preview, rows, receipt)}
      onViewList={() => onViewList(settings.mode)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch' },
});
