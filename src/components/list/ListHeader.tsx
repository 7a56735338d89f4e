import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { formatCityName } from '../../i18n/describeCommunity';
import { joinParts } from '../../i18n/formatters';
import { selectActiveWorkspace } from '../../store/workspaces/workspacesSlice';
import { CitySettingSheet } from '../settings/CitySettingSheet';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/TabHeader';
import { Touchable } from '../ui/Touchable';

interface Props {
  mode: Mode;
}

export const ListHeader = memo(function ListHeaderView({ mode }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const accent = useAccent();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const cityName = formatCityName(
    useAppSelector(state => state.settings.cityCode),
    i18n.language,
  );
  const workspaceName = useAppSelector(state => selectActiveWorkspace(state)?.name);
  const overlineText = joinParts([cityName ?? t('list.chooseCity'), workspaceName]);

  return (
    <>
      <TabHeader
        title={t(`modes.${mode}`)}
        overline={
          <Touchable
            label={overlineText}
            onPress={() => setIsChoosingCity(true)}
            style={styles.cityButton}
          >
            <MapPin size={13} color={accent.color} style={styles.cityIcon} />
            <AppText
              variant="overline"
              color={accent.color}
              numberOfLines={1}
              style={styles.cityText}
            >
              {overlineText}
            </AppText>
          </Touchable>
        }
        actions={
          <>
            <IconButton
              label={t('list.importText')}
              icon={ClipboardPaste}
              onPress={() => navigation.navigate('TextImport', { mode })}
            />
            {mode !== 'car' && (
              <IconButton
                label={t('settings.destinations')}
                icon={Route}
                onPress={() => navigation.navigate('Destinations', { mode })}
              />
            )}
            <IconButton
              label={t('settings.weights')}
              icon={Scale}
              onPress={() => navigation.navigate('Weights', { mode })}
            />
          </>
        }
      />
      {isChoosingCity && <CitySettingSheet onClose={() => setIsChoosingCity(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  // The negative margins fit a full-size touch target around one line of text.
  cityButton: {
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginVertical: -14,
  },
  cityIcon: { flexShrink: 0 },
  cityText: { flexShrink: 1 },
});
