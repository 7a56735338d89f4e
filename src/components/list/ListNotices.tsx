import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectUnreadableCount } from '../../store/records/recordSelectors';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Notice } from '../ui/Notice';

/** The state of the workspace as a whole, above every list. */
export function ListNotices(): ReactElement {
  const { t } = useTranslation();
  const unreadableCount = useAppSelector(selectUnreadableCount);
  return (
    <>
      <SyncStatusLine />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('list.unreadable', { count: unreadableCount })}
        />
      )}
    </>
  );
}
