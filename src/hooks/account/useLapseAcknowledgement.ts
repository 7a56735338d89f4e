import { useEffect } from 'react';

import { selectIsLapseNoticePending } from '../../store/account/accountSlice';
import { acknowledgeLapse } from '../../store/account/billingThunks';
import { useAppDispatch, useAppSelector } from '../storeHooks';

/** For a screen that shows a lapse, so that the paywall does not open for it again. */
export function useLapseAcknowledgement(): void {
  const dispatch = useAppDispatch();
  const isPending = useAppSelector(selectIsLapseNoticePending);
  useEffect(() => {
    if (isPending) dispatch(acknowledgeLapse());
  }, [dispatch, isPending]);
}
