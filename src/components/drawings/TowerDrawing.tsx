import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { FloorLevel } from '../../../common/records/enums';
import { applyOpacity } from '../../constants/theme';

interface Props {
  floor?: number | null;
  totalFloors?: number | null;
  floorLevel?: FloorLevel | null;
  accentColor: string;
}

const PALETTE = { skyline: '#171C28', wall: '#0F131B', window: '#2A3040' };
const LEVEL_FRACTIONS: Record<FloorLevel, number> = { low: 0.2, mid: 0.5, high: 0.85 };
const GROUND_Y = 120;
const ROW_HEIGHT = 8.5;

/** Row 1 is the ground floor. */
function getWindowRowPath(row: number): string {
  const y = GROUND_Y - row * ROW_HEIGHT;
  return range(4)
    .map(column => `M${34.5 + column * 9} ${y}h4`)
    .join('');
}

/** A tower about as tall as the home's building, with the home's floor lit. */
export function TowerDrawing({ floor, totalFloors, floorLevel, accentColor }: Props): ReactElement {
  const rowCount = clamp(Math.round(3 + (totalFloors ?? 12) / 3), 3, 11);
  const heightFraction =
    floor && totalFloors ? floor / totalFloors : floorLevel && LEVEL_FRACTIONS[floorLevel];
  const litRow = heightFraction ? clamp(Math.ceil(heightFraction * rowCount), 1, rowCount) : null;
  const roofY = GROUND_Y - rowCount * ROW_HEIGHT - 8;
  const windowStroke = { strokeWidth: 3.6, strokeLinecap: 'round' } as const;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 120" preserveAspectRatio="xMidYMax meet">
      <Path d="M-20 120V96h22V84h20v36ZM78 120V76h22v16h20v28Z" fill={PALETTE.skyline} />
      <Rect
        x={27}
        y={roofY}
        width={46}
        height={GROUND_Y}
        rx={3}
        fill={PALETTE.wall}
        stroke={applyOpacity(accentColor, 0.45)}
      />
      <Path
        d={range(1, rowCount + 1)
          .map(getWindowRowPath)
          .join('')}
        stroke={PALETTE.window}
        {...windowStroke}
      />
      {litRow !== null && (
        <Path d={getWindowRowPath(litRow)} stroke={accentColor} {...windowStroke} />
      )}
    </Svg>
  );
}
