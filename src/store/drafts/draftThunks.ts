import type { FormValues } from '../../domain/forms/formValues';
import type { ListingPrefill } from '../../domain/textImport/types';
import { readDocument, writeDocument } from '../../services/storage/documents';
import type { AppThunk } from '../types';

/** An editor's unsaved work. */
export interface Draft {
  workspaceId: string;
  /** Identifies the draft in its workspace, such as `buy/new`. */
  name: string;
  /** The id of the record that is being edited or created. */
  recordId: string;
  /** The form before any change. Saving writes only what differs from it. */
  initialValues: FormValues;
  values: FormValues;
  prefill?: ListingPrefill;
}

type DraftKey = Pick<Draft, 'workspaceId' | 'name'>;

function getStorageKey({ workspaceId, name }: DraftKey): string {
  return `draft/${workspaceId}/${name}`;
}

/** Resolves to the first of `names` that the active workspace has a draft for, or to null. */
export function loadDraft(names: readonly string[]): AppThunk<Promise<Draft | null>> {
  return (_dispatch, getState, { adapters, enqueueWrite }) =>
    // The queue orders this read after the removal of the previous editor's draft.
    enqueueWrite(async () => {
      const workspaceId = getState().workspaces.activeWorkspaceId;
      for (const name of names) {
        const draft = await readDocument<Draft>(
          adapters.storage,
          getStorageKey({ workspaceId, name }),
        );
        if (draft) return draft;
      }
      return null;
    });
}

export function saveDraft(draft: Draft): AppThunk {
  return (_dispatch, _getState, { adapters, enqueueWrite }) =>
    enqueueWrite(() => writeDocument(adapters.storage, getStorageKey(draft), draft));
}

export function removeDraft(draftKey: DraftKey): AppThunk {
  return (_dispatch, _getState, { adapters, enqueueWrite }) =>
    enqueueWrite(() => adapters.storage.removeMany([getStorageKey(draftKey)]));
}
