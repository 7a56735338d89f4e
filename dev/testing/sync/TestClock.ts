export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A clock that moves only when told to. */
export class TestClock {
  constructor(private time = Date.parse('2026-03-01T10:00:00Z')) {}

  readonly getTime = () => this.time;

  advance(durationMs: number) {
    this.time += durationMs;
  }
}
