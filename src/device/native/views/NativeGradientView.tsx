import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../../types';

export function NativeGradientView(props: GradientViewProps): ReactElement {
  return <LinearGradient {...props} />;
}
