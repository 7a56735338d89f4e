import { getAuthorizationHeaders } from '../../services/api/client';
import type { AppThunk } from '../types';
import { releaseWorkspaces } from '../workspaces/accountWorkspaces';
import { selectAccount, selectSession, SIGNED_OUT_STATE } from './accountSlice';
import { saveAccountState } from './signInThunks';

export interface SignOutOptions {
  keepsOwnWorkspaces: boolean;
}

function forgetAccount(options: SignOutOptions & { isAccountDeleted: boolean }): AppThunk {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    if (!account) return;
    await dispatch(saveAccountState(SIGNED_OUT_STATE));
    await dispatch(releaseWorkspaces(account.id, options));
  };
}

/** Works offline too. The token then leaves the phone without being revoked, and expires unused. */
export function signOut(options: SignOutOptions): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const session = selectSession(getState());
    await dispatch(forgetAccount({ ...options, isAccountDeleted: false }));
    if (!session) return;
    const headers = getAuthorizationHeaders(session.token);
    apiClient.post('/auth/sign-out', undefined, { headers }).catch(() => {});
  };
}

/** Changes nothing on the phone unless the server confirms the deletion. */
export function deleteAccount(options: SignOutOptions): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.delete('/account');
    await dispatch(forgetAccount({ ...options, isAccountDeleted: true }));
  };
}
