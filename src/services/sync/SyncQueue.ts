import pLimit from 'p-limit';

/** Keeps sync runs from overlapping each other, or a change to the set of workspaces. */
export class SyncQueue {
  private readonly enqueue = pLimit(1);
  private controller = new AbortController();
  private waitingRun: Promise<void> | undefined;

  /** Resolves when a run that started after this call has ended. Waiting callers share one run. */
  requestRun(run: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = this.controller;
    this.waitingRun ??= this.enqueue(async () => {
      if (signal.aborted) return;
      this.waitingRun = undefined;
      await run(signal);
    });
    return this.waitingRun;
  }

  /** Aborts the current and the waiting run, which loses nothing, and runs `task` once they have stopped. */
  interrupt<Result>(task: () => Promise<Result>): Promise<Result> {
    this.controller.abort();
    this.controller = new AbortController();
    this.waitingRun = undefined;
    return this.enqueue(task);
  }
}
