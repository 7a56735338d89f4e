import { BlurView } from '@sbaiahmed1/react-native-blur';
import type { ReactElement } from 'react';

import { colors } from '../../../constants/theme';
import type { BlurViewProps } from '../../types';

const BLUR_AMOUNT = 24;

export function NativeBlurView({ style }: BlurViewProps): ReactElement {
  return (
    <BlurView
      style={style}
      blurType="dark"
      blurAmount={BLUR_AMOUNT}
      reducedTransparencyFallbackColor={colors.surface}
    />
  );
}
