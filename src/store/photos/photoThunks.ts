import { LIMITS } from '../../../common/limits';
import type { PhotoPickResult, PhotoSource } from '../../device/types';
import {
  buildNewPhotoEdit,
  buildPhotoEdits,
  getRemovedPhotos,
} from '../../domain/photos/listingPhotos';
import type { Photo, PhotoChanges } from '../../domain/photos/types';
import type { EditBuilder, RecordEdit } from '../../domain/records/types';
import {
  copyStoredPhotos,
  removePhotoFiles,
  storePhotoFiles,
} from '../../services/photos/photoStorage';
import { saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';
import { selectListingPhotos } from './photoSelectors';

/** Why some or all of the picked photos were not added. */
export type PhotoProblem =
  Exclude<PhotoPickResult['status'], 'picked' | 'cancelled'> | 'tooLarge' | 'tooMany';

export interface PhotoImport {
  photos: Photo[];
  problems: PhotoProblem[];
}

/** Opens the picker and copies its files, which the system may delete, before any record is saved. */
export function importPhotos(
  source: PhotoSource,
  currentCount: number,
): AppThunk<Promise<PhotoImport>> {
  return async (_dispatch, _getState, { adapters }) => {
    const freeCount = LIMITS.photosPerListing - currentCount;
    if (freeCount <= 0) return { photos: [], problems: ['tooMany'] };

    const result = await adapters.photoPicker.pickPhotos(source, freeCount);
    if (result.status !== 'picked') {
      return { photos: [], problems: result.status === 'cancelled' ? [] : [result.status] };
    }

    // Android's document picker, which phones without Google's photo picker use, ignores the count.
    const acceptedPhotos = result.photos.filter(photo => photo.sizeBytes <= LIMITS.photoBytes);
    const problems: PhotoProblem[] = [];
    if (result.unsupportedCount) problems.push('unsupportedFormat');
    if (acceptedPhotos.length < result.photos.length) problems.push('tooLarge');
    if (acceptedPhotos.length > freeCount) problems.push('tooMany');
    return {
      photos: await storePhotoFiles(adapters.photoFiles, acceptedPhotos.slice(0, freeCount)),
      problems,
    };
  };
}

/** Removes the files of those `photos` that were imported and never saved. */
export function discardUnsavedPhotos(photos: readonly Photo[]): AppThunk {
  return (_dispatch, getState, { adapters }) => {
    const workspaces = Object.values(getState().records);
    const isUnsaved = ({ id }: Photo) =>
      !workspaces.some(workspace => workspace?.records.photo.has(id));
    return removePhotoFiles(adapters.photoFiles, photos.filter(isUnsaved));
  };
}

/** Saves a listing's edits and its photo changes in one write, then deletes the removed files. */
export function saveWithPhotos(
  buildEdits: EditBuilder,
  changes: PhotoChanges,
  workspaceId?: string,
): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const buildAllEdits: EditBuilder = (records, now) => [
      ...buildEdits(records, now),
      ...buildPhotoEdits(records.photo, changes, now),
    ];
    await dispatch(saveRecords(buildAllEdits, { workspaceId }));
    await removePhotoFiles(adapters.photoFiles, getRemovedPhotos(changes));
  };
}

/**
 * Saves edits that copy listings of the active workspace, and gives each copy its own photo files.
 * Resolves to the number of photos left out because they have not been downloaded yet.
 */
export function saveWithCopiedPhotos(
  buildEdits: EditBuilder,
  copyIdsBySourceId: ReadonlyMap<string, string>,
  workspaceId?: string,
): AppThunk<Promise<number>> {
  return async (dispatch, getState, { adapters: { photoFiles } }) => {
    const state = getState();
    const copiedPhotos: Photo[] = [];
    const photoEdits: RecordEdit[] = [];
    let missingCount = 0;
    try {
      for (const [sourceId, copyId] of copyIdsBySourceId) {
        const originals = selectListingPhotos(state, sourceId);
        const photos = await copyStoredPhotos(photoFiles, originals);
        missingCount += originals.length - photos.length;
        copiedPhotos.push(...photos);
        photoEdits.push(
          ...photos.map((photo, position) => buildNewPhotoEdit(photo, copyId, position)),
        );
      }
      await dispatch(
        saveRecords((records, now) => [...buildEdits(records, now), ...photoEdits], {
          workspaceId: workspaceId ?? selectActiveWorkspaceId(state),
        }),
      );
      return missingCount;
    } catch (error) {
      await dispatch(discardUnsavedPhotos(copiedPhotos));
      throw error;
    }
  };
}
