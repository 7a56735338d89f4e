import { sql, type Selectable } from 'kysely';
import { RECORD_TYPES } from '../../../common/records/types';
import { getParentId, isDeleted, isPurged, PURGEABLE_TYPES } from '../../../common/sync/tombstones';
import type { Change, SyncRecord } from '../../../common/sync/types';
import { RECORD_ID_PATTERN } from '../../../common/sync/validateChange';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type RecordRow = Pick<Selectable<Tables['records']>, 'type' | 'id' | 'revision' | 'content'>;

/** At least the length of `"type":"destination","id":"","revision":9007199254740991,` and a comma. */
const RECORD_OVERHEAD_BYTES = 64;

export function convertRow({ type, id, revision, content }: RecordRow): SyncRecord {
  return { type, id, revision, ...content };
}

function isRecordId(value: unknown): value is string {
  return typeof value === 'string' && RECORD_ID_PATTERN.test(value);
}

/** Loads, in one query, the records that `applyChanges` needs to decide `changes`. */
export async function loadRelatedRecords(
  database: Database,
  workspaceId: string,
  changes: readonly Change[],
): Promise<SyncRecord[]> {
  const listKeys = (ids: unknown[]) => ids.filter(isRecordId).map(id => `${workspaceId}/${id}`);
  const namedKeys = listKeys(changes.flatMap(change => [change.id, getParentId(change)]));
  const parentKeys = listKeys(
    changes.map(change => (isPurged(change) ? change.id : getParentId(change))),
  );
  const hasDestination = changes.some(change => change.type === 'destination');

  const { rows } = await sql<RecordRow>`
    with named as (
      -- One index look-up for each key, which has at most one record of each type. With key = any(…),
      -- the planner scans the whole table whenever its statistics lag behind a large push.
      select found.* from unnest(${namedKeys}::text[]) as named_key
      cross join lateral (
        select * from records where key = named_key order by type limit ${RECORD_TYPES.length}
      ) as found
    )
    select type, id, revision, content from named
    union all
    select type, id, revision, content from records
    where parent_key = any(${parentKeys}::text[] || array(select parent_key from named where type = 'photo'))
    union all
    select type, id, revision, content from records
    where ${hasDestination} and workspace_id = ${workspaceId} and type = 'destination' and not is_purged
  `.execute(database);
  // A record can match more than one part of the query.
  return [...new Map(rows.map(row => [row.revision, row])).values()].map(convertRow);
}

/** Inserts or replaces `records` in one statement. */
export async function saveRecords(
  transaction: Database,
  workspaceId: string,
  records: readonly SyncRecord[],
  now: Date,
): Promise<void> {
  const rows = records.map(record => ({
    type: record.type,
    id: record.id,
    revision: record.revision,
    content: {
      updatedAt: record.updatedAt,
      fields: record.fields,
      fieldUpdatedAt: record.fieldUpdatedAt,
    },
    parent_id: getParentId(record),
    is_purged: isPurged(record),
    awaits_purge: isDeleted(record) && !isPurged(record) && PURGEABLE_TYPES.includes(record.type),
  }));
  await sql`
    insert into records (
      workspace_id, type, id, revision, content, byte_count, parent_key, is_purged, deletion_received_at
    )
    select
      ${workspaceId}, type, id, revision, content,
      octet_length(content::text) + octet_length(id) + ${RECORD_OVERHEAD_BYTES},
      ${`${workspaceId}/`} || parent_id, is_purged, case when awaits_purge then ${now}::timestamptz end
    from json_to_recordset(${JSON.stringify(rows)}) as row (
      type text, id text, revision bigint, content json, parent_id text, is_purged boolean,
      awaits_purge boolean
    )
    on conflict (key, type) do update set
      revision = excluded.revision,
      content = excluded.content,
      byte_count = excluded.byte_count,
      parent_key = excluded.parent_key,
      is_purged = excluded.is_purged,
      -- An edit of a deleted record leaves its purge date alone; a restore or a new deletion resets it.
      deletion_received_at = case
        when excluded.deletion_received_at is null then null
        when records.content #>> '{fields,deletedAt}' = excluded.content #>> '{fields,deletedAt}'
          then records.deletion_received_at
        else excluded.deletion_received_at
      end
  `.execute(transaction);
}
