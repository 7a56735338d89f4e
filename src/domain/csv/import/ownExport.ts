import { MODES, type Mode } from '../../../../common/records/enums';
import { MODE_HEADER } from '../fields/modeFields';
import { MODE_LABELS } from '../fields/valueLabels';
import type { CsvTable } from '../table/readTable';

/** Returns -1 for a file that this app did not write. */
export function findModeColumn({ headers }: CsvTable): number {
  const names = Object.values(MODE_HEADER).map(name => name.toLowerCase());
  return headers.findIndex(header => names.includes(header.toLowerCase()));
}

/** An export of this app is taken literally: nothing in it is completed from a catalog. */
export function isOwnExport(table: CsvTable): boolean {
  return findModeColumn(table) !== -1;
}

/** The mode that an export of this app was written from, or null for any other file. */
export function getExportedMode(table: CsvTable): Mode | null {
  const columnIndex = findModeColumn(table);
  const names = new Set(table.rows.map(({ cells }) => cells[columnIndex]?.trim()));
  return (
    MODES.find(mode => Object.values(MODE_LABELS[mode]).some(label => names.has(label))) ?? null
  );
}
