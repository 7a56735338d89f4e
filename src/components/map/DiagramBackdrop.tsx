import range from 'lodash/range';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop, Text } from 'react-native-svg';

import { fonts } from '../../constants/theme';
import { LANDMARK_FONT_SIZE, type PositionedLandmark } from '../../domain/commute/diagramLayout';
import type { ScreenPoint, Size } from '../../domain/commute/mapViewport';
import { MAP_COLORS } from './mapColors';

interface Props {
  size: Size;
  /** The grid and the rings are centred here, so they move with the map. */
  origin: ScreenPoint;
  /** The length of the scale bar, which is also the distance between rings. */
  scaleLength: number;
  hasRings: boolean;
  landmarks: readonly PositionedLandmark[];
}

const RING_COUNT = 4;

function createGridPath({ width, height }: Size, origin: ScreenPoint, cellSize: number): string {
  const columns = range(origin.x % cellSize, width, cellSize).map(x => `M${x} 0V${height}`);
  const rows = range(origin.y % cellSize, height, cellSize).map(y => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

/** What stands in for streets: a grid to scale, distance rings and real landmarks. */
export function DiagramBackdrop({
  size,
  origin,
  scaleLength,
  hasRings,
  landmarks,
}: Props): ReactElement {
  const glowId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={MAP_COLORS.glow} stopOpacity={0.2} />
          <Stop offset={1} stopColor={MAP_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={createGridPath(size, origin, scaleLength / 2)} stroke={MAP_COLORS.grid} />
      {hasRings && (
        <>
          <Circle cx={origin.x} cy={origin.y} r={150} fill={`url(#${glowId})`} />
          {range(1, RING_COUNT + 1).map(ringNumber => (
            <Circle
              key={ringNumber}
              cx={origin.x}
              cy={origin.y}
              r={ringNumber * scaleLength}
              fill="none"
              stroke={MAP_COLORS.ring}
              strokeOpacity={1 - (ringNumber - 1) / RING_COUNT}
            />
          ))}
        </>
      )}
      {landmarks.map(({ name, category, lat, lng, position: { x, y } }) => (
        <G key={`${name}:${lat}:${lng}`}>
          {category === 'metro' || category === 'railway' ? (
            <Circle
              cx={x}
              cy={y}
              r={3.5}
              fill={MAP_COLORS.ground}
              stroke={MAP_COLORS.metro}
              strokeWidth={1.5}
            />
          ) : (
            <Circle cx={x} cy={y} r={2.5} fill={MAP_COLORS.landmark} />
          )}
          <Text
            x={x}
            y={y + 18}
            textAnchor="middle"
            fontFamily={fonts.text}
            fontSize={LANDMARK_FONT_SIZE}
            fill={MAP_COLORS.landmarkText}
          >
            {name}
          </Text>
        </G>
      ))}
    </>
  );
}
