import { sql } from 'kysely';
import { vi } from 'vitest';

/**
 * Starts `sendRequest`, and runs `interrupt` while the request's transaction waits to write to
 * `table`. Resolves to the response, or to the error of a connection that was cut.
 */
export async function interruptWrite(database, table, sendRequest, interrupt) {
  const { outcome } = await database.transaction().execute(async transaction => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);
    const pendingOutcome = sendRequest().catch(error => error);
    const findWaitingLocks = sql`
      select from pg_locks join pg_database on database = pg_database.oid
      where datname = current_database() and relation = ${table}::regclass and not granted
    `;
    await vi.waitUntil(async () => (await findWaitingLocks.execute(database)).rows.length > 0, {
      timeout: 60_000,
    });
    await interrupt();
    return { outcome: pendingOutcome };
  });
  return outcome;
}
