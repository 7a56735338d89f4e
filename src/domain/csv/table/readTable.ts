import maxBy from 'lodash/maxBy';

import { LIMITS } from '../../../../common/limits';
import { CsvFileError } from '../CsvFileError';
import { isKnownHeader } from '../fields/matchHeader';
import { convertDecimalCommas } from './decimalCommas';
import { hasBrokenQuote, isBlank, splitRecords, type CsvRecord } from './splitRecords';

export interface CsvTable {
  headers: string[];
  rows: CsvRecord[];
}

export const MAX_COLUMN_COUNT = 1_000;
const MAX_BROKEN_QUOTE_COUNT = 200;
const HEADER_SEARCH_COUNT = 30;
const HEADER_SEARCH_LENGTH = 50_000;
/** Leaves room for title rows and for a scraper that repeats the header above each row. */
const MAX_RECORD_COUNT = HEADER_SEARCH_COUNT + 2 * LIMITS.csvRowCount;

/** In order of preference. */
const DELIMITERS = [',', '\t', ';', '，', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([^"\r\n])"?[^\r\n]*/i;

function countFilledCells({ cells }: CsvRecord): number {
  return cells.filter(cell => !isBlank(cell)).length;
}

function countNumericCells({ cells }: CsvRecord): number {
  return cells.filter(cell => /^\s*[¥￥]?\d/.test(cell)).length;
}

/** Known column names outweigh width, so a title row or a list inside one cell does not win. */
function scoreHeader(record: CsvRecord): number {
  const knownCount = record.cells.slice(0, MAX_COLUMN_COUNT).filter(isKnownHeader).length;
  const filledCount = countFilledCells(record);
  return knownCount - countNumericCells(record) + filledCount / (filledCount + 1);
}

function findHeader(
  text: string,
  delimiters: string[],
): { delimiter: string; header: CsvRecord } | undefined {
  const candidates = delimiters.flatMap(delimiter => {
    const options = {
      delimiter,
      maxCount: HEADER_SEARCH_COUNT,
      maxBrokenCount: HEADER_SEARCH_COUNT,
    };
    const records = splitRecords(text.slice(0, HEADER_SEARCH_LENGTH), options);
    // Below the first record, a row of data must not pass for a header just because it has no number.
    return records
      .filter(
        (record, index) =>
          countFilledCells(record) > 1 && (index === 0 || record.cells.some(isKnownHeader)),
      )
      .map(header => ({ delimiter, header, score: scoreHeader(header) }));
  });
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    'score',
  );
}

/** R and pandas can write row numbers in a first column that has no header cell. */
function hasUnnamedIndexColumn(headers: string[], rows: CsvRecord[]): boolean {
  const startsWithIndex = ({ cells }: CsvRecord) =>
    cells.length === headers.length + 1 &&
    /^\d{1,7}$/.test(cells[0]) &&
    !isBlank(cells[headers.length]);
  return rows.length > 1 && rows.every(startsWithIndex);
}

function splitRows(text: string, delimiter: string, header: CsvRecord): CsvRecord[] {
  const records = splitRecords(text, {
    delimiter,
    maxCount: MAX_RECORD_COUNT,
    maxBrokenCount: MAX_BROKEN_QUOTE_COUNT,
  });
  if (records.filter(hasBrokenQuote).length >= MAX_BROKEN_QUOTE_COUNT) {
    throw new CsvFileError(
      'brokenQuotes',
      `${MAX_BROKEN_QUOTE_COUNT} or more rows have an unclosed quote`,
    );
  }
  const isRepeatedHeader = ({ cells }: CsvRecord) =>
    header.cells.every((name, index) => cells[index]?.trim() === name.trim());
  const rows = records.filter(record => record.line > header.line && !isRepeatedHeader(record));
  if (rows.length > LIMITS.csvRowCount || records.length >= MAX_RECORD_COUNT) {
    throw new CsvFileError('tooManyRows', `Row count must be at most ${LIMITS.csvRowCount}`);
  }
  if (rows.length === 0) throw new CsvFileError('noRows', 'File has a header row and no data row');
  return rows;
}

/** Finds the delimiter and the header row, and splits the rows below it. Throws a CsvFileError. */
export function readTable(fileText: string): CsvTable {
  if (isBlank(fileText)) throw new CsvFileError('emptyFile', 'File is empty');
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(fileText)?.[1];
  const text = fileText.replace(SEPARATOR_LINE_PATTERN, '');
  const match = findHeader(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);
  if (!match) {
    throw new CsvFileError('noHeader', 'File has no header row with two or more column names');
  }

  const headers = match.header.cells.map(cell => cell.trim());
  if (headers.length > MAX_COLUMN_COUNT) {
    throw new CsvFileError(
      'tooManyColumns',
      `Column count must be at most ${MAX_COLUMN_COUNT}, received ${headers.length}`,
    );
  }
  const records = splitRows(text, match.delimiter, match.header);
  const rows = match.delimiter === ';' ? convertDecimalCommas(records) : records;
  return { headers: hasUnnamedIndexColumn(headers, rows) ? ['', ...headers] : headers, rows };
}
