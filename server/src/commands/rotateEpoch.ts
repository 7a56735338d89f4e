import { loadDatabaseUrl } from '../config';
import { withDatabase } from '../db/database';
import { rotateEpochs } from '../workspaces/workspaces';
import { runCommand } from './runCommand';

runCommand(async () => {
  const workspaceCount = await withDatabase(loadDatabaseUrl(process.env), rotateEpochs);
  console.log(`Changed the epoch of ${workspaceCount} workspaces`);
});
