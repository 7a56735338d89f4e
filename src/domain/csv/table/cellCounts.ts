import type { CsvTable } from './readTable';
import { isBlank, type CsvRecord } from './splitRecords';

/**
 * Returns a function that says whether a row's cell count can be innocent. A stray or missing
 * delimiter shifts values into the wrong columns, where they may still look valid, so a count that
 * differs from the header's passes only if it fits how the rest of the file is written.
 */
export function createCellCountCheck({ headers, rows }: CsvTable): (row: CsvRecord) => boolean {
  const hasSurplusBlanks = ({ cells }: CsvRecord) =>
    cells.length > headers.length && cells.slice(headers.length).every(isBlank);
  const endsInBlankCell = ({ cells }: CsvRecord) =>
    cells.length === headers.length && isBlank(cells[cells.length - 1]);
  const appendsDelimiters = rows.filter(hasSurplusBlanks).length * 2 > rows.length;
  const omitsTrailingBlanks = !rows.some(endsInBlankCell);

  return row => {
    if (row.cells.length === headers.length) return true;
    return row.cells.length < headers.length
      ? omitsTrailingBlanks
      : appendsDelimiters && hasSurplusBlanks(row);
  };
}
