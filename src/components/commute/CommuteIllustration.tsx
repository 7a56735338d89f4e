import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { MAP_COLORS } from '../map/mapColors';
import { getDestinationColor } from './destinationColor';

interface Props {
  width: number;
}

const ROUTES = [
  { path: 'M120 76H96a10 10 0 0 1-10-10V46a10 10 0 0 0-10-10H40', x: 40, y: 36 },
  { path: 'M120 76h26a10 10 0 0 1 10 10v18a10 10 0 0 0 10 10h36', x: 202, y: 114 },
  { path: 'M120 76V50a10 10 0 0 1 10-10h54', x: 184, y: 40 },
];

/** A home with routes to three destinations, for empty states. */
export function CommuteIllustration({ width }: Props): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 150) / 240} viewBox="0 0 240 150">
      <Rect
        x={0.5}
        y={0.5}
        width={239}
        height={149}
        rx={20}
        fill={MAP_COLORS.ground}
        stroke={colors.strongBorder}
      />
      <Path
        d="M40 1V149M86 1V149M120 1V149M156 1V149M202 1V149M1 38H239M1 76H239M1 114H239"
        stroke={MAP_COLORS.grid}
        strokeWidth={5}
      />
      {ROUTES.map(({ path, x, y }, index) => (
        <G key={path}>
          <Path d={path} fill="none" stroke={getDestinationColor(index)} strokeWidth={3.5} />
          <Circle
            cx={x}
            cy={y}
            r={7}
            fill={getDestinationColor(index)}
            stroke={MAP_COLORS.ground}
            strokeWidth={2.5}
          />
        </G>
      ))}
      <Circle
        cx={120}
        cy={76}
        r={17}
        fill={colors.text}
        stroke={MAP_COLORS.ground}
        strokeWidth={3}
      />
      <Path d="M113 83v-9l7-6 7 6v9h-4.5v-6h-5v6z" fill={colors.textOnAccent} />
    </Svg>
  );
}
