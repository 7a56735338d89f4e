import { cleanCell } from '../cellText';
import type { CsvTable } from '../table/readTable';

const SAMPLE_SIZE = 60;

export interface ColumnSample {
  /** Cleaned cells that have a value, from rows spread over the table. */
  cells: string[];
  /** The fraction of the sampled rows that have a value. */
  filledFraction: number;
}

export function sampleColumn({ rows }: CsvTable, columnIndex: number): ColumnSample {
  const sampleSize = Math.min(SAMPLE_SIZE, rows.length);
  const cells = Array.from(
    { length: sampleSize },
    (_, index) => rows[Math.floor((index * rows.length) / sampleSize)],
  )
    .map(row => cleanCell(row.cells[columnIndex] ?? ''))
    .filter(cell => cell !== null);
  return { cells, filledFraction: cells.length / sampleSize };
}
