import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanId } from '../../../common/plans';
import { OfflineProNotice } from '../../components/account/OfflineProNotice';
import { PlanOffer } from '../../components/account/PlanOffer';
import { PlanSummary } from '../../components/account/PlanSummary';
import { ProBenefits } from '../../components/account/ProBenefits';
import { ProHero } from '../../components/account/ProHero';
import { PurchaseButton } from '../../components/account/PurchaseButton';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLapseAcknowledgement } from '../../hooks/account/useLapseAcknowledgement';
import { selectPlanStatus } from '../../store/account/accountSlice';
import type { RootScreenProps } from '../../types/navigation';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectPlanStatus);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  useLapseAcknowledgement();

  function close(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer =
    status === 'pro' ? (
      <Button label={t('common.done')} onPress={close} style={styles.doneButton} />
    ) : (
      <PurchaseButton planId={planId} onChangePlan={setPlanId} onActivated={close} />
    );

  return (
    <Screen exitKind="close" backdrop="form" footer={footer}>
      <ProHero />
      <OfflineProNotice />
      {status !== 'free' && <PlanSummary />}
      <ProBenefits />
      {status !== 'pro' && (
        <PlanOffer title={t('account.plans.title')} planId={planId} onChangePlan={setPlanId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: { flex: 1 },
});
