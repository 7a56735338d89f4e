import Papa from 'papaparse';

export interface CsvRecord {
  /** The 1-based physical line on which the record starts. */
  line: number;
  /** Empty if a quote in the record is never closed. */
  cells: string[];
}

interface SplitOptions {
  delimiter: string;
  /** Splitting stops at this many records. */
  maxCount: number;
  /** Splitting stops at this many records with a broken quote, because each rescans the file. */
  maxBrokenCount: number;
}

export function hasBrokenQuote(record: CsvRecord): boolean {
  return record.cells.length === 0;
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** LF also ends CR LF and CR CR LF lines. The CRs stay in the last cell, which is trimmed later. */
function getLineEnd(text: string): '\n' | '\r' {
  return /\r+\n?|\n/.exec(text)?.[0].endsWith('\r') ? '\r' : '\n';
}

function countLineEnds(text: string, lineEnd: string): number {
  return text.split(lineEnd).length - 1;
}

/**
 * Splits `text` into its records that are not blank. A broken quote would swallow the lines after it,
 * so its line becomes a record without cells and splitting resumes on the next line.
 */
export function splitRecords(
  text: string,
  { delimiter, maxCount, maxBrokenCount }: SplitOptions,
): CsvRecord[] {
  const lineEnd = getLineEnd(text);
  const records: CsvRecord[] = [];
  let line = 1;

  /** Returns the text after the first line that has a broken quote, or '' if no line has one. */
  function splitUntilBrokenQuote(input: string): string {
    let recordStart = 0;
    let remainingText = '';
    Papa.parse<string[]>(input, {
      delimiter,
      newline: lineEnd,
      step: ({ data: cells, errors, meta }, parser) => {
        if (errors.length > 0) {
          records.push({ line, cells: [] });
          line += 1;
          const lineEndIndex = input.indexOf(lineEnd, recordStart);
          remainingText = lineEndIndex === -1 ? '' : input.slice(lineEndIndex + 1);
        } else {
          if (!cells.every(isBlank)) records.push({ line, cells });
          line += countLineEnds(input.slice(recordStart, meta.cursor), lineEnd);
          recordStart = meta.cursor;
        }
        if (errors.length > 0 || records.length >= maxCount) parser.abort();
      },
    });
    return remainingText;
  }

  let input = text;
  for (
    let brokenCount = 0;
    input !== '' && brokenCount < maxBrokenCount && records.length < maxCount;
    brokenCount += 1
  ) {
    // Papa Parse drops a leading BOM itself, which would shift its cursor against `input`.
    input = splitUntilBrokenQuote(input.replace(/^\uFEFF+/, ''));
  }
  return records;
}
