import { authRoutes } from './auth/routes';
import { entitlementRoutes } from './entitlements/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { importRoutes } from './import/routes';
import { placeRoutes } from './places/routes';
import { routingRoutes } from './routing/routes';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { workspaceRoutes } from './workspaces/routes';

export const ROUTES: readonly Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...entitlementRoutes,
  ...workspaceRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...placeRoutes,
  ...routingRoutes,
  ...importRoutes,
];
