import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- At most one row: the import whose tiles and places are being served.
    create table map_imports (
      id uuid primary key,
      imported_at timestamptz not null default now()
    );

    create table places (
      name text not null,
      category text collate "C" not null,
      lat double precision not null,
      lng double precision not null,
      search_text text collate "C" not null,
      grams text[] collate "C" not null
    );
    -- Without fastupdate, a search never scans a list of entries that await indexing.
    create index places_grams_index on places using gin (grams) with (fastupdate = off);
    create index places_position_index on places (category, lat, lng);
  `.execute(database);
}
