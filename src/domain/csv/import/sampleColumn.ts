import { cleanCell } from '../cellText';
import type { CsvTable } from '../table/readTable';

const SAMPLE_SIZE = 60;
const MAX_SAMPLED_LENGTH = 500;
const EXAMPLE_COUNT = 3;
const EXAMPLE_LENGTH = 60;

export interface ColumnSample {
  /** Cleaned cells that have a value, from rows spread over the table. */
  cells: string[];
  /** The fraction of the sampled rows that have a value. */
  filledFraction: number;
}

export function sampleEvenly<Item>(items: readonly Item[]): Item[] {
  const sampleSize = Math.min(SAMPLE_SIZE, items.length);
  return Array.from(
    { length: sampleSize },
    (_, index) => items[Math.floor((index * items.length) / sampleSize)],
  );
}

export function sampleColumn({ rows }: CsvTable, columnIndex: number): ColumnSample {
  const sampledRows = sampleEvenly(rows);
  const cells = sampledRows
    .map(row => cleanCell((row.cells[columnIndex] ?? '').slice(0, MAX_SAMPLED_LENGTH)))
    .filter(cell => cell !== null);
  return { cells, filledFraction: cells.length / sampledRows.length };
}

/** The first few different values of a column, each on one line and shortened, to show to the user. */
export function getExampleCells({ rows }: CsvTable, columnIndex: number): string[] {
  const cells = rows.slice(0, SAMPLE_SIZE).map(row => (row.cells[columnIndex] ?? '').trim());
  return [...new Set(cells)]
    .filter(cell => cell !== '')
    .slice(0, EXAMPLE_COUNT)
    .map(cell => cell.slice(0, EXAMPLE_LENGTH).replace(/\s+/g, ' '));
}
