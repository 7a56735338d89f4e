import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of a server that lost its network in mid-transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// SQLSTATE classes 08 and 57P (connection failure, shutdown), 53300 (too many connections), sockets.
const CONNECTION_ERROR_CODE_PATTERN =
  /^(08...|57P..|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded|connect )/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return CONNECTION_ERROR_CODE_PATTERN.test(code) || CONNECTION_ERROR_MESSAGE_PATTERN.test(message);
}

export function createDatabase(databaseUrl: string): Database {
  // Revisions, counts and byte sums stay far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. The pool
  // replaces the connection, and a query that was using it rejects, so nothing else is needed.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `callback` with its own connection pool, and closes the pool afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}
