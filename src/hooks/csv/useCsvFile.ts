import { useState } from 'react';

import type { PickedDocument } from '../../device/types';
import type { CsvEncoding } from '../../domain/csv/table/decodeCsv';
import { openCsvFile, type CsvFileContent } from '../../store/csv/openCsvFile';
import { useAsyncAction } from '../useAsyncAction';
import { useDevice } from '../useDevice';

interface CsvFile {
  document: PickedDocument;
  encoding: CsvEncoding;
  /** Null while the file is being read. */
  content: CsvFileContent | null;
}

interface CsvFileState {
  /** Null until the user has picked a file. */
  file: CsvFile | null;
  chooseFile: () => void;
  changeEncoding: (encoding: CsvEncoding) => void;
}

export function useCsvFile(): CsvFileState {
  const { documentPicker } = useDevice();
  const { runAction } = useAsyncAction();
  const [file, setFile] = useState<CsvFile | null>(null);

  const readFile = async (document: PickedDocument, encoding: CsvEncoding) => {
    setFile({ document, encoding, content: null });
    setFile({ document, encoding, content: await openCsvFile(document, encoding) });
  };

  return {
    file,
    chooseFile: () =>
      runAction(async () => {
        const document = await documentPicker.pickCsvFile();
        if (document) await readFile(document, 'utf-8');
      }),
    changeEncoding: encoding => {
      if (file && encoding !== file.encoding) runAction(() => readFile(file.document, encoding));
    },
  };
}
