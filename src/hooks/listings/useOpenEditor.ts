import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Mode } from '../../../common/records/enums';
import type { RootRoutes } from '../../types/navigation';

/** Returns a function that opens the home or car editor, whichever `mode` uses. */
export function useOpenEditor(): (mode: Mode, params?: RootRoutes['CarEditor']) => void {
  const navigation = useNavigation();
  return useCallback(
    (mode, params) => {
      if (mode === 'car') navigation.navigate('CarEditor', params);
      else navigation.navigate('HomeEditor', { mode, ...params });
    },
    [navigation],
  );
}
