import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { colors } from '../../constants/theme';
import type { RowReport } from '../../domain/csv/import/types';
import { useFormatters } from '../../hooks/useFormatters';
import { describeDuplicate, describeRowProblem } from '../../i18n/describeCsv';
import type { ImportPreview } from '../../store/csv/previewImport';
import { LineReportPanel } from './LineReportPanel';

interface Props {
  mode: Mode;
  preview: ImportPreview;
}

/** The skipped rows, the values left blank and the likely duplicates, each by line. */
export function RowReports({ mode, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const describeReport = ({ problem }: RowReport) => describeRowProblem(problem, mode, language, t);
  return (
    <>
      <LineReportPanel
        title={t('csv.problems.skipped')}
        color={colors.danger}
        entries={preview.skipped}
        describeEntry={describeReport}
      />
      <LineReportPanel
        title={t('csv.problems.warnings')}
        footnote={t('csv.problems.warningsFootnote')}
        color={colors.warning}
        entries={preview.warnings}
        describeEntry={describeReport}
      />
      <LineReportPanel
        title={t('csv.problems.duplicates')}
        entries={preview.duplicates}
        describeEntry={duplicate => describeDuplicate(duplicate, t)}
      />
    </>
  );
}
