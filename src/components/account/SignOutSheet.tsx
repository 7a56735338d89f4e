import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsPro } from '../../store/account/accountSlice';
import { deleteAccount, signOut } from '../../store/account/signOutThunks';
import { selectIsOnline } from '../../store/connectivitySlice';
import { syncNow } from '../../store/sync/syncThunks';
import { getSignOutSummary, type SignOutSummary } from '../../store/workspaces/accountWorkspaces';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { LocalDataChoice } from './LocalDataChoice';

export type SignOutKind = 'signOut' | 'deleteAccount';

interface Props {
  kind: SignOutKind;
  initialSummary: SignOutSummary;
  onDone: () => void;
  onCancel: () => void;
}

const THUNKS = { signOut, deleteAccount };

/** Confirms a sign-out or an account deletion. Mount it to show it. */
export function SignOutSheet({ kind, initialSummary, onDone, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canSync = useAppSelector(state => selectIsPro(state) && selectIsOnline(state));
  const [summary, setSummary] = useState(initialSummary);
  const [keepsOwnWorkspaces, setKeepsOwnWorkspaces] = useState(true);
  const confirmation = useAsyncAction();
  const sync = useAsyncAction();

  async function confirm(): Promise<void> {
    await dispatch(THUNKS[kind]({ keepsOwnWorkspaces }));
    onDone();
  }

  async function sendChanges(): Promise<void> {
    await dispatch(syncNow());
    setSummary(await dispatch(getSignOutSummary()));
  }

  const syncAction = {
    label: t(sync.isRunning ? 'account.localData.syncing' : 'account.localData.syncNow'),
    onPress: () => sync.runAction(sendChanges),
  };

  return (
    <ConfirmSheet
      isVisible
      title={t(`account.${kind}.title`)}
      message={t(`account.${kind}.message`)}
      confirmLabel={t(`account.${kind}.action`)}
      isDestructive={kind === 'deleteAccount' || !keepsOwnWorkspaces}
      isLoading={confirmation.isRunning}
      onConfirm={() => confirmation.runAction(confirm)}
      onCancel={onCancel}
    >
      <LocalDataChoice
        summary={summary}
        keepsOwnWorkspaces={keepsOwnWorkspaces}
        onChange={setKeepsOwnWorkspaces}
        syncAction={canSync ? syncAction : undefined}
      />
    </ConfirmSheet>
  );
}
