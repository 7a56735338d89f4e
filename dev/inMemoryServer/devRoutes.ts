import type { PlanId } from '../../common/plans';
import type { InMemoryServer } from './InMemoryServer';
import type { Route } from './route';

type DevRoute = Route<{ email: string; isPro: boolean; planId: PlanId }>;

/** The routes that the real server's dev entry point adds, so that one test can use either server. */
export function createDevRoutes(server: InMemoryServer): DevRoute[] {
  return [
    {
      method: 'get',
      path: '/dev/mail',
      access: 'public',
      handle: ({ query }) => ({ mail: { code: server.getLastSignInCode(query.email) } }),
    },
    {
      method: 'post',
      path: '/dev/pro',
      access: 'public',
      handle: ({ body }) => server.setPro(body.email, body.isPro),
    },
    {
      method: 'post',
      path: '/dev/sessions',
      access: 'public',
      handle: ({ body }) => server.createSession(body.email, body),
    },
    {
      method: 'post',
      path: '/dev/activation-codes',
      access: 'public',
      handle: ({ body }) => ({ code: server.createActivationCode(body.planId) }),
    },
  ];
}
