import type { DeviceAdapters } from '../src/device/types';
import type { RecordEdit } from '../src/domain/records/types';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { loadNotebook } from '../src/store/loadNotebook';
import { saveRecords } from '../src/store/records/recordThunks';

/** Starts the app's store on `adapters`, as a launch does, then saves `edits` through it. */
export async function openNotebook(
  adapters: DeviceAdapters,
  edits: readonly RecordEdit[] = [],
  getTime?: () => number,
): Promise<AppStore> {
  const store = createAppStore(adapters, getTime);
  await store.dispatch(loadNotebook());
  if (edits.length > 0) await store.dispatch(saveRecords(edits));
  return store;
}
