import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/ToastHost';
import { duplicateCars } from '../../store/listings/duplicateCars';
import { deleteListings, restoreListings } from '../../store/listings/listingThunks';
import { selectActiveWorkspaceId } from '../../store/workspaces/workspacesSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useUndoToast } from '../useUndoToast';

interface ListingActions {
  deleteWithUndo: (listingIds: readonly string[]) => Promise<void>;
  /** Resolves to the ids of the copies. */
  duplicateWithToast: (carIds: readonly string[]) => Promise<string[]>;
}

/** The actions that the list and Detail share. Each rejects if its write fails. */
export function useListingActions(): ListingActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const workspaceId = useAppSelector(selectActiveWorkspaceId);
  return {
    async deleteWithUndo(listingIds) {
      await dispatch(deleteListings(listingIds));
      showUndoToast(t('list.deleted', { count: listingIds.length }), () =>
        dispatch(restoreListings(listingIds, workspaceId)),
      );
    },
    async duplicateWithToast(carIds) {
      const { copyIds, missingPhotoCount } = await dispatch(duplicateCars(carIds));
      showToast(
        missingPhotoCount > 0
          ? {
              tone: 'info',
              message: t('list.duplicatedWithoutPhotos', { count: missingPhotoCount }),
            }
          : { message: t('list.duplicated', { count: copyIds.length }) },
      );
      return copyIds;
    },
  };
}
