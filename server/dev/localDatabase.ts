import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'kysely';
import { withDatabase } from '../src/db/database';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

const SETUP_INSTRUCTIONS = `Start PostgreSQL and let your user create databases, or set DATABASE_URL.
  Debian, Ubuntu:  sudo service postgresql start && sudo -u postgres createuser --createdb "$USER"
  Homebrew:        brew services start postgresql`;

export function throwSetupError(error: NodeJS.ErrnoException): never {
  throw new Error(
    `Cannot set up the database: ${error.message || error.code}\n${SETUP_INSTRUCTIONS}`,
  );
}

/** The database to connect to in order to create others: `DATABASE_URL`, or the local server's. */
function getMaintenanceUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Debian's PostgreSQL asks for a password over TCP, but not over its socket.
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  return `postgresql:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

/** Creates the database unless it exists, and returns its URL. */
export async function createLocalDatabase(name: string): Promise<string> {
  await withDatabase(getMaintenanceUrl(), async database => {
    const { rows } = await sql`select from pg_database where datname = ${name}`.execute(database);
    if (rows.length > 0) return;
    // template0 and UTF8, because the cluster's default encoding may not hold Chinese.
    await sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(database);
  }).catch(throwSetupError);
  return getMaintenanceUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropLocalDatabase(name: string): Promise<void> {
  await withDatabase(getMaintenanceUrl(), database =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(database),
  );
}
