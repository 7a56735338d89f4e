import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '../../domain/photos/types';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: Photo;
  label: string;
  onZoomChange: (isZoomed: boolean) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function ZoomablePhoto({ photo, label, onZoomChange }: Props): ReactElement {
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.value > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== (wasZoomed ?? false)) scheduleOnRN(onZoomChange, isZoomed);
    },
    [onZoomChange],
  );

  return (
    <Zoomable
      scale={scale}
      maxScale={MAX_SCALE}
      doubleTapScale={DOUBLE_TAP_SCALE}
      isDoubleTapEnabled
    >
      <View accessible role="img" aria-label={label} style={styles.photo}>
        <PhotoImage photo={photo} resizeMode="contain" style={styles.photo} />
      </View>
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
