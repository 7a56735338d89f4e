import { readDocument, writeDocument } from '../../services/storage/documents';
import { getDraftStorageKey, type Draft, type DraftKey } from '../../services/storage/drafts';
import type { AppThunk } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';

/** Resolves to the first of `names` that the active workspace has a draft for, or to null. */
export function loadDraft(names: readonly string[]): AppThunk<Promise<Draft | null>> {
  return (_dispatch, getState, { adapters, enqueueWrite }) =>
    // The queue orders this read after the removal of the previous editor's draft.
    enqueueWrite(async () => {
      const workspaceId = selectActiveWorkspaceId(getState());
      for (const name of names) {
        const draft = await readDocument<Draft>(
          adapters.storage,
          getDraftStorageKey({ workspaceId, name }),
        );
        if (draft) return draft;
      }
      return null;
    });
}

export function saveDraft(draft: Draft): AppThunk {
  return (_dispatch, _getState, { adapters, enqueueWrite }) =>
    enqueueWrite(() => writeDocument(adapters.storage, getDraftStorageKey(draft), draft));
}

export function removeDraft(draftKey: DraftKey): AppThunk {
  return (_dispatch, _getState, { adapters, enqueueWrite }) =>
    enqueueWrite(() => adapters.storage.removeMany([getDraftStorageKey(draftKey)]));
}
