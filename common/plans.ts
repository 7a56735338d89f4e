export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** How many months of Pro an activation code of each plan adds. */
export const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };
