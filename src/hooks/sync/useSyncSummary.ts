import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { useAppSelector } from '../storeHooks';
import { useAccent } from '../useAccent';
import { formatNumber } from '../../i18n/formatters';
import {
  selectRefusedRecords,
  selectSyncProgress,
  selectSyncStatus,
  selectUnsentCount,
  type SyncStatus,
} from '../../store/sync/syncSelectors';

interface SyncSummary {
  status: SyncStatus;
  icon: LucideIcon;
  /** A `#RRGGBB` colour. Undefined for the states that are normal and stay quiet. */
  color?: string;
  title: string;
  /** The count of unsent changes, while they are waiting for something. */
  detail?: string;
}

export const STATUS_ICONS: Record<SyncStatus, LucideIcon> = {
  local: Smartphone,
  readOnly: Lock,
  signedOut: CirclePause,
  otherAccount: CirclePause,
  lapsed: CirclePause,
  offline: CloudOff,
  failed: CloudAlert,
  syncing: RefreshCw,
  refused: CloudAlert,
  synced: CloudCheck,
};

const WAITING_STATUSES: readonly SyncStatus[] = [
  'signedOut',
  'otherAccount',
  'lapsed',
  'offline',
  'failed',
];

/** The active workspace's sync status, in words. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const accent = useAccent();
  const status = useAppSelector(selectSyncStatus);
  const progress = useAppSelector(selectSyncProgress);
  const waitingCount = useAppSelector(state =>
    WAITING_STATUSES.includes(status) ? selectUnsentCount(state) : 0,
  );
  const refusedCount = useAppSelector(state =>
    status === 'refused' ? selectRefusedRecords(state).length : 0,
  );

  const getTitle = () => {
    if (status === 'refused') return t('sync.refusals.count', { count: refusedCount });
    if (status !== 'syncing' || !progress) return t(`sync.status.${status}`);
    return t(`sync.progress.${progress.phase}`, {
      completed: formatNumber(progress.completedCount),
      total: formatNumber(progress.totalCount ?? 0),
    });
  };
  const statusColors: Partial<Record<SyncStatus, string>> = {
    synced: colors.success,
    syncing: accent.color,
    refused: colors.warning,
    failed: colors.warning,
  };

  return {
    status,
    icon: STATUS_ICONS[status],
    color: statusColors[status],
    title: getTitle(),
    detail: waitingCount > 0 ? t('sync.unsent', { count: waitingCount }) : undefined,
  };
}
