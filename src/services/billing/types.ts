import type { AxiosInstance } from 'axios';

import type { PlanId } from '../../../common/plans';
import type { ApiSchemas } from '../api/types';

export type Entitlement = ApiSchemas['Entitlement'];

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Rejects with a PurchaseCancelledError if the user cancels. */
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export interface BillingDependencies {
  apiClient: AxiosInstance;
  /** Asks the user for an activation code. Resolves to null if the user cancels. */
  requestActivationCode(planId: PlanId): Promise<string | null>;
}

export type BillingFactory = (dependencies: BillingDependencies) => Billing;
