import { PURGEABLE_TYPES } from '../../../common/sync/tombstones';
import {
  findListingRecords,
  getDaysUntilPurge,
  isRestorable,
} from '../../domain/listings/deletion';
import { purgeRecord } from '../../domain/records/purgeRecord';
import type { StoredRecord, WorkspaceRecords } from '../../domain/records/types';
import { findChildRecords } from '../../domain/records/workspaceRecords';
import { requireWritableWorkspace } from '../../domain/workspaces/registry';
import { removeRecordDrafts } from '../../services/storage/drafts';
import { removeRecordFiles } from '../../services/storage/removeRecordFiles';
import { resetCursor } from '../../services/sync/checkpoint';
import { selectRecords } from '../records/recordSelectors';
import { getTimestamp, updateRecords } from '../records/recordThunks';
import { selectIsSyncEnabled } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import { selectActiveWorkspace, selectActiveWorkspaceId } from '../workspaces/workspacesSlice';

/** Erases records with their photos, commutes and drafts. A tombstone makes sync erase them everywhere. */
function eraseRecords(
  workspaceId: string,
  findTargets: (records: WorkspaceRecords) => StoredRecord[],
  { leavesTombstones }: { leavesTombstones: boolean },
): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    let erasedRecords: StoredRecord[] = [];
    await dispatch(
      updateRecords(workspaceId, records => {
        const targets = findTargets(records);
        const children = findChildRecords(records, targets);
        erasedRecords = [...children, ...targets];
        if (!leavesTombstones) return { removed: erasedRecords };
        const purgedAt = dispatch(getTimestamp());
        return { stored: targets.map(target => purgeRecord(target, purgedAt)), removed: children };
      }),
    );
    await removeRecordFiles(adapters.photoFiles, erasedRecords);
    await removeRecordDrafts(adapters, workspaceId, erasedRecords);
  };
}

/** "Delete now", by default in the active workspace. A listing that has been restored meanwhile is left alone. */
export function purgeListings(listingIds: readonly string[], workspaceId?: string): AppThunk {
  return async (dispatch, getState) => {
    const id = workspaceId ?? selectActiveWorkspaceId(getState());
    const workspace = requireWritableWorkspace(getState().workspaces, id);
    const findTargets = (records: WorkspaceRecords) =>
      findListingRecords(records, listingIds).filter(isRestorable);
    await dispatch(
      eraseRecords(id, findTargets, { leavesTombstones: workspace.accountId !== null }),
    );
  };
}

/** Purges what was deleted 30 days ago from the active workspace, unless sync brings the server's purge. */
export function purgeExpiredRecords(): AppThunk {
  return async (dispatch, getState, { adapters, syncQueue }) => {
    const workspace = selectActiveWorkspace(getState());
    if (!workspace || selectIsSyncEnabled(getState())) return;
    const isOnServer = workspace.accountId !== null;
    const now = dispatch(getTimestamp());
    const isExpired = ({ fields, pendingFields }: StoredRecord) =>
      fields.deletedAt != null &&
      fields.purgedAt == null &&
      getDaysUntilPurge(fields.deletedAt, now) <= 0 &&
      // A deletion that the server has not heard of must still reach it.
      !(isOnServer && pendingFields.length > 0);
    const findTargets = (records: WorkspaceRecords) =>
      PURGEABLE_TYPES.flatMap(type => [...records[type].values()]).filter(isExpired);
    if (findTargets(selectRecords(getState())).length === 0) return;

    await syncQueue.interrupt(async () => {
      // A member may have restored a record. It then returns, with its photos, when sync resumes.
      if (isOnServer) await resetCursor(adapters.storage, workspace.id);
      await dispatch(eraseRecords(workspace.id, findTargets, { leavesTombstones: false }));
    });
  };
}
