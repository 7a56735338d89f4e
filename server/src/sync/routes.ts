import { LIMITS } from '../../../common/limits';
import { isPurged } from '../../../common/sync/tombstones';
import { defineRoute } from '../http/route';
import { deleteUnusedMedia } from '../media/media';
import { MEMBER_ERRORS, requireMember, writeAsMember } from '../workspaces/access';
import { readRecordPage } from './pull';
import { writeChanges } from './push';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas';

export const syncRoutes = [
  defineRoute({
    operationId: 'pushRecords',
    summary: 'Merge changes field by field, and answer each with the winning record or an error',
    method: 'put',
    path: '/records',
    access: 'pro',
    body: pushRequestSchema,
    maxBodyBytes: LIMITS.pushBytes,
    response: pushResponseSchema,
    errors: MEMBER_ERRORS,
    async handle({ context, session: { accountId }, body: { workspaceId, changes } }) {
      const { results, writtenRecords, epoch } = await writeAsMember(
        context.database,
        { workspaceId, accountId },
        async (transaction, workspace) => ({
          ...(await writeChanges(transaction, { ...workspace, id: workspaceId }, changes)),
          epoch: workspace.epoch,
        }),
      );
      if (writtenRecords.some(record => record.type === 'photo' && isPurged(record))) {
        await deleteUnusedMedia(context, workspaceId);
      }
      return { results, epoch, serverTime: new Date().toISOString() };
    },
  }),
  defineRoute({
    operationId: 'pullRecords',
    summary: 'Get a page of the records that changed after a revision',
    method: 'get',
    path: '/sync',
    access: 'pro',
    query: pullQuerySchema,
    response: pullResponseSchema,
    errors: MEMBER_ERRORS,
    async handle({ context: { database }, session: { accountId }, query: { workspaceId, since } }) {
      const { epoch } = await requireMember(database, { workspaceId, accountId });
      const page = await readRecordPage(database, workspaceId, since);
      return { ...page, epoch, serverTime: new Date().toISOString() };
    },
  }),
];
