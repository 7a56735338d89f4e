import pick from 'lodash/pick';

import { attachFieldTimes, getFieldTimes } from '../../../common/records/merge';
import type { Timestamp } from '../../../common/records/types';
import {
  findListingRecords,
  getDaysUntilPurge,
  isRestorable,
} from '../../domain/listings/deletion';
import type { RecordUpdate, StoredRecord, WorkspaceRecords } from '../../domain/records/types';
import { removePhotoFiles } from '../../services/photos/photoStorage';
import { getTimestamp, updateRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectActiveWorkspace, type LocalWorkspace } from '../workspaces/workspacesSlice';

function createTombstone(record: StoredRecord, purgedAt: Timestamp): StoredRecord {
  const fields = { ...pick(record.fields, ['createdAt', 'deletedAt']), purgedAt };
  const fieldTimes = { ...getFieldTimes({ ...record, fields }), purgedAt };
  return {
    ...record,
    ...attachFieldTimes(fields, fieldTimes),
    pendingFields: ['purgedAt'],
  } as StoredRecord;
}

/** Erases records with their photos. A workspace on the server keeps tombstones, which sync sends. */
function purgeRecords(
  workspace: LocalWorkspace,
  findTargets: (records: WorkspaceRecords) => StoredRecord[],
): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    let photos: StoredRecord<'photo'>[] = [];
    const computeUpdate = (records: WorkspaceRecords): RecordUpdate => {
      const targets = findTargets(records);
      const targetIds = new Set(targets.map(({ id }) => id));
      photos = [...records.photo.values()].filter(photo => targetIds.has(photo.fields.listingId));
      if (workspace.accountId === null) return { removed: [...photos, ...targets] };
      const purgedAt = dispatch(getTimestamp());
      return { stored: targets.map(target => createTombstone(target, purgedAt)), removed: photos };
    };
    await dispatch(updateRecords(workspace.id, computeUpdate));
    await removePhotoFiles(
      adapters.photoFiles,
      photos.map(({ id, fields }) => ({ id, mimeType: fields.mimeType })),
    );
  };
}

/** "Delete now". A listing that has been restored meanwhile is left alone. */
export function purgeListings(listingIds: readonly string[]): AppThunk {
  return async (dispatch, getState) => {
    const workspace = selectActiveWorkspace(getState());
    if (!workspace) return;
    await dispatch(
      purgeRecords(workspace, records =>
        findListingRecords(records, listingIds).filter(isRestorable),
      ),
    );
  };
}

/** Purges what was deleted 30 days ago, in a workspace that no server purges. */
export function purgeExpiredRecords(): AppThunk {
  return async (dispatch, getState) => {
    const workspace = selectActiveWorkspace(getState());
    if (workspace?.accountId !== null) return;
    const now = dispatch(getTimestamp());
    const isExpired = ({ fields }: StoredRecord) =>
      fields.deletedAt != null && getDaysUntilPurge(fields.deletedAt, now) <= 0;
    await dispatch(
      purgeRecords(workspace, records =>
        [...records.home.values(), ...records.car.values(), ...records.photo.values()].filter(
          isExpired,
        ),
      ),
    );
  };
}
