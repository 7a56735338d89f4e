import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/theme';
import type { LocalWorkspace } from '../../domain/workspaces/types';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProAction } from '../../hooks/account/useProAction';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ApiSchemas } from '../../services/api/types';
import { createInvite, removeMember } from '../../store/workspaces/workspaceThunks';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { useMembers } from '../../hooks/workspaces/useMembers';

interface Props {
  workspace: LocalWorkspace;
}

export function MembersPanel({ workspace }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accent = useAccent();
  const name = useWorkspaceName()(workspace);
  const { members, error, reloadMembers } = useMembers(workspace);
  const invitation = useProAction();
  const removal = useAsyncAction();
  const [invite, setInvite] = useState<ApiSchemas['Invite'] | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<ApiSchemas['Member'] | null>(null);
  const spinner = <ActivityIndicator color={accent.color} />;

  const confirmRemoval = (accountId: string) =>
    removal.runAction(async () => {
      await dispatch(removeMember(workspace.id, accountId));
      setMemberToRemove(null);
      reloadMembers();
    });
  const closeInvite = () => {
    setInvite(null);
    reloadMembers();
  };

  return (
    <>
      <Panel
        title={t('sync.workspace.memberList.title')}
        footnote={t('sync.workspace.memberList.footnote')}
      >
        {members?.map(member => (
          <MemberRow
            key={member.accountId}
            member={member}
            isCurrentAccount={member.accountId === workspace.accountId}
            onRemove={
              workspace.isOwner && !member.isOwner ? () => setMemberToRemove(member) : undefined
            }
          />
        ))}
        {!members && !error && (
          <Row label={t('common.loading')} color={colors.secondaryText} trailing={spinner} />
        )}
        {!!error && (
          <Row
            icon={CloudOff}
            label={t('sync.workspace.memberList.loadFailed')}
            description={getErrorMessage(error, t)}
            trailing={<Button label={t('common.retry')} variant="text" onPress={reloadMembers} />}
          />
        )}
        {workspace.isOwner && (
          <Row
            icon={UserPlus}
            color={accent.color}
            label={t('sync.workspace.invite.action')}
            trailing={invitation.isRunning ? spinner : undefined}
            onPress={() =>
              invitation.runAction(() => dispatch(createInvite(workspace.id)).then(setInvite))
            }
          />
        )}
      </Panel>
      {invite && <InviteSheet name={name} invite={invite} onClose={closeInvite} />}
      {memberToRemove && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('sync.workspace.memberList.removeTitle', { email: memberToRemove.email })}
          message={t('sync.workspace.memberList.removeMessage')}
          confirmLabel={t('sync.workspace.memberList.removeConfirm')}
          isLoading={removal.isRunning}
          onConfirm={() => confirmRemoval(memberToRemove.accountId)}
          onCancel={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
