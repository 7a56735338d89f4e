import { applyEdits } from '../../records/applyEdits';
import { applyRecordUpdate, EMPTY_RECORDS } from '../../records/workspaceRecords';

export const NOW = '2026-06-01T00:00:00.000Z';

export function saveEdits(edits, records = EMPTY_RECORDS) {
  return applyRecordUpdate(records, { stored: applyEdits(records, edits, NOW) });
}
