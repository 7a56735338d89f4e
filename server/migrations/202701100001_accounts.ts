import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      pro_expires_at timestamptz
    );

    create table sign_in_codes (
      email text primary key,
      salt text not null,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index sessions_account_id_index on sessions (account_id);

    create table activation_codes (
      code_hash text primary key,
      plan_id text not null,
      redeemed_at timestamptz
    );

    -- rate-limiter-flexible requires these columns, in this order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
