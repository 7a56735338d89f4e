import { LIMITS } from '../../../common/limits';
import type { PhotoPickResult, PhotoSource } from '../../device/types';
import {
  buildNewPhotoEdit,
  buildPhotoEdits,
  getRemovedPhotos,
} from '../../domain/photos/listingPhotos';
import type { Photo, PhotoChanges } from '../../domain/photos/types';
import type { RecordEdit, WorkspaceRecords } from '../../domain/records/types';
import {
  getPhotoUri,
  hasPhotoFile,
  removePhotoFiles,
  storePhotoFiles,
} from '../../services/photos/photoStorage';
import { getTimestamp, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectListingPhotos } from './photoSelectors';

/** Why some or all of the picked photos were not added. */
export type PhotoProblem =
  Exclude<PhotoPickResult['status'], 'picked' | 'cancelled'> | 'tooLarge' | 'tooMany';

export interface PhotoImport {
  photos: Photo[];
  problems: PhotoProblem[];
}

type GetEdits = (records: WorkspaceRecords) => readonly RecordEdit[];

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
  getEdits: GetEdits,
  changes: PhotoChanges,
  workspaceId?: string,
): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const getAllEdits: GetEdits = records => [
      ...getEdits(records),
      ...buildPhotoEdits(records.photo, changes, dispatch(getTimestamp())),
    ];
    await dispatch(saveRecords(getAllEdits, { workspaceId }));
    await removePhotoFiles(adapters.photoFiles, getRemovedPhotos(changes));
  };
}

/**
 * Saves edits that copy listings of the active workspace, and gives each copy its own photo files.
 * Resolves to the number of photos left out because they have not been downloaded yet.
 */
export function saveWithCopiedPhotos(
  getEdits: GetEdits,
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
        const originals = [];
        for (const photo of selectListingPhotos(state, sourceId)) {
          if (await hasPhotoFile(photoFiles, photo)) {
            originals.push({ ...photo, uri: getPhotoUri(photoFiles, photo) });
          } else missingCount += 1;
        }
        const photos = await storePhotoFiles(photoFiles, originals);
        copiedPhotos.push(...photos);
        photoEdits.push(
          ...photos.map((photo, position) => buildNewPhotoEdit(photo, copyId, position)),
        );
      }
      await dispatch(
        saveRecords(records => [...getEdits(records), ...photoEdits], {
          workspaceId: workspaceId ?? state.workspaces.activeWorkspaceId,
        }),
      );
      return missingCount;
    } catch (error) {
      await dispatch(discardUnsavedPhotos(copiedPhotos));
      throw error;
    }
  };
}
