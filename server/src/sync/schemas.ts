import { z } from 'zod';
import { LIMITS } from '../../../common/limits';
import { RECORD_TYPES } from '../../../common/records/types';
import { CHANGE_ERROR_CODES } from '../../../common/sync/types';
import { idSchema } from '../workspaces/schemas';

const fieldsSchema = z.record(z.string(), z.unknown());
const fieldTimesSchema = z
  .record(z.string(), z.string())
  .describe('The fields whose time differs from updatedAt');

// Only the shape is checked here. applyChanges checks the values, so that one change fails alone.
const changeSchema = z
  .object({
    type: z.string(),
    id: z.string(),
    updatedAt: z.string(),
    fields: fieldsSchema,
    fieldUpdatedAt: fieldTimesSchema.optional(),
  })
  .meta({ id: 'Change' });

const recordSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: z.string(),
    revision: z.int(),
    updatedAt: z.iso.datetime(),
    fields: fieldsSchema,
    fieldUpdatedAt: fieldTimesSchema,
  })
  .meta({ id: 'SyncRecord' });

const fieldIssueSchema = z.object({
  field: z.string(),
  code: z.string(),
  min: z.number().optional(),
  max: z.number().optional(),
});

const changeErrorSchema = z
  .object({
    code: z.enum(CHANGE_ERROR_CODES),
    message: z.string(),
    issues: z.array(fieldIssueSchema).optional(),
  })
  .meta({ id: 'ChangeError' });

const changeResultSchema = z
  .union([z.object({ record: recordSchema }), z.object({ error: changeErrorSchema })])
  .meta({ id: 'ChangeResult' });

const serverStateShape = {
  epoch: z.string().describe("Changes when the workspace's revisions are no longer comparable"),
  serverTime: z.iso.datetime(),
};

export const pushRequestSchema = z
  .object({ workspaceId: idSchema, changes: z.array(changeSchema).max(LIMITS.pushChangeCount) })
  .meta({ id: 'PushRequest' });

export const pushResponseSchema = z
  .object({
    results: z.array(changeResultSchema).describe('One for each change, in the same order'),
    ...serverStateShape,
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  workspaceId: idSchema,
  since: z.coerce.number().int().min(0).default(0).describe('The cursor of the last pull'),
});

export const pullResponseSchema = z
  .object({
    records: z.array(recordSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    ...serverStateShape,
  })
  .meta({ id: 'PullResponse' });
