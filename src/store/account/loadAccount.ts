import type { AppThunk } from '../types';
import { accountChanged } from './accountSlice';
import { readAccountState } from './accountStorage';

export function loadAccount(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(accountChanged(await readAccountState(adapters)));
  };
}
