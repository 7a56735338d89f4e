import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStatusLine } from '../../components/sync/SyncStatusLine';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/ToastHost';
import { AddWorkspacePanel } from '../../components/workspaces/AddWorkspacePanel';
import { WorkspaceRow } from '../../components/workspaces/WorkspaceRow';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import {
  useWorkspaceSummaries,
  type WorkspaceSummary,
} from '../../hooks/workspaces/useWorkspaceSummaries';
import { selectIsPro, selectSession } from '../../store/account/accountSlice';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { switchWorkspace } from '../../store/workspaces/workspaceThunks';
import type { RootScreenProps } from '../../types/navigation';

export function WorkspacesScreen({ navigation }: RootScreenProps<'Workspaces'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useWorkspaceName();
  const { runAction } = useAsyncAction();
  const summaries = useWorkspaceSummaries();
  const token = useAppSelector(state => selectSession(state)?.token);
  const isProOffered = useAppSelector(
    state => !selectIsPro(state) && selectSyncStatus(state) === 'local',
  );

  // Without Pro this only lists the account's workspaces, which can still be left or deleted.
  useEffect(() => {
    dispatch(syncNow());
  }, [token, dispatch]);

  const openDetail = (workspaceId: string) =>
    navigation.navigate('WorkspaceDetail', { workspaceId });
  const selectWorkspace = async ({ workspace, isActive }: WorkspaceSummary) => {
    if (isActive) return openDetail(workspace.id);
    await dispatch(switchWorkspace(workspace.id));
    showToast({
      tone: 'success',
      message: t('sync.workspace.switched', { name: getName(workspace) }),
    });
  };

  return (
    <Screen title={t('sync.workspace.title')} backdrop="top">
      <SyncStatusLine />
      {isProOffered && (
        <Notice
          icon={Users}
          title={t('sync.workspace.upsell.title')}
          message={t('sync.workspace.upsell.message')}
          action={{
            label: t('sync.workspace.upsell.action'),
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      )}
      <Panel footnote={t('sync.workspace.footnote')}>
        {summaries.map(summary => (
          <WorkspaceRow
            key={summary.workspace.id}
            summary={summary}
            isChecked={summary.isActive}
            onPress={() => runAction(() => selectWorkspace(summary))}
            action={
              <IconButton
                isPlain
                icon={Ellipsis}
                label={t('sync.workspace.manage', { name: getName(summary.workspace) })}
                onPress={() => openDetail(summary.workspace.id)}
              />
            }
          />
        ))}
      </Panel>
      <AddWorkspacePanel />
    </Screen>
  );
}
