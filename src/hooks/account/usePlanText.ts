import { useTranslation } from 'react-i18next';

import {
  selectEntitlement,
  selectPlanStatus,
  type PlanStatus,
} from '../../store/account/accountSlice';
import { useAppSelector } from '../storeHooks';
import { useFormatters } from '../useFormatters';

interface PlanText {
  status: PlanStatus;
  title: string;
  description: string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = useAppSelector(selectPlanStatus);
  const { expiresAt } = useAppSelector(selectEntitlement);
  const description =
    status === 'pro'
      ? t('account.plan.pro.description', { date: expiresAt && formatDate(expiresAt) })
      : t(`account.plan.${status}.description`);
  return { status, title: t(`account.plan.${status}.title`), description };
}
