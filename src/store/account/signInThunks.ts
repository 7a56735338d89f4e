import type { ApiRequest, ApiSchemas } from '../../services/api/types';
import type { Language } from '../../types/language';
import type { AppThunk } from '../types';
import { accountChanged, type AccountState } from './accountSlice';
import { writeAccountState } from './accountStorage';

export function saveAccountState(state: AccountState): AppThunk {
  return (dispatch, _getState, { adapters, enqueueWrite }) =>
    enqueueWrite(async () => {
      await writeAccountState(adapters, state);
      dispatch(accountChanged(state));
    });
}

export function startSession(result: ApiSchemas['SignInResult']): AppThunk {
  const { account, token, entitlement } = result;
  return saveAccountState({ account, token, entitlement, lapseNotice: 'none' });
}

export function requestSignInCode(email: string, language: Language): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    const request: ApiRequest<'requestSignInCode'> = { email, language };
    await apiClient.post('/auth/request', request);
  };
}

export function verifySignInCode(email: string, code: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const request: ApiRequest<'verifySignInCode'> = { email, code };
    const { data } = await apiClient.post<ApiSchemas['SignInResult']>('/auth/verify', request);
    await dispatch(startSession(data));
  };
}
