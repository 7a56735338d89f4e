import { createDuplicateFinder, type Duplicate } from '../../domain/csv/import/duplicates';
import { collectOutcomes, createRowReader } from '../../domain/csv/import/readRows';
import type { ImportResult, ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { selectListings } from '../listings/listingSelectors';
import type { AppThunk } from '../types';
import { mapInSlices, type SliceOptions } from '../../services/mapInSlices';

export interface ImportPreview extends ImportResult {
  duplicates: Duplicate[];
}

/** Reads every row and compares it with the saved listings. It changes nothing. */
export function previewImport(
  table: CsvTable,
  settings: ImportSettings,
  options: SliceOptions = {},
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState) => {
    const { signal } = options;
    const result = collectOutcomes(
      await mapInSlices(table.rows, createRowReader(table, settings), options),
    );
    const listings = [...selectListings(getState(), settings.mode), ...result.rows];
    const duplicates = await mapInSlices(listings, createDuplicateFinder(), { signal });
    return { ...result, duplicates: duplicates.filter(duplicate => duplicate !== null) };
  };
}
