import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/ToastHost';
import type { Entitlement } from '../../services/billing/types';
import { useFormatters } from '../useFormatters';

/** Returns a function that reports the result of a purchase or a restore. */
export function useEntitlementToast(): (entitlement: Entitlement) => void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ isPro, expiresAt }) =>
    showToast(
      isPro && expiresAt
        ? { message: t('account.subscription.restored', { date: formatDate(expiresAt) }) }
        : { tone: 'info', message: t('account.subscription.nothingToRestore') },
    );
}
