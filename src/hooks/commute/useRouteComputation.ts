import { useEffect } from 'react';

import { startRouteComputation } from '../../store/commute/routeComputation';
import { useAppStore } from '../storeHooks';

export function useRouteComputation(): void {
  const store = useAppStore();
  useEffect(() => store.dispatch(startRouteComputation(store.subscribe)), [store]);
}
