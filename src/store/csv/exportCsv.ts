import { formatISO } from 'date-fns/formatISO';

import type { Mode } from '../../../common/records/enums';
import { createCsvTemplate, formatListingsAsCsv } from '../../domain/csv/formatCsv';
import type { Language } from '../../types/language';
import { selectRanking } from '../ranking/selectors';
import type { AppThunk } from '../types';
import { yieldToInterface } from './mapInSlices';

const CSV_MIME_TYPE = 'text/csv';

/** Opens the share sheet with the mode's listings, best first. */
export function exportCsv(mode: Mode, language: Language): AppThunk {
  return async (_dispatch, getState, { adapters, getTime }) => {
    await yieldToInterface();
    await adapters.sharing.shareTextFile({
      name: `zhuxing-${mode}-${formatISO(getTime(), { representation: 'date' })}.csv`,
      mimeType: CSV_MIME_TYPE,
      content: formatListingsAsCsv(selectRanking(getState(), mode), mode, language),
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
