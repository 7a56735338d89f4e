import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Mode } from '../../../common/records/enums';
import { ModeContext } from '../../hooks/useAccent';
import { PageLayout, type PageProps } from './PageLayout';

interface Props extends PageProps {
  /** Selects the accent of everything inside. */
  mode?: Mode;
}

/** The frame of every route above the tabs. */
export function Screen({ mode = 'buy', ...pageProps }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ModeContext value={mode}>
      <PageLayout topInset={insets.top} onExit={() => navigation.goBack()} {...pageProps} />
    </ModeContext>
  );
}
