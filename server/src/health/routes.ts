import { sql } from 'kysely';
import { z } from 'zod';
import { defineRoute } from '../http/route';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' as const };
    },
  }),
];
