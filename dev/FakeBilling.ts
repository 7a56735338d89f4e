import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '../src/services/api/types';
import type { Billing, BillingDependencies, Entitlement } from '../src/services/billing/types';

/**
 * Billing that needs no activation code. The server checks Pro itself, so this grants and lapses it
 * through POST /dev/pro, which only the dev server and InMemoryServer have.
 */
export class FakeBilling implements Billing {
  constructor(private readonly apiClient: AxiosInstance) {}

  async getEntitlement(): Promise<Entitlement> {
    return (await this.apiClient.get<Entitlement>('/entitlement')).data;
  }

  purchase(): Promise<Entitlement> {
    return this.setPro(true);
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  /** Grants Pro to the signed-in account, or makes it lapse. */
  async setPro(isPro: boolean): Promise<Entitlement> {
    const { data: account } = await this.apiClient.get<ApiSchemas['Account']>('/account');
    return (await this.apiClient.post<Entitlement>('/dev/pro', { email: account.email, isPro }))
      .data;
  }
}

export function createFakeBilling({ apiClient }: BillingDependencies): FakeBilling {
  return new FakeBilling(apiClient);
}
