import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { ScreenPoint } from '../../domain/commute/mapViewport';
import { MAP_COLORS } from './mapColors';

interface Props {
  line: readonly ScreenPoint[];
  color: string;
  /** Shifts the line, so that routes which share a road stay visible side by side. */
  offset: number;
}

export function DiagramRoute({ line, color, offset }: Props): ReactElement {
  const path = line
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${(x + offset).toFixed(1)} ${(y + offset).toFixed(1)}`,
    )
    .join('');
  return (
    <G testID="map-route" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={color} strokeWidth={11} strokeOpacity={0.12} />
      <Path d={path} stroke={MAP_COLORS.ground} strokeWidth={5} strokeOpacity={0.6} />
      <Path d={path} stroke={color} strokeWidth={3.5} />
    </G>
  );
}
