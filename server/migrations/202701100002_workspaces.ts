import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table workspaces (
      id uuid primary key,
      name text not null,
      owner_id uuid not null references accounts,
      created_at timestamptz not null default now(),
      epoch uuid not null default gen_random_uuid(),
      revision bigint not null default 0,
      listing_count integer not null default 0
    );
    create index workspaces_owner_id_index on workspaces (owner_id);

    create table deleted_workspaces (
      id uuid primary key
    );

    create table members (
      workspace_id uuid not null references workspaces on delete cascade,
      account_id uuid not null references accounts on delete cascade,
      joined_at timestamptz not null default now(),
      primary key (workspace_id, account_id)
    );
    create index members_account_id_index on members (account_id);

    create table invites (
      code_hash text primary key,
      workspace_id uuid not null references workspaces on delete cascade,
      expires_at timestamptz not null
    );
    create index invites_workspace_id_index on invites (workspace_id);

    -- content is json, not jsonb: it is only read whole, and json needs no conversion either way.
    -- Look-ups use key, not workspace_id and id. Statistics say that a new workspace is empty, so
    -- with workspace_id in a condition the planner would scan the workspace by the revision index.
    create table records (
      workspace_id uuid not null references workspaces on delete cascade,
      type text collate "C" not null,
      id text not null,
      key text collate "C" generated always as (workspace_id::text || '/' || id) stored,
      revision bigint not null,
      content json not null,
      byte_count integer not null,
      parent_key text collate "C",
      is_purged boolean not null,
      deletion_received_at timestamptz,
      primary key (key, type)
    );
    create index records_revision_index on records (workspace_id, revision);
    create index records_parent_index on records (parent_key) where parent_key is not null;
    create index records_destination_index on records (workspace_id)
      where type = 'destination' and not is_purged;
    create index records_deletion_index on records (deletion_received_at)
      where deletion_received_at is not null;

    create table media (
      workspace_id uuid not null references workspaces on delete cascade,
      id text collate "C" not null,
      mime_type text not null,
      byte_count integer not null,
      uploaded_at timestamptz not null,
      primary key (workspace_id, id)
    );
  `.execute(database);
}
