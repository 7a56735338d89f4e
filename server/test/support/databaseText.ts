import { sql } from 'kysely';

/** Returns every row of every table as text, to check what the database does not hold. */
export async function readDatabaseText(database) {
  const tables = await database.introspection.getTables();
  const results = await Promise.all(
    tables.map(({ name }) =>
      sql`select row::text from ${sql.table(name)} as row`.execute(database),
    ),
  );
  return JSON.stringify(results.map(result => result.rows));
}
