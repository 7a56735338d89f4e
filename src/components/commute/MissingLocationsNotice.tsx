import { useNavigation } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { useHomeMode } from '../../hooks/commute/useHomeMode';
import { selectUnlocatedCommunities } from '../../store/commute/commuteSelectors';
import { Notice } from '../ui/Notice';

export function MissingLocationsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useHomeMode();
  const count = useAppSelector(state => selectUnlocatedCommunities(state).length);
  if (count === 0) return null;
  return (
    <Notice
      icon={MapPinned}
      title={t('commute.proposals.missing', { count })}
      message={t('commute.proposals.missingHint')}
      action={{
        label: t('commute.proposals.open'),
        onPress: () => navigation.navigate('LocationProposals', { mode }),
      }}
    />
  );
}
