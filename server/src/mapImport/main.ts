import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../commands/runCommand';
import { parseSettings, settingsSchema } from '../config';
import { withDatabase } from '../db/database';
import { listPendingMigrations } from '../db/migrator';
import { importMap } from './importMap';
import { readOsmFeatures } from './readOsmFeatures';

const importSettingsSchema = settingsSchema
  .pick({ DATABASE_URL: true })
  .extend({ MAP_DATA_DIRECTORY: z.string({ error: 'is required' }) });

function parseOsmFileArgument(): string {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run map:import -- FILE.osm.pbf');
  // npm runs a script in the package's directory, and INIT_CWD is where the command was typed.
  const osmFile = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  if (!existsSync(osmFile)) throw new Error(`${osmFile} does not exist`);
  return osmFile;
}

runCommand(async () => {
  const osmFile = parseOsmFileArgument();
  const settings = parseSettings(importSettingsSchema, process.env);
  await withDatabase(settings.DATABASE_URL, async database => {
    if ((await listPendingMigrations(database)).length > 0)
      throw new Error('Run "npm run migrate" first');
    await importMap(database, {
      osmFile,
      mapDataDirectory: settings.MAP_DATA_DIRECTORY,
      readFeatures: readOsmFeatures,
      reportProgress: console.log,
    });
  });
  console.log('The map is imported. Running servers use it from their next request.');
});
