import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

// Kysely's FileMigrationProvider imports from inside node_modules, where Vitest loads no TypeScript.
async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(MIGRATION_DIRECTORY, fileName));
    migrations[path.parse(fileName).name] = await import(fileUrl.href);
  }
  return migrations;
}

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
  return results.map(result => result.migrationName);
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter(migration => !migration.executedAt).map(migration => migration.name);
}
