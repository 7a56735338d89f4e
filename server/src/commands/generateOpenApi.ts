import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApi';
import { ROUTES } from '../routes';
import { runCommand } from './runCommand';

runCommand(async () => {
  await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`);
});
