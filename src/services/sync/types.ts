import type { Timestamp } from '../../../common/records/types';
import type { DeviceAdapters } from '../../device/types';
import type { RecordUpdate, WorkspaceRecords } from '../../domain/records/types';
import type { SyncApi } from './SyncApi';

export interface SyncProgress {
  phase: 'push' | 'pull' | 'upload' | 'download';
  completedCount: number;
  /** Null during a pull, whose length the server does not announce. */
  totalCount: number | null;
}

/** What syncing one workspace needs from the store. */
export interface SyncContext extends Pick<DeviceAdapters, 'storage' | 'photoFiles'> {
  workspaceId: string;
  api: SyncApi;
  getRecords(): WorkspaceRecords;
  /** No other write happens between the call of `computeUpdate` and the storing of its result. */
  updateRecords(
    computeUpdate: (records: WorkspaceRecords) => RecordUpdate | Promise<RecordUpdate>,
  ): Promise<void>;
  /** The current time on the server's clock. */
  getTimestamp(): Timestamp;
  saveServerTime(serverTime: Timestamp): Promise<void>;
  onProgress(progress: SyncProgress): void;
  onPhotoDownloaded(): void;
}
