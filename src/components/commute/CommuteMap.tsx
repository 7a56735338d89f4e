import polyline from '@mapbox/polyline';
import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { GeoPoint } from '../../../common/records/types';
import { colors } from '../../constants/theme';
import type { MapRoute } from '../../device/types';
import { getRowMinutes, type CommuteRow } from '../../domain/commute/commuteRows';
import type { DiagramMarker } from '../../domain/commute/diagramLayout';
import type { Rectangle } from '../../domain/commute/labelLayout';
import { useFormatters } from '../../hooks/useFormatters';
import { joinQuantity } from '../../i18n/formatters';
import { RouteMap } from '../map/RouteMap';
import { getDestinationColor } from './destinationColor';

interface Props {
  communityName: string;
  origin: GeoPoint;
  rows: readonly CommuteRow[];
  /** Can be panned and zoomed, and has room for longer labels. */
  isFullScreen?: boolean;
  coveredAreas?: readonly Rectangle[];
  style?: StyleProp<ViewStyle>;
}

function decodeRoutes(rows: readonly CommuteRow[]): MapRoute[] {
  return rows.flatMap((row, index) => {
    if (row.status !== 'ok') return [];
    const points = polyline.decode(row.route.polyline).map(([lat, lng]) => ({ lat, lng }));
    return [{ id: row.destinationId, points, color: getDestinationColor(index) }];
  });
}

export function CommuteMap({
  communityName,
  origin,
  rows,
  isFullScreen = false,
  coveredAreas,
  style,
}: Props): ReactElement {
  const { formatMinutes } = useFormatters();
  const routes = useMemo(() => decodeRoutes(rows), [rows]);
  const destinationMarkers = rows.map((row, index): DiagramMarker => {
    const minutes = getRowMinutes(row);
    const detail =
      isFullScreen && minutes !== null ? joinQuantity(formatMinutes(minutes)) : undefined;
    return {
      id: row.destinationId,
      kind: 'dot',
      point: row.point,
      label: row.name,
      detail,
      color: getDestinationColor(index),
    };
  });
  const homeMarker: DiagramMarker = {
    id: 'home',
    kind: 'home',
    point: origin,
    label: communityName,
    color: colors.text,
  };

  return (
    <RouteMap
      markers={[...destinationMarkers, homeMarker]}
      routes={routes}
      initialCenter={origin}
      isInteractive={isFullScreen}
      coveredAreas={coveredAreas}
      style={style}
    />
  );
}
