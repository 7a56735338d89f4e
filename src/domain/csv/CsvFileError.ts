export type CsvFileErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'workbook'
  | 'wrongEncoding'
  | 'noHeader'
  | 'noRows'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'brokenQuotes';

/** A file that cannot be read as a table. `code` selects the translated text; `message` is technical. */
export class CsvFileError extends Error {
  constructor(
    readonly code: CsvFileErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'CsvFileError';
  }
}
