import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODES, type Mode } from '../../../common/records/enums';
import { getExportedMode } from '../../domain/csv/import/ownExport';
import type { ImportSettings } from '../../domain/csv/import/types';
import { CSV_ENCODINGS } from '../../domain/csv/table/decodeCsv';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { formatCityName } from '../../i18n/describeCommunity';
import { CityPicker } from '../pickers/CityPicker';
import { MenuSheet } from '../ui/MenuSheet';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import type { FileProps } from './fileProps';

interface Props {
  table: CsvTable;
  settings: ImportSettings;
  fileProps: FileProps;
  onChange: (settings: ImportSettings) => void;
  onChangeMode: (mode: Mode) => void;
}

type Sheet = 'mode' | 'encoding' | 'cityMenu' | 'cityPicker';

export function ImportSettingsPanel({
  table,
  settings,
  fileProps,
  onChange,
  onChangeMode,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [openSheet, setOpenSheet] = useState<Sheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const modeName = t(`modes.${settings.mode}`);
  const isModeFixed = getExportedMode(table) !== null;

  return (
    <>
      <Panel title={t('csv.preview.settings')}>
        <Row
          label={t('csv.preview.mode')}
          description={isModeFixed ? t('csv.preview.modeFromFile', { mode: modeName }) : undefined}
          value={modeName}
          onPress={isModeFixed ? undefined : () => setOpenSheet('mode')}
        />
        {settings.mode !== 'car' && (
          <Row
            label={t('csv.preview.city')}
            description={t('csv.preview.cityHint')}
            value={formatCityName(settings.cityCode, i18n.language) ?? t('csv.preview.noCity')}
            onPress={() => setOpenSheet(settings.cityCode ? 'cityMenu' : 'cityPicker')}
          />
        )}
        <Row
          label={t('csv.encoding')}
          value={t(`csv.encodings.${fileProps.encoding}`)}
          onPress={() => setOpenSheet('encoding')}
        />
      </Panel>
      <MenuSheet
        isVisible={openSheet === 'mode'}
        title={t('csv.preview.mode')}
        items={MODES.map(mode => ({
          label: t(`modes.${mode}`),
          isSelected: mode === settings.mode,
          onPress: () => mode !== settings.mode && onChangeMode(mode),
        }))}
        onClose={closeSheet}
      />
      <MenuSheet
        isVisible={openSheet === 'encoding'}
        title={t('csv.encoding')}
        items={CSV_ENCODINGS.map(encoding => ({
          label: t(`csv.encodings.${encoding}`),
          isSelected: encoding === fileProps.encoding,
          onPress: () => fileProps.onChangeEncoding(encoding),
        }))}
        onClose={closeSheet}
      />
      <MenuSheet
        isVisible={openSheet === 'cityMenu'}
        title={t('csv.preview.city')}
        items={[
          { label: t('csv.preview.chooseCity'), onPress: () => setOpenSheet('cityPicker') },
          {
            label: t('csv.preview.noCity'),
            onPress: () => onChange({ ...settings, cityCode: null }),
          },
        ]}
        onClose={closeSheet}
      />
      {openSheet === 'cityPicker' && (
        <CityPicker
          selectedCityCode={settings.cityCode}
          onSelect={({ cityCode }) => onChange({ ...settings, cityCode })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
