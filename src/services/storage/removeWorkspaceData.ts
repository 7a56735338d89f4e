import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import type { DeviceAdapters } from '../../device/types';
import { AppError } from '../../domain/AppError';
import type { WorkspaceRecords } from '../../domain/records/types';
import { removeDrafts } from './drafts';
import { STORAGE_BATCH_SIZE } from './RecordStorage';
import { removeRecordFiles } from './removeRecordFiles';

/** Removes the workspace's photo files and every entry whose key has its id: records, drafts and the cursor. */
export async function removeWorkspaceData(
  { storage, photoFiles }: Pick<DeviceAdapters, 'storage' | 'photoFiles'>,
  workspaceId: string,
  records: WorkspaceRecords,
): Promise<void> {
  await removeRecordFiles(photoFiles, [...records.photo.values()]);
  try {
    const keys = (await storage.getAllKeys()).filter(key => key.includes(workspaceId));
    await removeDrafts(
      { storage, photoFiles },
      keys.filter(key => key.startsWith('draft/')),
    );
    // The cursor goes before the records, so that a half-removed copy is pulled again in full.
    const orderedKeys = partition(keys, key => !key.startsWith('record/')).flat();
    for (const batch of chunk(orderedKeys, STORAGE_BATCH_SIZE)) await storage.removeMany(batch);
  } catch (error) {
    throw new AppError('storageWrite', `Could not remove workspace ${workspaceId}`, error);
  }
}
