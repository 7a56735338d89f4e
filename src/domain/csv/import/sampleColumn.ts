import { cleanCell } from '../cellText';
import type { CsvTable } from '../table/readTable';

const SAMPLE_SIZE = 60;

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
    .map(row => cleanCell(row.cells[columnIndex] ?? ''))
    .filter(cell => cell !== null);
  return { cells, filledFraction: cells.length / sampledRows.length };
}
