import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../../common/plans';
import { OfflineProNotice } from '../../components/account/OfflineProNotice';
import { PlanOffer } from '../../components/account/PlanOffer';
import { PlanSummary } from '../../components/account/PlanSummary';
import { ProBenefits } from '../../components/account/ProBenefits';
import { PurchaseButton } from '../../components/account/PurchaseButton';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLapseAcknowledgement } from '../../hooks/account/useLapseAcknowledgement';
import { selectIsPro } from '../../store/account/accountSlice';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  useLapseAcknowledgement();

  return (
    <Screen
      title={t('account.subscription.title')}
      footer={<PurchaseButton planId={planId} onChangePlan={setPlanId} />}
    >
      <PlanSummary />
      <OfflineProNotice />
      <ProBenefits
        title={t('account.benefits.title')}
        footnote={t('account.subscription.lapseNote')}
      />
      <PlanOffer
        title={t(isPro ? 'account.plans.extendTitle' : 'account.plans.title')}
        planId={planId}
        onChangePlan={setPlanId}
      />
    </Screen>
  );
}
