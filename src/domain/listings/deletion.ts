import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS } from '../../../common/limits';
import type { Timestamp } from '../../../common/records/types';
import type { RecordEdit, StoredRecord, WorkspaceRecords } from '../records/types';

export type ListingRecord = StoredRecord<'home'> | StoredRecord<'car'>;

/** Days until a deleted listing is purged, rounded up. Zero or less means that it is due. */
export function getDaysUntilPurge(deletedAt: Timestamp, now: Timestamp): number {
  const elapsedDays = Math.max(0, Date.parse(now) - Date.parse(deletedAt)) / millisecondsInDay;
  return Math.ceil(LIMITS.deletedRetentionDays - elapsedDays);
}

/** The homes and cars with these ids, without tombstones. */
export function findListingRecords(
  records: WorkspaceRecords,
  listingIds: readonly string[],
): ListingRecord[] {
  return listingIds
    .map(id => records.home.get(id) ?? records.car.get(id))
    .filter(
      (record): record is ListingRecord => record !== undefined && record.fields.purgedAt == null,
    );
}

export function isRestorable({ fields }: StoredRecord): boolean {
  return fields.deletedAt != null && fields.purgedAt == null;
}

/** Deleted communities come first, so that no restored home is left without one. */
export function createRestoreEdits(
  records: WorkspaceRecords,
  listingIds: readonly string[],
): RecordEdit[] {
  const listings = findListingRecords(records, listingIds);
  const communities = listings.flatMap(listing =>
    listing.type === 'home' ? (records.community.get(listing.fields.communityId) ?? []) : [],
  );
  return [...communities, ...listings].map(({ type, id }) => ({
    type,
    id,
    fields: { deletedAt: null },
  }));
}
