import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPro } from '../../store/account/accountSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { Notice } from '../ui/Notice';

/** Says in advance why Extract will not run. Renders nothing when it will. */
export function ImportAvailability(): ReactElement | null {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const isOnline = useAppSelector(selectIsOnline);
  if (!isPro) return <Notice icon={Crown} message={t('textImport.proNotice')} />;
  if (!isOnline) return <Notice icon={CloudOff} message={t('textImport.offlineNotice')} />;
  return null;
}
