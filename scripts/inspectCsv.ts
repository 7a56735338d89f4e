import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { MODES } from '../common/records/enums';
import { describeProblem } from '../src/domain/csv/import/describeProblem';
import { getExportedMode } from '../src/domain/csv/import/ownExport';
import { readRows } from '../src/domain/csv/import/readRows';
import { findMissingFields } from '../src/domain/csv/import/requiredFields';
import { suggestSettings } from '../src/domain/csv/import/suggestSettings';
import type { ImportedRow, RowReport } from '../src/domain/csv/import/types';
import { checkFileSize, CSV_ENCODINGS, decodeCsv } from '../src/domain/csv/table/decodeCsv';
import { readTable } from '../src/domain/csv/table/readTable';

const USAGE = `Usage: npm run --silent csv:inspect -- --mode ${MODES.join('|')} [--encoding ${CSV_ENCODINGS.join('|')}] FILE`;

function formatRow(row: ImportedRow): object {
  if (row.type === 'car') return { line: row.line, fields: row.fields };
  const { name, ...communityFields } = row.community;
  return { line: row.line, fields: { communityName: name, ...communityFields, ...row.fields } };
}

function formatReport({ line, problem }: RowReport): object {
  return { line, reason: describeProblem(problem) };
}

function inspectCsv(): object {
  const { values, positionals } = parseArgs({
    options: { mode: { type: 'string' }, encoding: { type: 'string', default: 'utf-8' } },
    allowPositionals: true,
  });
  const mode = MODES.find(name => name === values.mode);
  const encoding = CSV_ENCODINGS.find(name => name === values.encoding.toLowerCase());
  if (!mode || !encoding || positionals.length !== 1) throw new Error(USAGE);

  const [filePath] = positionals;
  checkFileSize(statSync(filePath).size);
  const table = readTable(decodeCsv(readFileSync(filePath), encoding));
  const exportedMode = getExportedMode(table) ?? mode;
  if (exportedMode !== mode) {
    throw new Error(`File was exported from mode ${exportedMode}, received --mode ${mode}`);
  }

  const settings = suggestSettings(table, mode, null);
  const missingFields = findMissingFields(
    mode,
    settings.columns.map(column => column.fieldKey),
  );
  if (missingFields.length > 0) {
    throw new Error(
      `No column holds ${missingFields.join(', ')}; the headers are ${table.headers.join(', ')}`,
    );
  }
  const { rows, skipped, warnings } = readRows(table, settings);
  return {
    columns: settings.columns.map(({ fieldKey, unit }, index) => ({
      header: table.headers[index],
      field: fieldKey,
      unit,
    })),
    rows: rows.map(formatRow),
    skipped: skipped.map(formatReport),
    warnings: warnings.map(formatReport),
  };
}

try {
  console.log(JSON.stringify(inspectCsv(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
