import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const accent = useAccent();
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: accent.color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radii.full },
});
