import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import random from 'lodash/random';

import { PLAN_MONTH_COUNTS } from '../../common/plans';
import { EMAIL_PATTERN, SIGN_IN_CODE_LENGTH } from '../../common/signIn';
import { ApiError } from '../../server/src/http/errors';
import type { OperationRoutes } from './route';
import { normalizeCode } from './serverState';

function parseEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    throw new ApiError('invalidRequest', 'email must be an email address');
  }
  return email;
}

export const accountRoutes: OperationRoutes = {
  requestSignInCode: {
    method: 'post',
    path: '/auth/request',
    access: 'public',
    handle({ state, body }) {
      const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () => random(9)).join('');
      state.signInCodesByEmail.set(parseEmail(body.email), code);
    },
  },
  verifySignInCode: {
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    handle({ state, body }) {
      const email = parseEmail(body.email);
      if (state.signInCodesByEmail.get(email) !== body.code) {
        throw new ApiError('invalidSignInCode', 'code is wrong or used');
      }
      state.signInCodesByEmail.delete(email);
      return state.createSession(email);
    },
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    access: 'signedIn',
    handle({ state, token }) {
      state.accountsByToken.delete(token);
    },
  },
  getAccount: {
    method: 'get',
    path: '/account',
    access: 'signedIn',
    handle: ({ account: { id, email } }) => ({ id, email }),
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    access: 'signedIn',
    handle({ state, account }) {
      for (const workspace of state.workspaces.values()) {
        workspace.members = workspace.members.filter(member => member.account.id !== account.id);
        if (workspace.members.length === 0) state.deleteWorkspace(workspace.id);
        else if (workspace.ownerId === account.id) {
          workspace.ownerId = workspace.members[0].account.id;
        }
      }
      for (const [token, { id }] of state.accountsByToken) {
        if (id === account.id) state.accountsByToken.delete(token);
      }
      state.accountsByEmail.delete(account.email);
    },
  },
  getEntitlement: {
    method: 'get',
    path: '/entitlement',
    access: 'signedIn',
    handle: ({ state, account }) => state.getEntitlement(account),
  },
  redeemActivationCode: {
    method: 'post',
    path: '/entitlement/redeem',
    access: 'signedIn',
    handle({ state, account, body: { code, planId } }) {
      const activation = state.activationCodes.get(normalizeCode(code));
      if (!activation) {
        throw new ApiError('invalidActivationCode', 'code is not an activation code');
      }
      if (activation.isUsed) {
        throw new ApiError('activationCodeUsed', 'code has already been redeemed');
      }
      if (activation.planId !== planId) {
        throw new ApiError(
          'planMismatch',
          `code is for planId ${activation.planId}, received ${planId}`,
        );
      }
      activation.isUsed = true;
      const startTime = max([state.getTime(), account.proExpiresAt ?? 0]);
      account.proExpiresAt = addMonths(startTime, PLAN_MONTH_COUNTS[planId]).toISOString();
      return state.getEntitlement(account);
    },
  },
};
