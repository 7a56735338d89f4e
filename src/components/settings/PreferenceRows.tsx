import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { formatCityName } from '../../i18n/describeCommunity';
import { joinParts } from '../../i18n/formatters';
import { selectDestinations } from '../../store/records/recordSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { LANGUAGES } from '../../types/language';
import { MenuSheet } from '../ui/MenuSheet';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { CitySettingSheet } from './CitySettingSheet';

export function PreferenceRows(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const { cityCode, isCityDetected, language, listStyle } = useAppSelector(selectSettings);
  const destinationCount = useAppSelector(state => selectDestinations(state).length);
  const [openSheet, setOpenSheet] = useState<'city' | 'language' | null>(null);
  const cityText = joinParts([
    formatCityName(cityCode, i18n.language) ?? t('list.chooseCity'),
    isCityDetected && t('settings.cityDetected'),
  ]);

  return (
    <>
      <Panel title={t('settings.preferencesSection')}>
        <Row
          icon={MapPin}
          label={t('settings.city')}
          value={cityText}
          onPress={() => setOpenSheet('city')}
        />
        <Row
          icon={Route}
          label={t('settings.destinations')}
          value={destinationCount > 0 ? String(destinationCount) : undefined}
          onPress={() => navigation.navigate('Destinations')}
        />
        <Row
          icon={Scale}
          label={t('settings.weights')}
          onPress={() => navigation.navigate('Weights', { mode: 'buy' })}
        />
        <Row
          icon={Landmark}
          label={t('settings.loanTerms')}
          onPress={() => navigation.navigate('LoanTerms')}
        />
        <Row
          icon={Receipt}
          label={t('settings.purchaseTaxTable')}
          onPress={() => navigation.navigate('PurchaseTaxTable')}
        />
        <Row
          icon={Palette}
          label={t('settings.appearance')}
          value={t(`settings.listStyles.${listStyle}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <Row
          icon={Languages}
          label={t('settings.language')}
          value={t(`settings.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
      </Panel>
      {openSheet === 'city' && <CitySettingSheet onClose={() => setOpenSheet(null)} />}
      <MenuSheet
        isVisible={openSheet === 'language'}
        title={t('settings.language')}
        items={(['system', ...LANGUAGES] as const).map(option => ({
          label: t(`settings.languages.${option}`),
          isSelected: option === language,
          onPress: () => saveSettings({ language: option }),
        }))}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
