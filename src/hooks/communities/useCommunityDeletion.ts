import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../useAsyncAction';
import { useUndoableSave } from '../useUndoableSave';

/** Returns the function that deletes an unused community, with Undo, and then calls `onDeleted`. */
export function useCommunityDeletion(): (communityId: string, onDeleted?: () => void) => void {
  const { t } = useTranslation();
  const { runAction } = useAsyncAction();
  const saveWithUndo = useUndoableSave();
  return (id, onDeleted) =>
    runAction(async () => {
      await saveWithUndo(t('community.deleted'), (_records, now) => [
        { type: 'community', id, fields: { deletedAt: now } },
      ]);
      onDeleted?.();
    });
}
