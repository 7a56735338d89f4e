import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODES } from '../../../common/records/enums';
import { AccentSwatches } from '../../components/settings/AccentSwatches';
import { CheckMark } from '../../components/ui/CheckMark';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { LIST_STYLES, selectSettings } from '../../store/settings/settingsSlice';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const { listStyle, accentColours } = useAppSelector(selectSettings);
  return (
    <Screen title={t('settings.appearance')}>
      <Panel title={t('settings.listStyle')}>
        {LIST_STYLES.map(option => (
          <Row
            key={option}
            role="radio"
            label={t(`settings.listStyles.${option}`)}
            description={t(`settings.listStyleHints.${option}`)}
            isChecked={option === listStyle}
            trailing={<CheckMark isChecked={option === listStyle} />}
            onPress={() => saveSettings({ listStyle: option })}
          />
        ))}
      </Panel>
      <Panel title={t('settings.accents')}>
        {MODES.map(mode => (
          <AccentSwatches
            key={mode}
            mode={mode}
            selectedName={accentColours[mode]}
            onSelect={name => saveSettings({ accentColours: { ...accentColours, [mode]: name } })}
          />
        ))}
      </Panel>
    </Screen>
  );
}
