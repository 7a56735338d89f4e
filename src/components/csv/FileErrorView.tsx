import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import type { CsvFileErrorCode } from '../../domain/csv/CsvFileError';
import { CSV_ENCODINGS } from '../../domain/csv/table/decodeCsv';
import { CSV_LIMIT_VALUES } from '../../i18n/describeCsv';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { StatusView } from '../ui/StatusView';
import type { FileProps } from './fileProps';

interface Props extends FileProps {
  errorCode: CsvFileErrorCode | 'unreadable';
}

export function FileErrorView({
  errorCode,
  fileName,
  encoding,
  onChangeEncoding,
  onChooseFile,
}: Props): ReactElement {
  const { t } = useTranslation();
  // A wrong encoding can also decode without an error, into text that has no header.
  const offersEncoding = errorCode === 'wrongEncoding' || encoding !== 'utf-8';
  return (
    <StatusView
      icon={FileX}
      title={t('csv.fileError.title', { fileName })}
      message={t(`csv.fileError.${errorCode}`, {
        ...CSV_LIMIT_VALUES,
        encoding: t(`csv.encodings.${encoding}`),
      })}
    >
      {offersEncoding && (
        <ChipGroup
          label={t('csv.encoding')}
          options={CSV_ENCODINGS.map(value => ({ value, label: t(`csv.encodings.${value}`) }))}
          selection={encoding}
          onSelect={onChangeEncoding}
          isSegmented
        />
      )}
      <Button
        variant={offersEncoding ? 'secondary' : 'primary'}
        label={t('csv.chooseAnother')}
        onPress={onChooseFile}
      />
      <AppText variant="caption" color={colors.secondaryText} isCentered>
        {t('csv.fileError.unchanged')}
      </AppText>
    </StatusView>
  );
}
