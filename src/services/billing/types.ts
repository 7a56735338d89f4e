import type { AxiosInstance } from 'axios';

export type PlanId = 'monthly' | 'yearly';

export interface Entitlement {
  isPro: boolean;
  expiresAt: string | null;
}

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export interface BillingDependencies {
  apiClient: AxiosInstance;
  /** Asks the user for an activation code. Resolves to null if the user cancels. */
  requestActivationCode(planId: PlanId): Promise<string | null>;
}

export type BillingFactory = (dependencies: BillingDependencies) => Billing;
