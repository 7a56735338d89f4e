import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ImportReceipt } from '../../store/csv/importThunks';
import type { ImportPreview } from '../../store/csv/previewImport';
import { MissingLocationsNotice } from '../commute/MissingLocationsNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StatusView } from '../ui/StatusView';
import { ImportCounts } from './ImportCounts';
import { RowReports } from './RowReports';

interface Props {
  mode: Mode;
  preview: ImportPreview;
  receipt: ImportReceipt;
  /** How many listings the user chose to import. */
  totalCount: number;
  isUndoing: boolean;
  onUndo: () => void;
  onRetry: () => void;
  onViewList: () => void;
}

export function ImportReportPage({
  mode,
  preview,
  receipt,
  totalCount,
  isUndoing,
  onUndo,
  onRetry,
  onViewList,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { savedCount, error } = receipt;
  const isComplete = savedCount === totalCount;
  const figures = [
    { label: t('csv.report.added'), count: savedCount },
    {
      label: t('csv.report.skipped'),
      count: preview.skipped.length + preview.rows.length - totalCount,
    },
    { label: t('csv.preview.duplicates'), count: preview.duplicates.length },
  ];

  const footer = (
    <>
      {savedCount > 0 && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('common.undo')}
          isLoading={isUndoing}
          onPress={onUndo}
          style={styles.button}
        />
      )}
      <Button
        label={t(isComplete ? 'csv.report.view' : 'common.retry')}
        isDisabled={isUndoing}
        onPress={isComplete ? onViewList : onRetry}
        style={styles.button}
      />
    </>
  );

  return (
    <Screen mode={mode} title={t('csv.report.title')} backdrop="top" footer={footer}>
      <View>
        {isComplete ? (
          <StatusView
            icon={CircleCheck}
            title={t('csv.report.done', { count: savedCount })}
            message={t('csv.report.doneMessage')}
          />
        ) : (
          <StatusView
            icon={TriangleAlert}
            title={t('csv.report.stopped')}
            message={t('csv.report.stoppedMessage', { savedCount, totalCount })}
          />
        )}
      </View>
      {!isComplete && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      <ImportCounts figures={figures} />
      {isComplete && mode !== 'car' && <MissingLocationsNotice />}
      <RowReports mode={mode} preview={preview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
