import { useEffect, useMemo } from 'react';

import { countListings, isEmptyWorkspace } from '../../domain/records/workspaceRecords';
import { isUploadable } from '../../domain/workspaces/registry';
import type { LocalWorkspace } from '../../domain/workspaces/types';
import { loadRecords } from '../../store/records/recordThunks';
import { selectActiveWorkspaceId, selectWorkspaces } from '../../store/workspaces/workspacesSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useErrorToast } from '../useAsyncAction';

export interface WorkspaceSummary {
  workspace: LocalWorkspace;
  isActive: boolean;
  /** Undefined until the workspace has been read from storage, or pulled for the first time. */
  listingCount?: number;
}

/** The workspaces to choose from. A phone's first notebook is left out if it was never used. */
export function useWorkspaceSummaries(): WorkspaceSummary[] {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const workspaces = useAppSelector(selectWorkspaces);
  const activeWorkspaceId = useAppSelector(selectActiveWorkspaceId);
  const loadedWorkspaces = useAppSelector(state => state.records);
  const lastSyncTimes = useAppSelector(state => state.sync.lastSyncTimes);

  useEffect(() => {
    workspaces.forEach(({ id }) => dispatch(loadRecords(id)).catch(showError));
  }, [workspaces, dispatch, showError]);

  return useMemo(
    () =>
      workspaces.flatMap(workspace => {
        const records = loadedWorkspaces[workspace.id]?.records;
        const isActive = workspace.id === activeWorkspaceId;
        const isEmpty = !records || isEmptyWorkspace(records);
        if (isUploadable(workspace) && !isActive && records && isEmpty) return [];
        const awaitsPull = isEmpty && workspace.accountId !== null && !lastSyncTimes[workspace.id];
        return [
          {
            workspace,
            isActive,
            listingCount: records && !awaitsPull ? countListings(records) : undefined,
          },
        ];
      }),
    [workspaces, activeWorkspaceId, loadedWorkspaces, lastSyncTimes],
  );
}
