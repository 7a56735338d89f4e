import type { PlanId } from '../../../common/plans';
import type { Billing, BillingDependencies, Entitlement } from '../../services/billing/types';
import type { AppThunk } from '../types';
import {
  entitlementChanged,
  lapseNoticeShown,
  selectEntitlement,
  selectSession,
} from './accountSlice';
import { writeAccountDocument } from './accountStorage';

type ActivationCodePrompt = BillingDependencies['requestActivationCode'];

/** The stored copy only bridges the next offline start, so a failed write is not the user's concern. */
function cacheAccountDocument(): AppThunk {
  return (_dispatch, getState, { adapters, enqueueWrite }) =>
    enqueueWrite(() => writeAccountDocument(adapters, getState().account)).catch(() => {});
}

function getBilling(
  requestActivationCode: ActivationCodePrompt = async () => null,
): AppThunk<Billing> {
  return (_dispatch, _getState, { adapters, apiClient }) =>
    adapters.createBilling({ apiClient, requestActivationCode });
}

/** Stores what `request` resolves to, unless the session ended or `isStale` meanwhile. */
function updateEntitlement(
  request: Promise<Entitlement>,
  isStale = () => false,
): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    const entitlement = await request;
    if (selectSession(getState())?.token === session?.token && !isStale()) {
      dispatch(entitlementChanged(entitlement));
      await dispatch(cacheAccountDocument());
    }
    return entitlement;
  };
}

export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectSession(getState())) return;
    const previous = selectEntitlement(getState());
    // A slow answer must not undo a purchase that completed while it was on its way.
    const isStale = () => selectEntitlement(getState()) !== previous;
    await dispatch(updateEntitlement(dispatch(getBilling()).getEntitlement(), isStale));
  };
}

export function purchasePlan(
  planId: PlanId,
  requestActivationCode: ActivationCodePrompt,
): AppThunk<Promise<Entitlement>> {
  return dispatch =>
    dispatch(updateEntitlement(dispatch(getBilling(requestActivationCode)).purchase(planId)));
}

export function restorePurchases(): AppThunk<Promise<Entitlement>> {
  return dispatch => dispatch(updateEntitlement(dispatch(getBilling()).restore()));
}

export function acknowledgeLapse(): AppThunk {
  return async dispatch => {
    dispatch(lapseNoticeShown());
    await dispatch(cacheAccountDocument());
  };
}
