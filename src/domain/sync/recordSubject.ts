import { getCarTitle } from '../listings/derivedValues';
import type { StoredRecord, WorkspaceRecords } from '../records/types';
import { isActive } from '../records/workspaceRecords';

/** A record that has a name and an editor. */
export type SubjectRecord =
  | StoredRecord<'home'>
  | StoredRecord<'car'>
  | StoredRecord<'community'>
  | StoredRecord<'destination'>;

/** The active record by which the user knows `record`: the record itself, or a photo's listing. */
export function findSubjectRecord(
  records: WorkspaceRecords,
  record: StoredRecord,
): SubjectRecord | undefined {
  const id = records.photo.get(record.id)?.fields.listingId ?? record.id;
  const subject =
    records.home.get(id) ??
    records.car.get(id) ??
    records.community.get(id) ??
    records.destination.get(id);
  return subject && isActive(subject) ? subject : undefined;
}

export function findRecordName(
  records: WorkspaceRecords,
  record: SubjectRecord,
): string | undefined {
  if (record.type === 'car') return getCarTitle(record.fields);
  if (record.type === 'home') return records.community.get(record.fields.communityId)?.fields.name;
  return record.fields.name;
}
