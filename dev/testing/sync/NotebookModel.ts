interface Write {
  value: unknown;
  /** The value that the phone showed when the user replaced it. */
  replacedValue: unknown;
  /** False if the phone's clock had changed since its last complete sync. */
  isClockKnown: boolean;
}

/**
 * What the users did, in the order that they did it, and the outcomes that they may expect.
 * It knows no timestamp, and shares no code with the app or the server.
 */
export class NotebookModel {
  /** By record id, then by field. */
  readonly writes = new Map<string, Map<string, Write[]>>();
  /** Purged for certain. */
  readonly purgedIds = new Set<string>();
  /** Purged by the server's timer, which a restore from a backup may undo. */
  readonly expiredIds = new Set<string>();
  /** For each record, the phones that restored it after the server had purged it. */
  readonly lateRestorers = new Map<string, Set<number>>();
  readonly listingIdsByPhotoId = new Map<string, string>();
  hasRestoredBackup = false;

  recordWrite(id: string, field: string, write: Write) {
    const fields = this.writes.get(id) ?? new Map<string, Write[]>();
    this.writes.set(id, fields.set(field, [...(fields.get(field) ?? []), write]));
  }

  recordLateRestore(id: string, phoneIndex: number) {
    this.lateRestorers.set(id, (this.lateRestorers.get(id) ?? new Set<number>()).add(phoneIndex));
  }

  recordBackupRestore() {
    this.hasRestoredBackup = true;
    // The tombstones that those restores would have met may be gone.
    this.lateRestorers.clear();
  }

  getPossiblePurgeStates(id: string): boolean[] {
    if (this.purgedIds.has(id)) return [true];
    if (!this.expiredIds.has(id)) return [false];
    return this.hasRestoredBackup ? [true, false] : [true];
  }

  /**
   * With known clocks, the last write wins. Otherwise nobody can tell which of two concurrent writes
   * was the later one, but a value that somebody saw and replaced must never return.
   */
  getPossibleValues(id: string, field: string): unknown[] {
    const writes = this.writes.get(id)?.get(field) ?? [];
    if (writes.every(write => write.isClockKnown)) return [writes.at(-1)?.value];
    // Every value is unique, except the null that each restore writes.
    const replacedValues = new Set(writes.map(write => write.replacedValue ?? undefined));
    return writes.map(write => write.value).filter(value => !replacedValues.has(value));
  }

  wasRestored(id: string): boolean {
    return (
      this.writes
        .get(id)
        ?.get('deletedAt')
        ?.some(write => write.value === null) ?? false
    );
  }
}
