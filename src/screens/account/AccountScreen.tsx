import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountDetails } from '../../components/account/AccountDetails';
import { SignOutSheet, type SignOutKind } from '../../components/account/SignOutSheet';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { showToast } from '../../components/ui/ToastHost';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectAccount } from '../../store/account/accountSlice';
import { getSignOutSummary, type SignOutSummary } from '../../store/workspaces/accountWorkspaces';
import type { RootScreenProps } from '../../types/navigation';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { runAction } = useAsyncAction();
  const [sheet, setSheet] = useState<{ kind: SignOutKind; initialSummary: SignOutSummary } | null>(
    null,
  );

  function openSheet(kind: SignOutKind): void {
    runAction(async () => setSheet({ kind, initialSummary: await dispatch(getSignOutSummary()) }));
  }

  function finishSignOut(kind: SignOutKind): void {
    setSheet(null);
    showToast({ message: t(`account.${kind}.done`) });
  }

  return (
    <Screen title={t('account.title')}>
      {account ? (
        <AccountDetails email={account.email} onSignOut={openSheet} />
      ) : (
        <StatusView
          icon={UserRound}
          title={t('account.signedOut.title')}
          message={t('account.signedOut.message')}
        >
          <Button
            label={t('account.signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </StatusView>
      )}
      {sheet && (
        <SignOutSheet
          {...sheet}
          onDone={() => finishSignOut(sheet.kind)}
          onCancel={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
