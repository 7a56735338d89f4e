import chunk from 'lodash/chunk';
import { v4 as createUuid } from 'uuid';

import { LIMITS } from '../../../common/limits';
import { AppError } from '../../domain/AppError';
import { CommunityIndex } from '../../domain/communities/matching';
import {
  createImportEdits,
  createUndoEdits,
  getListingIds,
  type ImportEdit,
} from '../../domain/csv/import/importEdits';
import type { ImportedListing } from '../../domain/csv/import/types';
import type { WorkspaceRecords } from '../../domain/records/types';
import { getActiveRecords } from '../../domain/records/workspaceRecords';
import { STORAGE_BATCH_SIZE } from '../../services/storage/RecordStorage';
import { purgeListings } from '../listings/purgeThunks';
import { getTimestamp, loadRecords, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { yieldToInterface, type SliceOptions } from './mapInSlices';

/** With their communities, this many listings still fit one atomic storage batch. */
const LISTINGS_PER_SAVE = Math.floor(STORAGE_BATCH_SIZE / 2);

/** What an import has saved. Listings are saved in order, so the rest start at `savedCount`. */
export interface ImportReceipt {
  workspaceId: string;
  edits: readonly ImportEdit[];
  savedCount: number;
  /** What stopped the import, if it is incomplete. */
  error?: unknown;
}

interface ImportOptions extends Pick<SliceOptions, 'onProgress'> {
  /** The receipt of an incomplete import of the same listings, which then continues. */
  previousReceipt?: ImportReceipt;
}

/** Each save checks the limit too, but by then a part of the file would have been imported. */
function checkListingLimit(records: WorkspaceRecords, addedCount: number): void {
  const totalCount =
    getActiveRecords(records.home).length + getActiveRecords(records.car).length + addedCount;
  if (totalCount > LIMITS.listingsPerWorkspace) {
    throw new AppError(
      'listingLimit',
      `Listing count must be at most ${LIMITS.listingsPerWorkspace}, received ${totalCount}`,
    );
  }
}

/** Adds `listings` to the workspace that is active now. A failure is returned in the receipt. */
export function importListings(
  listings: readonly ImportedListing[],
  { previousReceipt, onProgress }: ImportOptions = {},
): AppThunk<Promise<ImportReceipt>> {
  return async (dispatch, getState) => {
    const workspaceId = previousReceipt?.workspaceId ?? getState().workspaces.activeWorkspaceId;
    const edits = [...(previousReceipt?.edits ?? [])];
    let savedCount = previousReceipt?.savedCount ?? 0;
    try {
      const initialRecords = await dispatch(loadRecords(workspaceId));
      checkListingLimit(initialRecords, listings.length - savedCount);
      const index = new CommunityIndex(getActiveRecords(initialRecords.community));
      for (const batch of chunk(listings.slice(savedCount), LISTINGS_PER_SAVE)) {
        await yieldToInterface();
        let batchEdits: ImportEdit[] = [];
        await dispatch(
          saveRecords(
            records => (batchEdits = createImportEdits(batch, records, index, createUuid)),
            { workspaceId },
          ),
        );
        edits.push(...batchEdits);
        savedCount += batch.length;
        onProgress?.(savedCount / listings.length);
      }
      return { workspaceId, edits, savedCount };
    } catch (error) {
      return { workspaceId, edits, savedCount, error };
    }
  };
}

/** Removes what an import added. Its listings do not go to Recently Deleted: the file still has them. */
export function undoImport({ workspaceId, edits }: ImportReceipt): AppThunk {
  return async dispatch => {
    const deletedAt = dispatch(getTimestamp());
    await dispatch(
      saveRecords(records => createUndoEdits(edits, records, deletedAt), { workspaceId }),
    );
    await dispatch(purgeListings(getListingIds(edits)));
  };
}
