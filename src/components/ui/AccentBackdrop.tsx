import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { useDevice } from '../../hooks/useDevice';

interface Props {
  /** `form` tints the whole screen diagonally; `top` fades out below the header. */
  kind: 'form' | 'top';
}

const OPACITY_STOPS = { form: [0.32, 0.08, 0.02, 0.06, 0.13], top: [0.26, 0.08, 0] };

export function AccentBackdrop({ kind }: Props): ReactElement {
  const { GradientView } = useDevice().views;
  const accent = useAccent();
  return (
    <View style={[styles.backdrop, styles[kind]]}>
      <GradientView
        colors={OPACITY_STOPS[kind].map(opacity => applyOpacity(accent.color, opacity))}
        start={{ x: 0, y: 0 }}
        end={{ x: kind === 'form' ? 1 : 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  form: { bottom: 0 },
  top: { height: 260 },
});
