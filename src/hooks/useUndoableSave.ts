import type { EditBuilder } from '../domain/records/types';
import { saveWithUndo } from '../store/records/saveWithUndo';
import { useAppDispatch } from './storeHooks';
import { useUndoToast } from './useUndoToast';

type UndoableSave = (
  message: string,
  buildEdits: EditBuilder,
  onProgress?: (fraction: number) => void,
) => Promise<void>;

/** Returns a function that saves edits, then shows `message` with Undo. It rejects if the save fails. */
export function useUndoableSave(): UndoableSave {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  return async (message, buildEdits, onProgress) =>
    showUndoToast(message, await dispatch(saveWithUndo(buildEdits, onProgress)));
}
