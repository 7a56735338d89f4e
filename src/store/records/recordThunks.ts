import chunk from 'lodash/chunk';

import type { Timestamp } from '../../../common/records/types';
import { EditBatch } from '../../domain/records/applyEdits';
import { checkLimits } from '../../domain/records/checkLimits';
import type {
  EditBuilder,
  RecordEdit,
  RecordKey,
  RecordUpdate,
  StoredRecord,
  WorkspaceRecords,
} from '../../domain/records/types';
import { requireWritableWorkspace } from '../../domain/workspaces/registry';
import { STORAGE_BATCH_SIZE } from '../../services/storage/RecordStorage';
import { mapInSlices } from '../../services/mapInSlices';
import type { AppThunk } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';
import { selectWorkspaceRecords } from './recordSelectors';
import { recordsLoaded, recordsUpdated } from './recordsReducer';

interface SaveOptions {
  /** Defaults to the workspace that is active when the save starts. */
  workspaceId?: string;
  /** Receives the fraction of records written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Must run inside the write queue. Elsewhere, use `loadRecords`. */
export function readRecords(workspaceId: string): AppThunk<Promise<WorkspaceRecords>> {
  return async (dispatch, getState, { recordStorage }) => {
    if (!getState().records[workspaceId]) {
      dispatch(recordsLoaded({ workspaceId, ...(await recordStorage.loadWorkspace(workspaceId)) }));
    }
    return selectWorkspaceRecords(getState(), workspaceId);
  };
}

/** Resolves to the workspace's records, reading them from storage on first use. */
export function loadRecords(workspaceId: string): AppThunk<Promise<WorkspaceRecords>> {
  return (dispatch, _getState, { enqueueWrite }) =>
    enqueueWrite(() => dispatch(readRecords(workspaceId)));
}

/**
 * The only path by which records change. It writes to storage before it updates the state, in the
 * order given, so the state never shows what a restart would lose.
 */
export function updateRecords(
  workspaceId: string,
  computeUpdate: (records: WorkspaceRecords) => RecordUpdate | Promise<RecordUpdate>,
  onProgress?: SaveOptions['onProgress'],
): AppThunk {
  return (dispatch, _getState, { enqueueWrite, recordStorage }) =>
    enqueueWrite(async () => {
      const update = await computeUpdate(await dispatch(readRecords(workspaceId)));
      const stored: StoredRecord[] = [];
      const removed: RecordKey[] = [];
      try {
        for (const batch of chunk(update.stored, STORAGE_BATCH_SIZE)) {
          await recordStorage.writeBatch(workspaceId, batch);
          stored.push(...batch);
          onProgress?.(stored.length / (update.stored?.length ?? 1));
        }
        for (const batch of chunk(update.removed, STORAGE_BATCH_SIZE)) {
          await recordStorage.removeBatch(workspaceId, batch);
          removed.push(...batch);
        }
      } finally {
        if (stored.length + removed.length > 0) {
          dispatch(recordsUpdated({ workspaceId, stored, removed }));
        }
      }
    });
}

/** The current time on the server's clock, as far as the device knows it. */
export function getTimestamp(): AppThunk<Timestamp> {
  return (_dispatch, getState, { getTime }) =>
    new Date(getTime() + getState().sync.serverClockOffsetMs).toISOString();
}

/**
 * Saves a user's edits. All are validated before any is written. List a record before those that
 * refer to it. Pass a function if the edits depend on the current records.
 */
export function saveRecords(
  edits: readonly RecordEdit[] | EditBuilder,
  options: SaveOptions = {},
): AppThunk {
  return async (dispatch, getState) => {
    const workspaceId = options.workspaceId ?? selectActiveWorkspaceId(getState());
    const computeUpdate = async (records: WorkspaceRecords): Promise<RecordUpdate> => {
      requireWritableWorkspace(getState().workspaces, workspaceId);
      const now = dispatch(getTimestamp());
      const batch = new EditBatch(records, now);
      const editList = typeof edits === 'function' ? edits(records, now) : edits;
      await mapInSlices(editList, edit => batch.applyEdit(edit));
      const stored = batch.getChangedRecords();
      checkLimits(records, stored);
      return { stored };
    };
    await dispatch(updateRecords(workspaceId, computeUpdate, options.onProgress));
  };
}
