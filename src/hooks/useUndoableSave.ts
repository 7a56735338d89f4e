import { useTranslation } from 'react-i18next';

import type { Timestamp } from '../../common/records/types';
import { showToast } from '../components/ui/ToastHost';
import type { RecordEdit, WorkspaceRecords } from '../domain/records/types';
import { getTimestamp } from '../store/records/recordThunks';
import { saveWithUndo } from '../store/records/saveWithUndo';
import { useAppDispatch } from './storeHooks';
import { useErrorToast } from './useAsyncAction';

type GetEdits = (records: WorkspaceRecords, now: Timestamp) => readonly RecordEdit[];

type UndoableSave = (
  message: string,
  getEdits: GetEdits,
  onProgress?: (fraction: number) => void,
) => Promise<void>;

/** Returns a function that saves edits, then shows `message` with Undo. It rejects if the save fails. */
export function useUndoableSave(): UndoableSave {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return async (message, getEdits, onProgress) => {
    const undoSave = await dispatch(
      saveWithUndo(records => getEdits(records, dispatch(getTimestamp())), onProgress),
    );
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => undoSave().catch(showError) },
    });
  };
}
