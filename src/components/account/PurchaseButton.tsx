import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanId } from '../../../common/plans';
import { useAppSelector } from '../../hooks/storeHooks';
import { usePurchase } from '../../hooks/account/usePurchase';
import { selectIsPro, selectSession } from '../../store/account/accountSlice';
import { Button } from '../ui/Button';
import { ActivationCodeSheet } from './ActivationCodeSheet';

interface Props {
  planId: PlanId;
  onChangePlan: (planId: PlanId) => void;
  onActivated?: () => void;
}

/** A footer button that starts the purchase, or the sign-in that must come first. */
export function PurchaseButton({ planId, onChangePlan, onActivated }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppSelector(selectSession);
  const isPro = useAppSelector(selectIsPro);
  const purchase = usePurchase(planId, onActivated);

  if (!session) {
    const openSignIn = () => navigation.navigate('SignIn');
    return (
      <Button label={t('account.paywall.signIn')} onPress={openSignIn} style={styles.button} />
    );
  }
  return (
    <>
      <Button
        label={t(isPro ? 'account.subscription.extend' : 'account.subscription.activate')}
        onPress={purchase.start}
        style={styles.button}
      />
      {purchase.prompt.status !== 'closed' && (
        <ActivationCodeSheet purchase={purchase} planId={planId} onChangePlan={onChangePlan} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
