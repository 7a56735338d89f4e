import { parseArgs } from 'node:util';
import { z } from 'zod';
import { PLAN_IDS } from '../../../common/plans';
import { loadDatabaseUrl } from '../config';
import { withDatabase } from '../db/database';
import { createActivationCodes } from '../entitlements/activationCodes';
import { runCommand } from './runCommand';

const MAX_CODE_COUNT = 10_000;
const USAGE = `Usage: activation-codes:create -- --plan ${PLAN_IDS.join('|')} [--count 1..${MAX_CODE_COUNT}]`;

const optionsSchema = z.object({
  plan: z.enum(PLAN_IDS),
  count: z.coerce.number().int().min(1).max(MAX_CODE_COUNT).default(1),
});

runCommand(async () => {
  const { values } = parseArgs({
    options: { plan: { type: 'string' }, count: { type: 'string' } },
  });
  const { data: options } = optionsSchema.safeParse(values);
  if (!options) throw new Error(USAGE);
  const codes = await withDatabase(loadDatabaseUrl(process.env), database =>
    createActivationCodes(database, options.plan, options.count),
  );
  console.log(codes.join('\n'));
});
