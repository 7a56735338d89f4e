import isEqual from 'lodash/isEqual';

import { getFieldTime, mergeFields } from '../../../common/records/merge';
import { isPurged } from '../../../common/sync/tombstones';
import type { SyncRecord } from '../../../common/sync/types';
import { readConfirmedFields } from '../records/confirmedFields';
import type { StoredRecord } from '../records/types';
import { buildChange } from './queue';

function acceptServerRecord(local: StoredRecord | undefined, remote: SyncRecord): StoredRecord {
  const { type, id, updatedAt, fieldUpdatedAt } = remote;
  // Scores and cards are cached by the identity of `fields`, so a confirmed push re-renders nothing.
  const fields = local && isEqual(local.fields, remote.fields) ? local.fields : remote.fields;
  return { type, id, fields, updatedAt, fieldUpdatedAt, pendingFields: [] } as StoredRecord;
}

/**
 * Combines the server's version of a record, pulled or returned by a push, with the phone's.
 * A field stays pending only while it is newer than the server's, which is the case if it was
 * edited during the push, and not the case if only the push's response was lost.
 */
export function mergeServerRecord(
  local: StoredRecord | undefined,
  remote: SyncRecord,
): StoredRecord {
  if (!local || isPurged(remote)) return acceptServerRecord(local, remote);
  if (isPurged(local)) return local;

  const pendingFields = local.pendingFields.filter(
    name => (getFieldTime(local, name) ?? '') > (getFieldTime(remote, name) ?? ''),
  );
  if (pendingFields.length === 0) return acceptServerRecord(local, remote);

  const { fields, updatedAt, fieldUpdatedAt } = mergeFields(
    remote,
    buildChange({ ...local, pendingFields }),
  );
  return {
    ...local,
    fields: fields as StoredRecord['fields'],
    updatedAt,
    fieldUpdatedAt,
    pendingFields,
    confirmedFields: readConfirmedFields(remote, pendingFields),
    hasPendingRestore: local.hasPendingRestore && pendingFields.includes('deletedAt'),
  };
}
