import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalWorkspace } from '../../domain/workspaces/types';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProAction } from '../../hooks/account/useProAction';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { selectInactiveStatus } from '../../store/sync/syncSelectors';
import { createWorkspace, switchWorkspace } from '../../store/workspaces/workspaceThunks';
import { STATUS_ICONS } from '../../hooks/sync/useSyncSummary';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  workspace: LocalWorkspace;
}

/** Why the workspace does not sync, and what to do about it. Nothing if it syncs. */
export function WorkspaceNotice({ workspace }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = useWorkspaceName()(workspace);
  const status = useAppSelector(state => selectInactiveStatus(state, workspace));
  const upload = useProAction();
  const { runAction } = useAsyncAction();
  if (!status) return null;

  const icon = STATUS_ICONS[status];
  if (workspace.hasFormerAccount) {
    return <Notice icon={icon} message={t('sync.workspace.formerAccount')} />;
  }
  if (status === 'local') {
    return (
      <>
        <Notice
          icon={icon}
          title={t('sync.firstSync.title')}
          message={t('sync.firstSync.message')}
        />
        <Button
          icon={CloudUpload}
          label={t('sync.firstSync.accept')}
          isLoading={upload.isRunning}
          onPress={() => upload.runAction(() => dispatch(createWorkspace(workspace.id, name)))}
        />
      </>
    );
  }

  const openExport = async () => {
    await dispatch(switchWorkspace(workspace.id));
    navigation.navigate('Csv');
  };
  const actions = {
    readOnly: { label: t('sync.exportCsv'), onPress: () => runAction(openExport) },
    signedOut: { label: t('sync.signIn'), onPress: () => navigation.navigate('SignIn') },
    lapsed: { label: t('sync.renew'), onPress: () => navigation.navigate('Paywall') },
    otherAccount: undefined,
  };
  return (
    <Notice
      tone="warning"
      icon={icon}
      message={t(`sync.explanation.${status}`)}
      action={actions[status]}
    />
  );
}
