import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEntitlementToast } from '../../hooks/account/useEntitlementToast';
import { selectSession } from '../../store/account/accountSlice';
import { restorePurchases } from '../../store/account/billingThunks';
import { Button } from '../ui/Button';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const session = useAppSelector(selectSession);
  const showEntitlement = useEntitlementToast();
  const { runAction, isRunning } = useAsyncAction();

  const restore = () => runAction(async () => showEntitlement(await dispatch(restorePurchases())));

  return (
    <Button
      label={t('account.subscription.restore')}
      variant="text"
      isLoading={isRunning}
      // Pro belongs to the account, so signing in restores it.
      onPress={session ? restore : () => navigation.navigate('SignIn')}
    />
  );
}
