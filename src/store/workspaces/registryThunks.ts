import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';

import { createLocalWorkspace } from '../../domain/workspaces/registry';
import type { WorkspaceRegistry } from '../../domain/workspaces/types';
import { readDocument, writeDocument } from '../../services/storage/documents';
import { readRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { registryChanged } from './workspacesSlice';

const REGISTRY_KEY = 'workspaces';

/** Reads the workspace registry. A fresh install gets one local workspace. */
export function loadWorkspaces(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    let registry = await readDocument<WorkspaceRegistry>(adapters.storage, REGISTRY_KEY);
    if (!registry) {
      const workspace = createLocalWorkspace(createUuid());
      registry = { activeWorkspaceId: workspace.id, workspaces: [workspace] };
      await writeDocument(adapters.storage, REGISTRY_KEY, registry);
    }
    dispatch(registryChanged(registry));
  };
}

/** The only path by which the registry changes. The active workspace's records are always loaded. */
export function updateRegistry(
  update: (registry: WorkspaceRegistry) => WorkspaceRegistry,
): AppThunk {
  return (dispatch, getState, { adapters, enqueueWrite }) =>
    enqueueWrite(async () => {
      const registry = update(getState().workspaces);
      if (isEqual(registry, getState().workspaces)) return;
      await dispatch(readRecords(registry.activeWorkspaceId));
      await writeDocument(adapters.storage, REGISTRY_KEY, registry);
      dispatch(registryChanged(registry));
    });
}
