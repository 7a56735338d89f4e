import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../../common/plans';
import { showToast } from '../../components/ui/ToastHost';
import { getAccountErrorMessage } from '../../i18n/errorMessages';
import { PurchaseCancelledError } from '../../services/billing/PurchaseCancelledError';
import { purchasePlan } from '../../store/account/billingThunks';
import { useAppDispatch } from '../storeHooks';
import { useEntitlementToast } from './useEntitlementToast';

type CodePrompt =
  { status: 'closed' | 'waiting' | 'submitting' } | { status: 'refused'; error: unknown };

export interface Purchase {
  prompt: CodePrompt;
  start: () => void;
  submitCode: (code: string) => void;
  cancel: () => void;
}

/** Runs `Billing.purchase`, and holds the state of the activation code prompt that it may open. */
export function usePurchase(planId: PlanId, onActivated?: () => void): Purchase {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showEntitlement = useEntitlementToast();
  const [prompt, setPrompt] = useState<CodePrompt>({ status: 'closed' });
  const resolveCode = useRef<(code: string | null) => void>(null);

  function promptForCode(): Promise<string | null> {
    setPrompt({ status: 'waiting' });
    return new Promise(resolve => (resolveCode.current = resolve));
  }

  async function runPurchase(requestCode: () => Promise<string | null>): Promise<void> {
    let hasRequestedCode = false;
    try {
      const entitlement = await dispatch(
        purchasePlan(planId, () => {
          hasRequestedCode = true;
          return requestCode();
        }),
      );
      setPrompt({ status: 'closed' });
      showEntitlement(entitlement);
      onActivated?.();
    } catch (error) {
      if (error instanceof PurchaseCancelledError) return;
      if (hasRequestedCode) setPrompt({ status: 'refused', error });
      else showToast({ tone: 'error', message: getAccountErrorMessage(error, t) });
    }
  }

  return {
    prompt,
    start: () => runPurchase(promptForCode),
    submitCode(code) {
      setPrompt({ status: 'submitting' });
      if (prompt.status === 'waiting') resolveCode.current?.(code);
      // A refusal ended the first purchase, so the corrected code starts another.
      if (prompt.status === 'refused') runPurchase(async () => code);
    },
    cancel() {
      setPrompt({ status: 'closed' });
      resolveCode.current?.(null);
    },
  };
}
