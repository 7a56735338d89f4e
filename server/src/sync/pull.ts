import { sql, type RawBuilder } from 'kysely';
import { LIMITS } from '../../../common/limits';
import type { SyncRecord } from '../../../common/sync/types';
import type { Database } from '../db/database';
import { convertRow, type RecordRow } from './recordRows';

export interface RecordPage {
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
}

type PageRow = RecordRow & { totalBytes: number };

/** Leaves room for the response's other properties. */
const MAX_RECORD_BYTES = LIMITS.pullBytes - 1024;

/** Selects a page and one row beyond it, which shows that there is more. */
export function buildPageQuery(workspaceId: string, since: number): RawBuilder<PageRow> {
  return sql<PageRow>`
    select type, id, revision, content, total_bytes
    from (
      select *, sum(byte_count) over (order by revision rows unbounded preceding) as total_bytes
      from records
      where workspace_id = ${workspaceId} and revision > ${since}
      order by revision
      limit ${LIMITS.pullRecordCount + 1}
    ) as candidates
    where total_bytes - byte_count <= ${MAX_RECORD_BYTES}
    order by revision
  `;
}

export async function readRecordPage(
  database: Database,
  workspaceId: string,
  since: number,
): Promise<RecordPage> {
  const { rows } = await buildPageQuery(workspaceId, since).execute(database);
  const records = rows
    .slice(0, LIMITS.pullRecordCount)
    .filter(row => row.totalBytes <= MAX_RECORD_BYTES)
    .map(convertRow);
  return {
    records,
    cursor: records.at(-1)?.revision ?? since,
    hasMore: rows.length > records.length,
  };
}
