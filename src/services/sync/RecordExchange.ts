import type { ChangeResult, SyncRecord } from '../../../common/sync/types';
import type { Refusal, StoredRecord } from '../../domain/records/types';
import {
  buildBatch,
  getQueuedRecords,
  requeueRecords,
  requiresUpload,
} from '../../domain/sync/queue';
import { restampRecords } from '../../domain/sync/restampRecords';
import type { ApiResponse } from '../api/types';
import { readCheckpoint, writeCheckpoint, type Checkpoint } from './checkpoint';
import { storeDuringRequest, type StoreTask } from './storeDuringRequest';
import { storeServerRecords } from './storeServerRecords';
import type { ServerState } from './SyncApi';
import type { SyncContext } from './types';

type Page = ApiResponse<'pullRecords'>;

/** One round may meet a new epoch, the next a clock that is ahead, and the third a tombstone. */
const MAX_ROUND_COUNT = 4;

/** Pushes and pulls the records of one workspace during one run. */
export class RecordExchange {
  /** The photos whose bytes the server has received during this run and epoch. */
  readonly uploadedPhotoIds = new Set<string>();
  private serverTime = '';
  /** A clock that is ahead is corrected once. If the server still objects, the user is told. */
  private clockStatus: 'trusted' | 'ahead' | 'corrected' = 'trusted';

  private constructor(
    private readonly context: SyncContext,
    private checkpoint: Checkpoint,
  ) {}

  static async create(context: SyncContext): Promise<RecordExchange> {
    return new RecordExchange(context, await readCheckpoint(context.storage, context.workspaceId));
  }

  /** The queue without the photos that await their upload. */
  getPushableRecords(): StoredRecord[] {
    return getQueuedRecords(this.context.getRecords()).filter(
      record => !requiresUpload(record) || this.uploadedPhotoIds.has(record.id),
    );
  }

  /** Pushes, then pulls, and repeats that if it left something to push. */
  async exchangeRecords(): Promise<void> {
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      await this.pushRecords();
      const isPullComplete = await this.pullRecords();
      // After the pull, the confirmed times include any push whose response was lost.
      if (this.clockStatus === 'ahead') await this.correctTimestamps();
      if (isPullComplete && this.getPushableRecords().length === 0) return;
    }
  }

  private async pushRecords(): Promise<void> {
    const { api, workspaceId, onProgress } = this.context;
    const records = this.getPushableRecords();
    let completedCount = 0;
    let storeTask: StoreTask = null;
    while (completedCount < records.length) {
      const changes = buildBatch(records, completedCount);
      if (changes.length < records.length) {
        onProgress({ phase: 'push', completedCount, totalCount: records.length });
      }
      const response = await storeDuringRequest(api.pushChanges(workspaceId, changes), storeTask);
      if (!(await this.verifyEpoch(response))) return;
      const sentRecords = records.slice(completedCount, completedCount + changes.length);
      const results = response.results as ChangeResult[];
      storeTask = () => this.storeResults(sentRecords, results);
      completedCount += changes.length;
    }
    await storeTask?.();
  }

  private async storeResults(sentRecords: StoredRecord[], results: ChangeResult[]): Promise<void> {
    const serverRecords: SyncRecord[] = [];
    const refusals = new Map<StoredRecord, Refusal>();
    results.forEach((result, index) => {
      if ('record' in result) {
        serverRecords.push(result.record);
      } else if (result.error.code === 'clockAhead' && this.clockStatus !== 'corrected') {
        this.clockStatus = 'ahead';
      } else {
        refusals.set(sentRecords[index], { code: result.error.code, issues: result.error.issues });
      }
    });
    await storeServerRecords(this.context, serverRecords, refusals);

    // Revisions that directly follow the cursor have just been stored, so the pull can skip them.
    const revisions = new Set(serverRecords.map(record => record.revision));
    let { cursor } = this.checkpoint;
    while (revisions.has(cursor + 1)) cursor += 1;
    await this.saveCheckpoint({ ...this.checkpoint, cursor });
  }

  /** Resolves to false if a new epoch cut the pull short. */
  private async pullRecords(): Promise<boolean> {
    const { api, workspaceId, onProgress } = this.context;
    let completedCount = 0;
    let { cursor } = this.checkpoint;
    let storeTask: StoreTask = null;
    let hasMore = true;
    while (hasMore) {
      const page: Page = await storeDuringRequest(api.pullPage(workspaceId, cursor), storeTask);
      if (!(await this.verifyEpoch(page))) return false;
      storeTask = () => this.storePage(page);
      ({ cursor, hasMore } = page);
      completedCount += page.records.length;
      if (hasMore) onProgress({ phase: 'pull', completedCount, totalCount: null });
    }
    await storeTask?.();
    return true;
  }

  private async storePage({ records, epoch, cursor }: Page): Promise<void> {
    if (records.length > 0) await storeServerRecords(this.context, records);
    await this.saveCheckpoint({ epoch, cursor });
  }

  /** Resolves to false if the server has been restored from a backup, which voids its response. */
  private async verifyEpoch({ epoch, serverTime }: ServerState): Promise<boolean> {
    this.serverTime = serverTime;
    await this.context.saveServerTime(serverTime);
    if (epoch === this.checkpoint.epoch) return true;
    const isRestored = this.checkpoint.epoch !== null;
    if (isRestored) {
      this.uploadedPhotoIds.clear();
      await this.context.updateRecords(records => ({ stored: requeueRecords(records) }));
    }
    await this.saveCheckpoint({ epoch, cursor: 0 });
    return !isRestored;
  }

  private async correctTimestamps(): Promise<void> {
    await this.context.updateRecords(records => ({
      stored: restampRecords(records, this.serverTime),
    }));
    this.clockStatus = 'corrected';
  }

  private async saveCheckpoint(checkpoint: Checkpoint): Promise<void> {
    const { epoch, cursor } = this.checkpoint;
    if (checkpoint.epoch === epoch && checkpoint.cursor === cursor) return;
    await writeCheckpoint(this.context.storage, this.context.workspaceId, checkpoint);
    this.checkpoint = checkpoint;
  }
}
