import mapValues from 'lodash/mapValues';

import type { Timestamp, UntypedFields } from '../../../common/records/types';
import type { RecordEdit, WorkspaceRecords } from './types';

/** The edits that reverse `edits`, given the records before them. A created record is deleted. */
export function buildUndoEdits(
  records: WorkspaceRecords,
  edits: readonly RecordEdit[],
  now: Timestamp,
): RecordEdit[] {
  return edits.map(({ type, id, fields }) => {
    const previous = records[type].get(id)?.fields as UntypedFields | undefined;
    const previousFields = previous
      ? mapValues(fields, (_value, name) => previous[name] ?? null)
      : { deletedAt: now };
    return { type, id, fields: previousFields } as RecordEdit;
  });
}
