import { sql } from 'kysely';
import type { Database } from '../db/database';
import { listIndexGrams, listSearchNames, NAME_DELIMITER } from '../places/searchText';
import type { ImportedPlace } from '../places/types';

const INSERT_BATCH_SIZE = 5_000;

function insertPlaces(database: Database, places: ImportedPlace[]): Promise<unknown> {
  const rows = places.map(place => {
    const names = listSearchNames(place);
    return {
      ...place,
      search_text: ['', ...names, ''].join(NAME_DELIMITER),
      grams: listIndexGrams(names),
    };
  });
  return sql`
    insert into places
    select * from json_populate_recordset(null::places, ${JSON.stringify(rows)})
  `.execute(database);
}

/** Replaces the places and makes `importId` current, in one transaction that blocks no search. */
export async function storePlaces(
  database: Database,
  importId: string,
  places: ImportedPlace[],
  onProgress?: (storedCount: number) => void,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await transaction.deleteFrom('places').execute();
    for (let index = 0; index < places.length; index += INSERT_BATCH_SIZE) {
      const batch = places.slice(index, index + INSERT_BATCH_SIZE);
      await insertPlaces(transaction, batch);
      onProgress?.(index + batch.length);
    }
    await transaction.deleteFrom('mapImports').execute();
    await transaction.insertInto('mapImports').values({ id: importId }).execute();
  });
  await sql`vacuum analyze places`.execute(database);
}
