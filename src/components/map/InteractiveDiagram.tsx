import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { GeoPoint } from '../../../common/records/types';
import { colors, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import {
  panViewport,
  resizeViewport,
  unprojectPoint,
  zoomViewport,
  type Viewport,
} from '../../domain/commute/mapViewport';
import { IconButton } from '../ui/IconButton';
import { DiagramCanvas } from './DiagramCanvas';
import { MAP_COLORS } from './mapColors';

interface Props extends ComponentProps<typeof DiagramCanvas> {
  onPressPoint?: (point: GeoPoint) => void;
}

const ZOOM_STEP = 2;
const CONTROLS_MARGIN = 10;

/** Shows `viewport`, which fits the content, until the user pans, zooms or drops a pin. */
export function InteractiveDiagram({
  viewport: fittedViewport,
  onPressPoint,
  ...canvasProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [userViewport, setUserViewport] = useState<Viewport | null>(null);
  const { width } = fittedViewport;
  const viewport = userViewport ? resizeViewport(userViewport, fittedViewport) : fittedViewport;
  const updateViewport = (update: (current: Viewport) => Viewport) =>
    setUserViewport(current =>
      update(current ? resizeViewport(current, fittedViewport) : fittedViewport),
    );

  // The diagram is laid out again for every viewport, so the gestures run on the JavaScript thread.
  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      updateViewport(current => panViewport(current, { x: changeX, y: changeY })),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => updateViewport(current => zoomViewport(current, scaleChange)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    enabled: onPressPoint !== undefined,
    onActivate: ({ x, y }) => {
      // The map must not move under the pin that was just dropped.
      setUserViewport(viewport);
      onPressPoint?.(unprojectPoint(viewport, { x, y }));
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  const controlsWidth = MIN_TOUCH_SIZE + CONTROLS_MARGIN;
  const controlsArea = {
    x: width - controlsWidth,
    y: 0,
    width: controlsWidth,
    height: 3 * MIN_TOUCH_SIZE + CONTROLS_MARGIN,
  };

  return (
    // On Android, a modal is outside the app's own gesture root.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('commute.map.label')} style={styles.surface}>
          <DiagramCanvas
            {...canvasProps}
            viewport={viewport}
            coveredAreas={[...canvasProps.coveredAreas, controlsArea]}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          label={t('commute.map.zoomIn')}
          icon={Plus}
          isPlain
          onPress={() => updateViewport(current => zoomViewport(current, ZOOM_STEP))}
        />
        <IconButton
          label={t('commute.map.zoomOut')}
          icon={Minus}
          isPlain
          onPress={() => updateViewport(current => zoomViewport(current, 1 / ZOOM_STEP))}
        />
        <IconButton
          label={t('commute.map.showAll')}
          icon={Scan}
          isPlain
          onPress={() => setUserViewport(null)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  controls: {
    position: 'absolute',
    top: CONTROLS_MARGIN,
    right: CONTROLS_MARGIN,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: MAP_COLORS.labelFill,
  },
});
