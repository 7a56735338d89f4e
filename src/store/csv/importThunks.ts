import { v4 as createUuid } from 'uuid';

import { CommunityIndex } from '../../domain/communities/matching';
import {
  createImportEdits,
  createUndoEdits,
  getListingIds,
  type ImportEdit,
} from '../../domain/csv/import/importEdits';
import type { ImportedListing } from '../../domain/csv/import/types';
import { findListingRecords } from '../../domain/listings/deletion';
import { checkListingLimit } from '../../domain/records/checkLimits';
import type { WorkspaceRecords } from '../../domain/records/types';
import { getActiveRecords } from '../../domain/records/workspaceRecords';

import { purgeListings } from '../listings/purgeThunks';
import { selectWorkspaceRecords } from '../records/recordSelectors';
import { loadRecords, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';
import { yieldToInterface, type SliceOptions } from '../../services/mapInSlices';

/** Fewer would re-rank the list more often; more would block the interface for longer. */
const LISTINGS_PER_SAVE = 1_000;

/** What an import has saved. Listings are saved in order, so the rest start at `savedCount`. */
export interface ImportReceipt {
  workspaceId: string;
  /** After a failure, this includes edits that were not saved. */
  edits: readonly ImportEdit[];
  savedCount: number;
  /** What stopped the import, if it is incomplete. */
  error?: unknown;
}

interface ImportOptions extends Pick<SliceOptions, 'onProgress'> {
  /** The receipt of an incomplete import of the same listings, which then continues. */
  previousReceipt?: ImportReceipt;
}

/** Adds `listings` to the workspace that is active now. A failure is returned in the receipt. */
export function importListings(
  listings: readonly ImportedListing[],
  { previousReceipt, onProgress }: ImportOptions = {},
): AppThunk<Promise<ImportReceipt>> {
  return async (dispatch, getState) => {
    const workspaceId = previousReceipt?.workspaceId ?? selectActiveWorkspaceId(getState());
    const edits = [...(previousReceipt?.edits ?? [])];
    const startIndex = previousReceipt?.savedCount ?? 0;
    const createEdits = (
      batch: ImportedListing[],
      records: WorkspaceRecords,
      index: CommunityIndex,
    ) => {
      const batchEdits = createImportEdits(batch, records, index, createUuid);
      edits.push(...batchEdits);
      return batchEdits;
    };

    try {
      const initialRecords = await dispatch(loadRecords(workspaceId));
      // Each save checks the limit too, but by then a part of the file would have been imported.
      checkListingLimit(initialRecords, listings.length - startIndex);
      const index = new CommunityIndex(getActiveRecords(initialRecords.community));
      for (let offset = startIndex; offset < listings.length; offset += LISTINGS_PER_SAVE) {
        await yieldToInterface();
        const batch = listings.slice(offset, offset + LISTINGS_PER_SAVE);
        const reportProgress = (fraction: number) =>
          onProgress?.((offset + fraction * batch.length) / listings.length);
        await dispatch(
          saveRecords(records => createEdits(batch, records, index), {
            workspaceId,
            onProgress: reportProgress,
          }),
        );
      }
      return { workspaceId, edits, savedCount: listings.length };
    } catch (error) {
      const records = selectWorkspaceRecords(getState(), workspaceId);
      return {
        workspaceId,
        edits,
        savedCount: findListingRecords(records, getListingIds(edits)).length,
        error,
      };
    }
  };
}

/** Removes what an import added. Its listings do not go to Recently Deleted: the file still has them. */
export function undoImport({ workspaceId, edits }: ImportReceipt): AppThunk {
  return async dispatch => {
    await yieldToInterface();
    await dispatch(
      saveRecords((records, now) => createUndoEdits(edits, records, now), { workspaceId }),
    );
    await dispatch(purgeListings(getListingIds(edits), workspaceId));
  };
}
