import type { ApiRequest } from '../api/types';
import { PurchaseCancelledError } from './PurchaseCancelledError';
import type { Billing, BillingDependencies, Entitlement } from './types';

/** Billing by the activation codes that the operator issues. Only the server grants Pro. */
export function createActivationCodeBilling({
  apiClient,
  requestActivationCode,
}: BillingDependencies): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    return (await apiClient.get<Entitlement>('/entitlement')).data;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchase(planId) {
      const code = await requestActivationCode(planId);
      if (code === null) throw new PurchaseCancelledError(`No code was entered for ${planId}`);
      const request: ApiRequest<'redeemActivationCode'> = { planId, code };
      return (await apiClient.post<Entitlement>('/entitlement/redeem', request)).data;
    },
  };
}
