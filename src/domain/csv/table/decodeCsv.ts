import { TextDecoder } from '@exodus/bytes/encoding.js';

import { LIMITS } from '../../../../common/limits';
import { CsvFileError } from '../CsvFileError';

export const CSV_ENCODINGS = ['utf-8', 'gbk', 'utf-16le'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

/** The first bytes of an .xlsx, which is a ZIP archive, and of an .xls. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.csvFileBytes) {
    throw new CsvFileError(
      'fileTooLarge',
      `File size must be at most ${LIMITS.csvFileBytes} bytes, received ${sizeBytes}`,
    );
  }
}

/** Decodes strictly: a byte sequence that is invalid in `encoding` throws a CsvFileError. */
export function decodeCsv(bytes: Uint8Array, encoding: CsvEncoding): string {
  checkFileSize(bytes.length);
  if (
    WORKBOOK_SIGNATURES.some(signature => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new CsvFileError(
      'workbook',
      'File is an Excel workbook or a ZIP archive; save it as CSV',
    );
  }
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError(
      'wrongEncoding',
      `File is not valid ${encoding}; the encodings are ${CSV_ENCODINGS.join(', ')}`,
    );
  }
}
