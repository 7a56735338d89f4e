import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import type { DeviceAdapters } from '../../device/types';
import type { FormValues } from '../../domain/forms/formValues';
import type { StoredRecord } from '../../domain/records/types';
import type { ListingPrefill } from '../../domain/textImport/types';
import { removePhotoFiles } from '../photos/photoStorage';
import { parseEntry } from './documents';
import { STORAGE_BATCH_SIZE } from './RecordStorage';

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

export type DraftKey = Pick<Draft, 'workspaceId' | 'name'>;

type Stores = Pick<DeviceAdapters, 'storage' | 'photoFiles'>;

export function getDraftStorageKey({ workspaceId, name }: DraftKey): string {
  return `draft/${workspaceId}/${name}`;
}

/** The name of the draft that edits a saved record. `kind` is a listing's mode, or `community`. */
export function getEditDraftName(kind: string, recordId: string): string {
  return `${kind}/${recordId}`;
}

async function removeDraftBatch({ storage, photoFiles }: Stores, keys: string[]): Promise<void> {
  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    if (text === null) continue;
    await storage.removeMany([key]);
    await removePhotoFiles(photoFiles, parseEntry<Draft>(text).values.photos);
  }
}

/** Removes drafts with the files of their photos. It never rejects, as it follows a completed removal. */
export async function removeDrafts(stores: Stores, storageKeys: readonly string[]): Promise<void> {
  for (const keys of chunk(storageKeys, STORAGE_BATCH_SIZE)) {
    await removeDraftBatch(stores, keys).catch(noop);
  }
}

/** Removes the drafts that edit any of `records`, which have been erased. It never rejects. */
export function removeRecordDrafts(
  stores: Stores,
  workspaceId: string,
  records: readonly StoredRecord[],
): Promise<void> {
  const storageKeys = records.map(record => {
    const kind =
      record.type === 'home' ? (record as StoredRecord<'home'>).fields.mode : record.type;
    return getDraftStorageKey({ workspaceId, name: getEditDraftName(kind, record.id) });
  });
  return removeDrafts(stores, storageKeys);
}
