import type { CsvRecord } from './splitRecords';

const DECIMAL_COMMA_PATTERN = /^-?[\d.]+,\d{1,2}$/;
const DECIMAL_POINT_PATTERN = /^-?[\d,]+\.\d{1,2}$/;
const CONTINENTAL_NUMBER_PATTERN = /^-?(?:[1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:,\d+)?$/;

function convertNumber(cell: string): string {
  return CONTINENTAL_NUMBER_PATTERN.test(cell.trim())
    ? cell.replace(/\./g, '').replace(',', '.')
    : cell;
}

/**
 * A spreadsheet that separates cells with semicolons usually writes 1234.5 as `1.234,5`. If the rows
 * have such a number and none with a decimal point, their numbers are rewritten.
 */
export function convertDecimalCommas(rows: CsvRecord[]): CsvRecord[] {
  const hasCell = (pattern: RegExp) =>
    rows.some(({ cells }) => cells.some(cell => pattern.test(cell.trim())));
  if (!hasCell(DECIMAL_COMMA_PATTERN) || hasCell(DECIMAL_POINT_PATTERN)) return rows;
  return rows.map(({ line, cells }) => ({ line, cells: cells.map(convertNumber) }));
}
