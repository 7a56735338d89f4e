import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsOnline } from '../../store/connectivitySlice';
import { Notice } from '../ui/Notice';

export function OfflineProNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : <Notice icon={CloudOff} message={t('account.paywall.offline')} />;
}
