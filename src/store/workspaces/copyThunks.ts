import { v4 as createUuid } from 'uuid';

import type { WorkspaceRecords } from '../../domain/records/types';
import { buildCopyEdits } from '../../domain/workspaces/copyListings';
import { saveWithCopiedPhotos } from '../photos/photoThunks';
import { selectRecords } from '../records/recordSelectors';
import type { AppThunk } from '../types';

/**
 * Copies listings of the active workspace, with their communities and photos. Resolves to the
 * number of photos left out because they have not been downloaded yet.
 */
export function copyListingsToWorkspace(
  listingIds: readonly string[],
  workspaceId: string,
): AppThunk<Promise<number>> {
  return (dispatch, getState) => {
    const source = selectRecords(getState());
    const copyIdsBySourceId = new Map(listingIds.map(id => [id, createUuid()]));
    const getEdits = (target: WorkspaceRecords) =>
      buildCopyEdits({ source, target, copyIdsBySourceId, createId: createUuid });
    return dispatch(saveWithCopiedPhotos(getEdits, copyIdsBySourceId, workspaceId));
  };
}
