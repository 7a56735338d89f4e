import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui/ToastHost';
import { duplicateCars } from '../store/listings/duplicateCars';
import { deleteListings, restoreListings } from '../store/listings/listingThunks';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useErrorToast } from './useAsyncAction';

interface ListingActions {
  deleteWithUndo: (listingIds: readonly string[]) => Promise<void>;
  /** Resolves to the ids of the copies. */
  duplicateWithToast: (carIds: readonly string[]) => Promise<string[]>;
}

/** The actions that the list and Detail share. Each rejects if its write fails. */
export function useListingActions(): ListingActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const workspaceId = useAppSelector(state => state.workspaces.activeWorkspaceId);
  return {
    async deleteWithUndo(listingIds) {
      await dispatch(deleteListings(listingIds));
      const undoDeletion = () =>
        dispatch(restoreListings(listingIds, workspaceId)).catch(showError);
      showToast({
        message: t('list.deleted', { count: listingIds.length }),
        action: { label: t('common.undo'), onPress: undoDeletion },
      });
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
