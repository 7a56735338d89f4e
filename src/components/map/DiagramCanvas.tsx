import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { MapRoute } from '../../device/types';
import { layOutDiagram, type DiagramMarker } from '../../domain/commute/diagramLayout';
import type { Rectangle } from '../../domain/commute/labelLayout';
import { getScaleDistanceM, projectPoint, type Viewport } from '../../domain/commute/mapViewport';
import type { GeoPoint } from '../../../common/records/types';
import { useLandmarks } from '../../hooks/commute/useLandmarks';
import { DiagramBackdrop } from './DiagramBackdrop';
import { DiagramMarkerView } from './DiagramMarkerView';
import { DiagramRoute } from './DiagramRoute';
import { DiagramScale } from './DiagramScale';

interface Props {
  viewport: Viewport;
  /** The grid's origin while there is no home or pin. */
  anchor: GeoPoint;
  markers: readonly DiagramMarker[];
  routes: readonly MapRoute[];
  /** Where controls cover the diagram, which labels avoid. */
  coveredAreas: readonly Rectangle[];
}

const MAX_SCALE_LENGTH = 90;
const MAX_ROUTE_SPACING = 3.5;
const MAX_TOTAL_ROUTE_SPREAD = 10;

export function DiagramCanvas({
  viewport,
  anchor,
  markers,
  routes,
  coveredAreas,
}: Props): ReactElement {
  const { width, height } = viewport;
  const landmarks = useLandmarks(viewport);
  const scaleDistanceM = getScaleDistanceM(viewport, MAX_SCALE_LENGTH);
  const scaleLength = scaleDistanceM / viewport.metresPerPoint;
  const routeLines = routes.map(route => route.points.map(point => projectPoint(viewport, point)));
  const routeSpacing = Math.min(MAX_ROUTE_SPACING, MAX_TOTAL_ROUTE_SPREAD / routes.length);
  const mainMarker = markers.find(marker => marker.kind !== 'dot');

  const scaleArea = { x: 0, y: height - 32, width: MAX_SCALE_LENGTH, height: 32 };
  const creditArea = { x: width - 180, y: height - 24, width: 180, height: 24 };
  const reservedAreas = [scaleArea, creditArea, ...coveredAreas];
  const layout = layOutDiagram(viewport, { markers, routeLines, landmarks, reservedAreas });

  return (
    <View style={styles.canvas}>
      <Svg width={width} height={height}>
        <DiagramBackdrop
          size={viewport}
          origin={projectPoint(viewport, mainMarker?.point ?? anchor)}
          scaleLength={scaleLength}
          hasRings={mainMarker !== undefined}
          landmarks={layout.landmarks}
        />
        {routes.map((route, index) => (
          <DiagramRoute
            key={route.id}
            line={routeLines[index]}
            color={route.color}
            offset={(index - (routes.length - 1) / 2) * routeSpacing}
          />
        ))}
      </Svg>
      {layout.markers.map(marker => (
        <DiagramMarkerView key={marker.id} marker={marker} />
      ))}
      <DiagramScale distanceM={scaleDistanceM} length={scaleLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
