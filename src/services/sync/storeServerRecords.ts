import { v4 as createUuid } from 'uuid';

import { RECORD_TYPES } from '../../../common/records/types';
import { isPurged, PURGEABLE_TYPES } from '../../../common/sync/tombstones';
import type { SyncRecord } from '../../../common/sync/types';
import { buildNewPhotoEdit, groupPhotosByListing } from '../../domain/photos/listingPhotos';
import { applyEdits } from '../../domain/records/applyEdits';
import type { Refusal, StoredRecord, WorkspaceRecords } from '../../domain/records/types';
import { mergeServerRecord } from '../../domain/sync/mergeServerRecord';
import { markRefused } from '../../domain/sync/refusals';
import { copyStoredPhotos } from '../photos/photoStorage';
import { removeRecordDrafts } from '../storage/drafts';
import { removeRecordFiles } from '../storage/removeRecordFiles';
import type { SyncContext } from './types';

/** Saves records whose restore came too late under new ids, with copies of their photos. */
async function recreateRecords(
  { photoFiles, getTimestamp }: SyncContext,
  records: WorkspaceRecords,
  restoredRecords: readonly StoredRecord[],
): Promise<StoredRecord[]> {
  if (restoredRecords.length === 0) return [];
  const photosByListing = groupPhotosByListing(records.photo);
  const newRecords: StoredRecord[] = [];
  for (const { type, id: oldId, fields, updatedAt, fieldUpdatedAt } of restoredRecords) {
    const id = createUuid();
    const photos = await copyStoredPhotos(photoFiles, photosByListing.get(oldId) ?? []);
    const photoEdits = photos.map((photo, position) => buildNewPhotoEdit(photo, id, position));
    newRecords.push(
      { type, id, fields, updatedAt, fieldUpdatedAt, pendingFields: Object.keys(fields) },
      ...applyEdits(records, photoEdits, getTimestamp()),
    );
  }
  return newRecords;
}

/** Merges what a push or a pull returned into the phone's records. */
export async function storeServerRecords(
  context: SyncContext,
  serverRecords: readonly SyncRecord[],
  refusals: ReadonlyMap<StoredRecord, Refusal> = new Map(),
): Promise<void> {
  const purgedRecords: StoredRecord[] = [];
  await context.updateRecords(async records => {
    const mergedRecords: StoredRecord[] = [];
    // A later release of the server may have record types that this one cannot store.
    for (const remote of serverRecords.filter(({ type }) => RECORD_TYPES.includes(type))) {
      const local: StoredRecord | undefined = records[remote.type].get(remote.id);
      mergedRecords.push(mergeServerRecord(local, remote));
      if (local && isPurged(remote)) purgedRecords.push(local);
    }
    const restoredRecords = purgedRecords.filter(
      record => record.hasPendingRestore && PURGEABLE_TYPES.includes(record.type),
    );
    // The copies are written before the tombstones, so that a crash in between loses nothing.
    const newRecords = await recreateRecords(context, records, restoredRecords);
    return { stored: [...newRecords, ...mergedRecords, ...markRefused(records, refusals)] };
  });
  await removeRecordFiles(context.photoFiles, purgedRecords);
  await removeRecordDrafts(context, context.workspaceId, purgedRecords);
}
