import { authRoutes } from './auth/routes';
import { entitlementRoutes } from './entitlements/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';

export const ROUTES: readonly Route[] = [...healthRoutes, ...authRoutes, ...entitlementRoutes];
