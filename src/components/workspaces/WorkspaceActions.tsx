import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import type { WorkspaceRecords } from '../../domain/records/types';
import { getPendingRecords } from '../../domain/sync/queue';
import type { LocalWorkspace } from '../../domain/workspaces/types';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { selectWorkspaces } from '../../store/workspaces/workspacesSlice';
import {
  deleteWorkspace,
  leaveWorkspace,
  removeLocalCopy,
  renameWorkspace,
} from '../../store/workspaces/workspaceThunks';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { WorkspaceNameSheet } from './WorkspaceNameSheet';

interface Props {
  workspace: LocalWorkspace;
  records: WorkspaceRecords;
  /** Whether the signed-in account is a member. */
  hasAccess: boolean;
}

const EXIT_THUNKS = { delete: deleteWorkspace, leave: leaveWorkspace, remove: removeLocalCopy };

type Exit = keyof typeof EXIT_THUNKS;

export function WorkspaceActions({ workspace, records, hasAccess }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = useWorkspaceName()(workspace);
  const { runAction, isRunning } = useAsyncAction();
  const [isRenaming, setIsRenaming] = useState(false);
  // Losing access is part of leaving, and must not reword the open question.
  const [askedExit, setAskedExit] = useState<Exit | null>(null);
  const isLocal = workspace.accountId === null;
  const isOnlyNotebook = useAppSelector(state => isLocal && selectWorkspaces(state).length === 1);
  const memberExit = workspace.isOwner ? 'delete' : 'leave';
  const exit = askedExit ?? (hasAccess ? memberExit : 'remove');
  const unsentCount = isLocal || exit === 'delete' ? 0 : getPendingRecords(records).length;

  const confirmExit = () =>
    runAction(async () => {
      await dispatch(EXIT_THUNKS[exit](workspace.id));
      navigation.goBack();
    });

  return (
    <>
      <Panel>
        {(isLocal || exit === 'delete') && (
          <Row
            icon={Pencil}
            label={t('sync.workspace.rename')}
            onPress={() => setIsRenaming(true)}
          />
        )}
        {!isOnlyNotebook && (
          <Row
            icon={exit === 'leave' ? LogOut : Trash}
            color={colors.danger}
            label={t(`sync.workspace.exit.${exit}.action`)}
            onPress={() => setAskedExit(exit)}
          />
        )}
      </Panel>
      {isRenaming && (
        <WorkspaceNameSheet
          title={t('sync.workspace.rename')}
          confirmLabel={t('common.save')}
          initialName={name}
          onSubmit={newName => dispatch(renameWorkspace(workspace.id, newName))}
          onClose={() => setIsRenaming(false)}
        />
      )}
      <ConfirmSheet
        isVisible={askedExit !== null}
        isDestructive
        title={t(`sync.workspace.exit.${exit}.title`, { name })}
        message={t(`sync.workspace.exit.${exit}.message`)}
        confirmLabel={t(`sync.workspace.exit.${exit}.action`)}
        isLoading={isRunning}
        onConfirm={confirmExit}
        onCancel={() => setAskedExit(null)}
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message={t('sync.workspace.exit.unsent', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
