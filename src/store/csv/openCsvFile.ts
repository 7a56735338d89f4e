import type { PickedDocument } from '../../device/types';
import { CsvFileError, type CsvFileErrorCode } from '../../domain/csv/CsvFileError';
import { checkFileSize, decodeCsv, type CsvEncoding } from '../../domain/csv/table/decodeCsv';
import { readTable, type CsvTable } from '../../domain/csv/table/readTable';
import { yieldToInterface } from '../../services/mapInSlices';

export type CsvFileContent = { table: CsvTable } | { errorCode: CsvFileErrorCode | 'unreadable' };

/** Reads a picked file as a table. A file over the size limit is refused without being read. */
export async function openCsvFile(
  document: PickedDocument,
  encoding: CsvEncoding,
): Promise<CsvFileContent> {
  try {
    checkFileSize(document.sizeBytes);
    const bytes = await document.readBytes();
    await yieldToInterface();
    const text = decodeCsv(bytes, encoding);
    await yieldToInterface();
    return { table: readTable(text) };
  } catch (error) {
    return { errorCode: error instanceof CsvFileError ? error.code : 'unreadable' };
  }
}
