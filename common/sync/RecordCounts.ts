import { LIMITS } from '../limits';
import { getParentId, isDeleted } from './tombstones';
import type { ChangeError, SyncRecord } from './types';

interface CountLimit {
  /** Records with the same key count together. */
  key: string;
  maxCount: number;
  code: ChangeError['code'];
}

const LISTING_LIMIT: CountLimit = {
  key: 'listings of the workspace',
  maxCount: LIMITS.listingsPerWorkspace,
  code: 'listingLimitReached',
};

const DESTINATION_LIMIT: CountLimit = {
  key: 'destinations of the workspace',
  maxCount: LIMITS.destinationsPerWorkspace,
  code: 'destinationLimitReached',
};

function findLimit(record: SyncRecord | undefined): CountLimit | undefined {
  if (!record || isDeleted(record)) return undefined;
  if (record.type === 'home' || record.type === 'car') return LISTING_LIMIT;
  if (record.type === 'destination') return DESTINATION_LIMIT;
  if (record.type !== 'photo') return undefined;
  const key = `photos of listing ${getParentId(record)}`;
  return { key, maxCount: LIMITS.photosPerListing, code: 'photoLimitReached' };
}

/** Counts the active records of a workspace against their limits. */
export class RecordCounts {
  private readonly counts = new Map<string, number>();

  constructor(records: Iterable<SyncRecord>, listingCount: number) {
    for (const record of records) this.replace(undefined, record);
    this.counts.set(LISTING_LIMIT.key, listingCount);
  }

  get listingCount(): number {
    return this.getCount(LISTING_LIMIT);
  }

  /** Returns an error if replacing `current` with `next` would pass a limit. */
  validateReplacement(current: SyncRecord | undefined, next: SyncRecord): ChangeError | undefined {
    const limit = findLimit(next);
    if (!limit || limit.key === findLimit(current)?.key) return undefined;
    if (this.getCount(limit) < limit.maxCount) return undefined;
    return {
      code: limit.code,
      message: `The count of ${limit.key} must be at most ${limit.maxCount}`,
    };
  }

  replace(current: SyncRecord | undefined, next: SyncRecord): void {
    this.addCount(findLimit(current), -1);
    this.addCount(findLimit(next), 1);
  }

  private getCount(limit: CountLimit): number {
    return this.counts.get(limit.key) ?? 0;
  }

  private addCount(limit: CountLimit | undefined, difference: number): void {
    if (limit) this.counts.set(limit.key, this.getCount(limit) + difference);
  }
}
