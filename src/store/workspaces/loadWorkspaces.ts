import { v4 as createUuid } from 'uuid';

import { readDocument, writeDocument } from '../../services/storage/documents';
import type { AppThunk } from '../types';
import { registryChanged, type WorkspaceRegistry } from './workspacesSlice';

const REGISTRY_KEY = 'workspaces';

/** Reads the workspace registry. A fresh install gets one local workspace. */
export function loadWorkspaces(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    let registry = await readDocument<WorkspaceRegistry>(adapters.storage, REGISTRY_KEY);
    if (!registry) {
      const id = createUuid();
      registry = {
        activeWorkspaceId: id,
        workspaces: [{ id, name: null, accountId: null, isReadOnly: false }],
      };
      await writeDocument(adapters.storage, REGISTRY_KEY, registry);
    }
    dispatch(registryChanged(registry));
  };
}
