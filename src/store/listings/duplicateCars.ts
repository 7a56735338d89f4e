import { v4 as createUuid } from 'uuid';

import { getCopyableFields } from '../../domain/listings/copyableFields';
import type { RecordEdit, WorkspaceRecords } from '../../domain/records/types';
import { saveWithCopiedPhotos } from '../photos/photoThunks';
import type { AppThunk } from '../types';

export interface Duplication {
  copyIds: string[];
  /** Photos left out because they have not been downloaded yet. */
  missingPhotoCount: number;
}

/** Each copy has its own photo files. */
export function duplicateCars(carIds: readonly string[]): AppThunk<Promise<Duplication>> {
  return async dispatch => {
    const copyIdsBySourceId = new Map(carIds.map(carId => [carId, createUuid()]));
    const createCopies = (records: WorkspaceRecords) =>
      [...copyIdsBySourceId].flatMap(([sourceId, id]): RecordEdit[] => {
        const source = records.car.get(sourceId);
        return source ? [{ type: 'car', id, fields: getCopyableFields(source) }] : [];
      });
    const missingPhotoCount = await dispatch(saveWithCopiedPhotos(createCopies, copyIdsBySourceId));
    return { copyIds: [...copyIdsBySourceId.values()], missingPhotoCount };
  };
}
