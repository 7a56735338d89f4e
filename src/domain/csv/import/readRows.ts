import sortBy from 'lodash/sortBy';

import type { UntypedFields } from '../../../../common/records/types';
import { cleanCell } from '../cellText';
import { findField } from '../fields/modeFields';
import { createCellCountCheck } from '../table/cellCounts';
import type { CsvTable } from '../table/readTable';
import { hasBrokenQuote, isBlank, type CsvRecord } from '../table/splitRecords';
import { buildListing } from './buildListing';
import { createCarCompleter } from './completeCar';
import { completeHome } from './completeHome';
import { findModeColumn, isOwnExport } from './ownExport';
import { createCellReader } from './readCell';
import { REQUIREMENTS } from './requiredFields';
import type {
  ColumnSetting,
  ImportedListing,
  ImportResult,
  ImportSettings,
  RowProblem,
} from './types';

export type RowOutcome = { line: number } & (
  { listing: ImportedListing; warnings: RowProblem[] } | { problem: RowProblem }
);

/** If one of these is unreadable, the car's price would be wrong, not merely incomplete. */
const PRICE_KEYS = ['salePrice', 'discount'];

const TOTAL_LABEL_PATTERN =
  /^\s*(?:[合总小共]\s*计|汇总|平均[值数]?|均值|(?:grand |sub)?totals?|sum|average)\s*[:：]?\s*$/i;

function createCellsReader(table: CsvTable, { mode, columns }: ImportSettings) {
  const mappedColumns = columns.flatMap(({ fieldKey, unit }, columnIndex) => {
    const field = findField(mode, fieldKey);
    if (!field || (field.isOwnExportOnly && !isOwnExport(table))) return [];
    const readCell = createCellReader(field, table.headers[columnIndex], unit);
    return [{ columnIndex, field, readCell }];
  });
  // The first column to give a value that no column owns wins, and a location is the least certain.
  const orderedColumns = sortBy(mappedColumns, ({ field }) => field.key === 'location');
  const hasValues = (columnIndex: number) =>
    table.rows.some(({ cells }) => cleanCell(cells[columnIndex] ?? '') !== null);
  const ownedKeys = new Set(
    mappedColumns.flatMap(({ field, columnIndex }) => (hasValues(columnIndex) ? field.owns : [])),
  );

  function readCells(cells: string[]): { values: UntypedFields; problems: RowProblem[] } {
    const values: Record<string, unknown> = {};
    const problems: RowProblem[] = [];
    for (const { columnIndex, field, readCell } of orderedColumns) {
      const result = readCell(cells[columnIndex] ?? '');
      if (result.problem) problems.push(result.problem);
      for (const key in result.values) {
        const fillsGap = !ownedKeys.has(key) && !(key in values);
        if (fillsGap || field.owns.includes(key)) values[key] = result.values[key];
      }
    }
    return { values, problems };
  }
  return { readCells, ownedKeys };
}

function createCompleter(
  table: CsvTable,
  settings: ImportSettings,
  ownedKeys: ReadonlySet<string>,
): (values: UntypedFields) => UntypedFields {
  // An export is complete as it is, unless the user has added a column that is not a stored field.
  const isStoredOrIgnored = ({ fieldKey }: ColumnSetting) =>
    fieldKey === null || findField(settings.mode, fieldKey)?.format !== undefined;
  const isLiteral = isOwnExport(table) && settings.columns.every(isStoredOrIgnored);
  if (settings.mode !== 'car') {
    const addCity = (values: UntypedFields) => ({ cityCode: settings.cityCode, ...values });
    return isLiteral ? addCity : values => completeHome(addCity(values));
  }
  return isLiteral ? values => values : createCarCompleter(ownedKeys);
}

/** Replaces "required" by what was wrong with the cell that should have provided the value. */
function explainProblem(
  problem: RowProblem,
  cellProblems: RowProblem[],
  { mode }: ImportSettings,
): RowProblem {
  if (problem.code !== 'required') return problem;
  const sourceKeys =
    REQUIREMENTS[mode].find(({ fieldKey }) => fieldKey === problem.field)?.sourceKeys ?? [];
  return (
    cellProblems.find(
      cellProblem => 'field' in cellProblem && sourceKeys.includes(cellProblem.field),
    ) ?? problem
  );
}

/** Returns a function that reads one row of `table`, so that a caller can spread the rows over time. */
export function createRowReader(
  table: CsvTable,
  settings: ImportSettings,
): (row: CsvRecord) => RowOutcome {
  const { readCells, ownedKeys } = createCellsReader(table, settings);
  const completeValues = createCompleter(table, settings, ownedKeys);
  const headerCount = table.headers.length;
  const hasPlausibleCellCount = createCellCountCheck(table);
  const modeColumnIndex = findModeColumn(table);
  // A row that names its mode was exported, so it is a listing whatever it is called.
  const isTotalRow = ({ cells }: CsvRecord) =>
    isBlank(cells[modeColumnIndex] ?? '') &&
    TOTAL_LABEL_PATTERN.test(cells.find(cell => !isBlank(cell)) ?? '');

  return row => {
    const { line, cells } = row;
    if (hasBrokenQuote(row)) return { line, problem: { code: 'brokenQuote' } };
    if (isTotalRow(row)) return { line, problem: { code: 'totalRow' } };
    const { values, problems } = readCells(cells);
    if (!hasPlausibleCellCount(row) || (cells.length !== headerCount && problems.length > 0)) {
      return { line, problem: { code: 'cellCount', cellCount: cells.length, headerCount } };
    }

    const priceProblem = problems.find(
      problem => 'field' in problem && PRICE_KEYS.includes(problem.field),
    );
    if (priceProblem) return { line, problem: priceProblem };
    const completedValues = completeValues(values);
    if (values.salePrice && Number(completedValues.discount) < 0) {
      return { line, problem: { code: 'priceAboveGuidePrice', field: 'salePrice' } };
    }
    const result = buildListing(settings.mode, completedValues);
    return 'code' in result
      ? { line, problem: explainProblem(result, problems, settings) }
      : { line, listing: result, warnings: problems };
  };
}

export function collectOutcomes(outcomes: readonly RowOutcome[]): ImportResult {
  const result: ImportResult = { rows: [], skipped: [], warnings: [] };
  for (const outcome of outcomes) {
    const { line } = outcome;
    if ('problem' in outcome) {
      result.skipped.push(outcome);
    } else {
      result.rows.push({ line, ...outcome.listing });
      result.warnings.push(...outcome.warnings.map(problem => ({ line, problem })));
    }
  }
  return result;
}

export function readRows(table: CsvTable, settings: ImportSettings): ImportResult {
  return collectOutcomes(table.rows.map(createRowReader(table, settings)));
}
