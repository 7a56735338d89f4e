import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';

import { FIELD_GROUPS } from '../../../common/records/fieldRules';
import { attachFieldTimes, getFieldTimes } from '../../../common/records/merge';
import type {
  LifecycleFields,
  RecordType,
  Timestamp,
  UntypedFields,
} from '../../../common/records/types';
import {
  describeFieldIssue,
  validateFields,
  validateNewRecord,
  type FieldIssue,
} from '../../../common/records/validateFields';
import { AppError } from '../AppError';
import { readConfirmedFields } from './confirmedFields';
import type { RecordEdit, StoredRecord, WorkspaceRecords } from './types';

function assertNoIssues({ type, id }: RecordEdit, issues: FieldIssue[]): void {
  if (issues.length > 0) {
    throw new AppError(
      'invalidRecord',
      `${type} ${id}: ${issues.map(describeFieldIssue).join('; ')}`,
    );
  }
}

export function getFieldGroup(type: RecordType, field: string): readonly string[] {
  return FIELD_GROUPS[type]?.find(group => group.includes(field)) ?? [field];
}

/** An edit must beat the value that it replaces, even if that came from a device with a fast clock. */
export function getEditTime(now: Timestamp, previousTimes: (Timestamp | undefined)[]): Timestamp {
  const minimumTimes = previousTimes.map(time => (time === undefined ? 0 : Date.parse(time) + 1));
  return new Date(Math.max(Date.parse(now), ...minimumTimes)).toISOString();
}

function createRecord(edit: RecordEdit, now: Timestamp): StoredRecord {
  // lodash's omitBy parses each key as a path, which would take a tenth of a large import's time.
  const fields: LifecycleFields & Record<string, unknown> = { createdAt: now };
  const editedFields: UntypedFields = edit.fields;
  for (const name of Object.keys(editedFields)) {
    if (editedFields[name] != null) fields[name] = editedFields[name];
  }
  assertNoIssues(edit, validateNewRecord(edit.type, fields));
  return {
    type: edit.type,
    id: edit.id,
    fields,
    updatedAt: now,
    pendingFields: Object.keys(fields),
  };
}

function updateRecord(record: StoredRecord, edit: RecordEdit, now: Timestamp): StoredRecord {
  if (record.fields.purgedAt != null) {
    throw new AppError('recordPurged', `${edit.type} ${edit.id} was purged and cannot be edited`);
  }
  const currentFields: UntypedFields = { ...record.fields };
  const editedFields: UntypedFields = omitBy<unknown>(
    { ...edit.fields },
    value => value === undefined,
  );
  const changedNames = Object.keys(editedFields).filter(
    name => !isEqual(editedFields[name], currentFields[name] ?? null),
  );
  if (changedNames.length === 0) return record;

  const previousTimes = getFieldTimes({ ...record, fields: currentFields });
  const fieldTimes = { ...previousTimes };
  const changedFields: Record<string, unknown> = {};
  for (const group of changedNames.map(name => getFieldGroup(edit.type, name))) {
    const editTime = getEditTime(
      now,
      group.map(name => previousTimes[name]),
    );
    for (const name of group) {
      changedFields[name] =
        name in editedFields ? editedFields[name] : (currentFields[name] ?? null);
      fieldTimes[name] = editTime;
    }
  }
  assertNoIssues(edit, validateFields(edit.type, changedFields));
  const newPendingFields = difference(Object.keys(changedFields), record.pendingFields);
  return {
    ...record,
    ...attachFieldTimes(currentFields, fieldTimes),
    fields: { ...record.fields, ...changedFields },
    pendingFields: [...record.pendingFields, ...newPendingFields],
    confirmedFields: {
      ...record.confirmedFields,
      ...readConfirmedFields(record, newPendingFields),
    },
    hasPendingRestore:
      'deletedAt' in changedFields ? changedFields.deletedAt === null : record.hasPendingRestore,
    refusal: undefined,
  };
}

/** Collects the records that edits create or change, one edit at a time. It leaves `records` alone. */
export class EditBatch {
  private readonly changedRecords = new Map<string, StoredRecord>();

  constructor(
    private readonly records: WorkspaceRecords,
    private readonly now: Timestamp,
  ) {}

  /** Throws an AppError if `edit` is invalid. */
  applyEdit(edit: RecordEdit): void {
    const key = `${edit.type}/${edit.id}`;
    const current = this.changedRecords.get(key) ?? this.records[edit.type].get(edit.id);
    const next = current ? updateRecord(current, edit, this.now) : createRecord(edit, this.now);
    if (next !== current) this.changedRecords.set(key, next);
  }

  getChangedRecords(): StoredRecord[] {
    return [...this.changedRecords.values()];
  }
}

/** Returns the records that `edits` create or change. Throws an AppError if any edit is invalid. */
export function applyEdits(
  records: WorkspaceRecords,
  edits: readonly RecordEdit[],
  now: Timestamp,
): StoredRecord[] {
  const batch = new EditBatch(records, now);
  edits.forEach(edit => batch.applyEdit(edit));
  return batch.getChangedRecords();
}
