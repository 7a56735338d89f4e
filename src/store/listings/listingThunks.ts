import type { ListingStatus } from '../../../common/records/enums';
import { createRestoreEdits, findListingRecords } from '../../domain/listings/deletion';
import type { Listing } from '../../domain/listings/types';
import { saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';

export function saveListingStatus({ type, id }: Listing, status: ListingStatus | null): AppThunk {
  return saveRecords([{ type, id, fields: { status } }]);
}

export function deleteListings(listingIds: readonly string[]): AppThunk {
  return saveRecords((records, now) =>
    findListingRecords(records, listingIds).map(({ type, id }) => ({
      type,
      id,
      fields: { deletedAt: now },
    })),
  );
}

export function restoreListings(listingIds: readonly string[], workspaceId?: string): AppThunk {
  return saveRecords(records => createRestoreEdits(records, listingIds), { workspaceId });
}
