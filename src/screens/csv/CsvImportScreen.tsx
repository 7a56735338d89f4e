import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileErrorView } from '../../components/csv/FileErrorView';
import { ImportFlow } from '../../components/csv/ImportFlow';
import { ImportIntroduction } from '../../components/csv/ImportIntroduction';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useCsvFile } from '../../hooks/csv/useCsvFile';
import type { RootScreenProps } from '../../types/navigation';

export function CsvImportScreen({ route, navigation }: RootScreenProps<'CsvImport'>): ReactElement {
  const { mode } = route.params;
  const { t } = useTranslation();
  const { file, chooseFile, changeEncoding } = useCsvFile();

  if (!file?.content) {
    return (
      <Screen mode={mode} title={t('csv.importTitle')} backdrop="top">
        {file ? (
          <StatusView isLoading title={t('csv.reading')} message={file.document.name} />
        ) : (
          <ImportIntroduction mode={mode} onChooseFile={chooseFile} />
        )}
      </Screen>
    );
  }

  const fileProps = {
    fileName: file.document.name,
    encoding: file.encoding,
    onChangeEncoding: changeEncoding,
    onChooseFile: chooseFile,
  };
  if ('errorCode' in file.content) {
    return (
      <Screen mode={mode} title={t('csv.importTitle')} backdrop="top">
        <FileErrorView errorCode={file.content.errorCode} {...fileProps} />
      </Screen>
    );
  }
  return (
    <ImportFlow
      table={file.content.table}
      initialMode={mode}
      fileProps={fileProps}
      onViewList={importedMode => navigation.popTo('Tabs', { screen: importedMode })}
    />
  );
}
