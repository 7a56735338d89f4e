import { loadDatabaseUrl } from '../config';
import { withDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrator';
import { runCommand } from './runCommand';

runCommand(async () => {
  const migrationNames = await withDatabase(loadDatabaseUrl(process.env), migrateDatabase);
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log('The database is up to date');
});
