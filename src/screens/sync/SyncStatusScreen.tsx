import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusedChanges } from '../../components/sync/RefusedChanges';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { formatNumber } from '../../i18n/formatters';
import { selectLastSyncTime, selectUnsentCount } from '../../store/sync/syncSelectors';
import { selectActiveWorkspace } from '../../store/workspaces/workspacesSlice';
import type { RootScreenProps } from '../../types/navigation';

export function SyncStatusScreen({ navigation }: RootScreenProps<'SyncStatus'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getName = useWorkspaceName();
  const workspace = useAppSelector(selectActiveWorkspace);
  const lastSyncTime = useAppSelector(selectLastSyncTime);
  const unsentCount = useAppSelector(selectUnsentCount);
  const lastSyncText = lastSyncTime
    ? `${formatDate(lastSyncTime)} ${format(lastSyncTime, 'HH:mm')}`
    : t('sync.details.never');

  return (
    <Screen title={t('sync.title')} backdrop="top">
      <SyncStatusCard />
      <RefusedChanges />
      <Panel footnote={t('sync.details.footnote')}>
        <Row
          label={t('sync.details.workspace')}
          value={getName(workspace)}
          onPress={() => navigation.navigate('Workspaces', undefined, { pop: true })}
        />
        {!!workspace?.accountId && <Row label={t('sync.details.lastSync')} value={lastSyncText} />}
        {!!workspace?.accountId && (
          <Row label={t('sync.details.unsent')} value={formatNumber(unsentCount)} />
        )}
      </Panel>
    </Screen>
  );
}
