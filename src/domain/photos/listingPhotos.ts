import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Timestamp } from '../../../common/records/types';
import type { RecordEdit, StoredRecord, WorkspaceRecords } from '../records/types';
import { getActiveRecords, isActive } from '../records/workspaceRecords';
import type { Photo, PhotoChanges } from './types';

type PhotoRecords = WorkspaceRecords['photo'];

// A record's Photo keeps its identity, so a card does not re-render when another listing's photos change.
const photosByRecord = new WeakMap<StoredRecord<'photo'>, Photo>();

function toPhoto(record: StoredRecord<'photo'>): Photo {
  const { mimeType, width, height } = record.fields;
  const photo = photosByRecord.get(record) ?? { id: record.id, mimeType, width, height };
  photosByRecord.set(record, photo);
  return photo;
}

/** Each listing's photos in order, the cover first. */
export function groupPhotosByListing(records: PhotoRecords): ReadonlyMap<string, readonly Photo[]> {
  const orderedRecords = sortBy(getActiveRecords(records), ['fields.position', 'id']);
  const groups = Object.entries(groupBy(orderedRecords, record => record.fields.listingId));
  return new Map(groups.map(([listingId, group]) => [listingId, group.map(toPhoto)]));
}

export function buildNewPhotoEdit(
  { id, ...values }: Photo,
  listingId: string,
  position: number,
): RecordEdit {
  return { type: 'photo', id, fields: { ...values, listingId, position } };
}

export function getRemovedPhotos({ initialPhotos, photos }: PhotoChanges): Photo[] {
  return differenceBy(initialPhotos, photos, 'id');
}

function isReordered(changes: PhotoChanges): boolean {
  const keptPhotos = differenceBy(changes.initialPhotos, getRemovedPhotos(changes), 'id');
  return keptPhotos.some((photo, index) => changes.photos[index].id !== photo.id);
}

function getNextPosition(records: PhotoRecords, listingId: string): number {
  const positions = getActiveRecords(records)
    .filter(record => record.fields.listingId === listingId)
    .map(record => record.fields.position);
  return Math.max(-1, ...positions) + 1;
}

/**
 * Edits only what the user changed, so a photo that another member added, removed or made the cover
 * while the editor was open stays that way.
 */
export function buildPhotoEdits(
  records: PhotoRecords,
  changes: PhotoChanges,
  now: Timestamp,
): RecordEdit[] {
  const { listingId, initialPhotos, photos } = changes;
  const isStored = ({ id }: Photo) => {
    const record = records.get(id);
    return record !== undefined && isActive(record);
  };
  const newPhotos = differenceBy(photos, initialPhotos, 'id');
  const removals = getRemovedPhotos(changes)
    .filter(isStored)
    .map(({ id }): RecordEdit => ({ type: 'photo', id, fields: { deletedAt: now } }));

  if (!isReordered(changes)) {
    const nextPosition = getNextPosition(records, listingId);
    return [
      ...removals,
      ...newPhotos.map((photo, index) => buildNewPhotoEdit(photo, listingId, nextPosition + index)),
    ];
  }
  const placements = photos.flatMap((photo, position): RecordEdit[] => {
    if (newPhotos.includes(photo)) return [buildNewPhotoEdit(photo, listingId, position)];
    return isStored(photo) ? [{ type: 'photo', id: photo.id, fields: { position } }] : [];
  });
  return [...removals, ...placements];
}
