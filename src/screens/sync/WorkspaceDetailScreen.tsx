import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { MembersPanel } from '../../components/workspaces/MembersPanel';
import { WorkspaceActions } from '../../components/workspaces/WorkspaceActions';
import { WorkspaceHeader } from '../../components/workspaces/WorkspaceHeader';
import { WorkspaceNotice } from '../../components/workspaces/WorkspaceNotice';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkspaceSummaries } from '../../hooks/workspaces/useWorkspaceSummaries';
import { selectSession } from '../../store/account/accountSlice';
import { selectWorkspaceRecords } from '../../store/records/recordSelectors';
import { switchWorkspace } from '../../store/workspaces/workspaceThunks';
import type { RootScreenProps } from '../../types/navigation';

export function WorkspaceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkspaceDetail'>): ReactElement {
  const { workspaceId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const summary = useWorkspaceSummaries().find(({ workspace }) => workspace.id === workspaceId);
  const records = useAppSelector(state => selectWorkspaceRecords(state, workspaceId));
  const accountId = useAppSelector(state => selectSession(state)?.accountId);

  if (!summary) {
    return (
      <Screen title={t('sync.workspace.detailTitle')}>
        <StatusView icon={FolderX} title={t('sync.workspace.gone')}>
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </StatusView>
      </Screen>
    );
  }

  const { workspace, isActive } = summary;
  const hasAccess = workspace.accountId === accountId && !workspace.isReadOnly;
  return (
    <Screen title={t('sync.workspace.detailTitle')} backdrop="top">
      <WorkspaceHeader summary={summary} records={records} />
      {!isActive && (
        <Button
          label={t('sync.workspace.open')}
          variant="secondary"
          isLoading={isRunning}
          onPress={() => runAction(() => dispatch(switchWorkspace(workspaceId)))}
        />
      )}
      <WorkspaceNotice workspace={workspace} />
      {hasAccess && <MembersPanel workspace={workspace} />}
      <WorkspaceActions workspace={workspace} records={records} hasAccess={hasAccess} />
    </Screen>
  );
}
