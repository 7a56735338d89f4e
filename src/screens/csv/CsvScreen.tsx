import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODES } from '../../../common/records/enums';
import { ModeTransferCard } from '../../components/csv/ModeTransferCard';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { CSV_LIMIT_VALUES } from '../../i18n/describeCsv';
import type { RootScreenProps } from '../../types/navigation';

export function CsvScreen({ navigation }: RootScreenProps<'Csv'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('csv.title')} backdrop="top">
      {MODES.map(mode => (
        <ModeTransferCard
          key={mode}
          mode={mode}
          onImport={() => navigation.navigate('CsvImport', { mode })}
        />
      ))}
      <Panel title={t('csv.guide.title')}>
        <Row
          icon={FileDown}
          label={t('csv.guide.importTitle')}
          description={t('csv.guide.importText', CSV_LIMIT_VALUES)}
        />
        <Row
          icon={FileUp}
          label={t('csv.guide.exportTitle')}
          description={t('csv.guide.exportText')}
        />
      </Panel>
    </Screen>
  );
}
