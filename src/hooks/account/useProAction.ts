import { useNavigation } from '@react-navigation/native';

import { hasApiErrorCode } from '../../services/api/errors';
import { selectIsPro } from '../../store/account/accountSlice';
import { useAppStore } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';

/** Like `useAsyncAction`, but it opens the paywall without Pro, and if the server answers 402. */
export function useProAction(): ReturnType<typeof useAsyncAction> {
  const navigation = useNavigation();
  const store = useAppStore();
  const { runAction, isRunning } = useAsyncAction();
  const openPaywall = () => navigation.navigate('Paywall');
  return {
    isRunning,
    runAction: action =>
      runAction(async () => {
        if (!selectIsPro(store.getState())) return openPaywall();
        await action().catch(error => {
          if (!hasApiErrorCode(error, 'proRequired')) throw error;
          openPaywall();
        });
      }),
  };
}
