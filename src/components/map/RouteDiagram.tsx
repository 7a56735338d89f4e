import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeoPoint } from '../../../common/records/types';
import type { MapRoute } from '../../device/types';
import type { DiagramMarker } from '../../domain/commute/diagramLayout';
import type { Rectangle } from '../../domain/commute/labelLayout';
import { fitViewport, zoomViewport, type Size } from '../../domain/commute/mapViewport';
import { DiagramCanvas } from './DiagramCanvas';
import { InteractiveDiagram } from './InteractiveDiagram';

interface Props {
  markers: DiagramMarker[];
  routes: MapRoute[];
  /** The centre while there is no marker. */
  initialCenter: GeoPoint;
  isInteractive: boolean;
  /** Where the parent's own controls cover the map. */
  coveredAreas?: readonly Rectangle[];
  onPressPoint?: (point: GeoPoint) => void;
}

const PADDING = 44;

/** Clears the zoom buttons. */
const INTERACTIVE_PADDING = 68;

/** Without a marker, the view widens from a neighbourhood to the centre of the city. */
const CITY_ZOOM_FACTOR = 1 / 8;

/** The app's own map, for phones where the native one is unavailable. It needs no network. */
export function RouteDiagram({
  markers,
  routes,
  initialCenter,
  isInteractive,
  coveredAreas = [],
  onPressPoint,
}: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  const renderContent = (measuredSize: Size) => {
    const points = [
      ...markers.map(marker => marker.point),
      ...routes.flatMap(route => route.points),
    ];
    const padding = isInteractive ? INTERACTIVE_PADDING : PADDING;
    const viewport =
      points.length > 0
        ? fitViewport(points, measuredSize, padding)
        : zoomViewport(fitViewport([initialCenter], measuredSize, padding), CITY_ZOOM_FACTOR);
    const canvasProps = { viewport, anchor: initialCenter, markers, routes, coveredAreas };
    return isInteractive ? (
      <InteractiveDiagram {...canvasProps} onPressPoint={onPressPoint} />
    ) : (
      <DiagramCanvas {...canvasProps} />
    );
  };

  return (
    <View
      testID="route-diagram"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && renderContent(size)}
    </View>
  );
}
