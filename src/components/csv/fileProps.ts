import type { CsvEncoding } from '../../domain/csv/table/decodeCsv';

/** The picked file, and the ways to read it differently or replace it. */
export interface FileProps {
  fileName: string;
  encoding: CsvEncoding;
  onChangeEncoding: (encoding: CsvEncoding) => void;
  onChooseFile: () => void;
}
