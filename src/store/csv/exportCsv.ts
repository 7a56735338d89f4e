import { formatISO } from 'date-fns/formatISO';
import chunk from 'lodash/chunk';

import type { Mode } from '../../../common/records/enums';
import { createCsvFormatter, createCsvTemplate } from '../../domain/csv/formatCsv';
import type { Language } from '../../types/language';
import { selectRanking } from '../ranking/rankingSelectors';
import type { AppThunk } from '../types';
import { mapInSlices } from '../../services/mapInSlices';

const CSV_MIME_TYPE = 'text/csv';
const ROWS_PER_PART = 100;

/** Opens the share sheet with the mode's listings, best first. */
export function exportCsv(mode: Mode, language: Language): AppThunk {
  return async (_dispatch, getState, { adapters, getTime }) => {
    const ranking = selectRanking(getState(), mode);
    const { header, formatRows } = createCsvFormatter(ranking, mode, language);
    const parts = await mapInSlices(chunk(ranking, ROWS_PER_PART), formatRows);
    await adapters.sharing.shareTextFile({
      name: `zhuxing-${mode}-${formatISO(getTime(), { representation: 'date' })}.csv`,
      mimeType: CSV_MIME_TYPE,
      content: header + parts.join(''),
    });
  };
}

export function shareCsvTemplate(mode: Mode, language: Language): AppThunk {
  return (_dispatch, _getState, { adapters }) =>
    adapters.sharing.shareTextFile({
      name: `zhuxing-${mode}-template.csv`,
      mimeType: CSV_MIME_TYPE,
      content: createCsvTemplate(mode, language),
    });
}
