import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiSchemas } from '../../services/api/types';
import type { Entitlement } from '../../services/billing/types';
import type { RootState } from '../types';

export type Account = ApiSchemas['Account'];

export interface Session {
  accountId: string;
  email: string;
  token: string;
}

export interface AccountState {
  /** Stays set when the session expires, so that the user can sign in to it again. */
  account: Account | null;
  token: string | null;
  /** The server's last answer. */
  entitlement: Entitlement;
  /** The paywall opens by itself once for each lapse. */
  lapseNotice: 'none' | 'pending' | 'shown';
}

export const SIGNED_OUT_STATE: AccountState = {
  account: null,
  token: null,
  entitlement: { isPro: false, expiresAt: null },
  lapseNotice: 'none',
};

const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    accountChanged: (_state, action: PayloadAction<AccountState>) => action.payload,
    /** The server answered 401. */
    sessionExpired(state) {
      state.token = null;
    },
    entitlementChanged(state, { payload: entitlement }: PayloadAction<Entitlement>) {
      if (entitlement.isPro) state.lapseNotice = 'none';
      else if (state.entitlement.isPro) state.lapseNotice = 'pending';
      state.entitlement = entitlement;
    },
    /** The server answered 402. */
    proLapsed(state) {
      state.entitlement.isPro = false;
      if (state.lapseNotice === 'none') state.lapseNotice = 'pending';
    },
    lapseNoticeShown(state) {
      state.lapseNotice = 'shown';
    },
  },
});

export const accountReducer = accountSlice.reducer;
export const { accountChanged, sessionExpired, entitlementChanged, proLapsed, lapseNoticeShown } =
  accountSlice.actions;

export function selectAccount(state: RootState): Account | null {
  return state.account.account;
}

/** Null while signed out, and after the session has expired. */
export const selectSession = createSelector(
  [selectAccount, (state: RootState) => state.account.token],
  (account, token): Session | null =>
    account && token ? { accountId: account.id, email: account.email, token } : null,
);

function selectIsSessionExpired(state: RootState): boolean {
  return state.account.account !== null && state.account.token === null;
}

export function selectEntitlement(state: RootState): Entitlement {
  return state.account.entitlement;
}

/** Whether the app can call the Pro routes: it has a session, and the account has Pro. */
export function selectIsPro(state: RootState): boolean {
  return state.account.token !== null && state.account.entitlement.isPro;
}

export type PlanStatus = 'free' | 'pro' | 'lapsed' | 'sessionExpired';

export function selectPlanStatus(state: RootState): PlanStatus {
  if (selectIsSessionExpired(state)) return 'sessionExpired';
  if (selectIsPro(state)) return 'pro';
  return selectEntitlement(state).expiresAt ? 'lapsed' : 'free';
}

export function selectIsLapseNoticePending(state: RootState): boolean {
  return state.account.lapseNotice === 'pending';
}
