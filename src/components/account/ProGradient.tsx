import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { useDevice } from '../../hooks/useDevice';

/** Fills its parent with the accents of all three modes, the mark of Pro. */
export function ProGradient(): ReactElement {
  const { GradientView } = useDevice().views;
  const stops = [
    applyOpacity(useAccent('buy').color, 0.3),
    applyOpacity(useAccent('rent').color, 0.12),
    applyOpacity(useAccent('car').color, 0.2),
  ];
  return (
    <GradientView
      colors={stops}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
