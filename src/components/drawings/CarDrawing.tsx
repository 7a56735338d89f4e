import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { getColourFamily } from '../../../common/catalogs/colours';
import type { BodyType } from '../../../common/records/enums';
import { PAINT_COLORS } from '../../constants/paintColors';

interface Props {
  bodyType?: BodyType | null;
  colour?: string | null;
}

const PALETTE = {
  glass: '#141925',
  tyre: '#0A0C11',
  rim: '#5B6479',
  shadow: '#00000059',
  lamp: '#FFF3C9',
  outline: '#FFFFFF26',
};
const WHEEL_XS = [27, 74];

/** Side views that face right, in a 100 by 48 box. */
const SILHOUETTES: Record<BodyType, { body: string; windows: string }> = {
  sedan: {
    body: 'M7 36V27q0-3 4-4l13-2 10-8q2-1.5 5-1.5h17q3 0 5 1.5l11 8 16 3q6 1 6 6v6Z',
    windows: 'M30 21l7-6.5h9V21ZM48.5 21v-6.5H58l9 6.5Z',
  },
  liftback: {
    body: 'M7 36V25q0-3 4-3.5l20-8q3-1.5 7-1.5h17q4 0 6 1.5l11 8 16 3q6 1 6 5.5v6Z',
    windows: 'M21 21l14-6h11v6ZM48.5 21v-6H58l9 6Z',
  },
  hatchback: {
    body: 'M13 36V24l6-10q1.5-2.5 5-2.5h30q3 0 5 1.5l11 8 13 3q6 1.5 6 6v6Z',
    windows: 'M20 21l4-6.5h18V21ZM44.5 21v-6.5H56l9 6.5Z',
  },
  wagon: {
    body: 'M7 36V24l5-9q1.5-2.5 5-2.5h39q3 0 5 1.5l11 7.5 16 3q6 1 6 5.5v6Z',
    windows: 'M14 21.5l3.5-6H29v6ZM31.5 21.5v-6H46v6ZM48.5 21.5v-6H58l9 6Z',
  },
  suv: {
    body: 'M8 36V21l5-11q1-2.5 5-2.5h38q3 0 5 2L71 19l17 2.5q5 1 5 6V36Z',
    windows: 'M15 18.5l3.5-8H29v8ZM31.5 18.5v-8H46v8ZM48.5 18.5v-8H58l8 8Z',
  },
  mpv: {
    body: 'M6 36V19l3-10q1-3 5-3h47q4 0 6 2.5L79 19l11 3.5q5 1.5 5 6V36Z',
    windows: 'M11.5 18.5L14 9.5h14v9ZM30.5 18.5v-9H50v9ZM52.5 18.5v-9H63l10 9Z',
  },
  sports: {
    body: 'M6 36v-9q0-2.5 4-3l12-1.5q12-7.5 24-7.5 9 0 19 8l23 4q7 1 7 5v4Z',
    windows: 'M30 22.5q8-5 16-5 7 0 13 5Z',
  },
  pickup: {
    body: 'M5 36V20h30V11q0-3 3-3h20q3 0 5 2l9 9.5 17 2q6 1 6 6V36Z',
    windows: 'M38 19v-8h10v8ZM50.5 19v-8H60l7 8Z',
  },
};

export function CarDrawing({ bodyType, colour }: Props): ReactElement {
  const { body, windows } = SILHOUETTES[bodyType ?? 'sedan'];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 48">
      <Ellipse cx={50} cy={43} rx={44} ry={2} fill={PALETTE.shadow} />
      <Path
        d={body}
        fill={PAINT_COLORS[getColourFamily(colour) ?? 'silver']}
        stroke={PALETTE.outline}
        strokeWidth={0.6}
        strokeLinejoin="round"
      />
      <Path d={windows} fill={PALETTE.glass} />
      <Path d="M83.5 28.5h3.5" stroke={PALETTE.lamp} strokeWidth={1.8} strokeLinecap="round" />
      {WHEEL_XS.map(x => (
        <G key={x}>
          <Circle cx={x} cy={35.5} r={7.5} fill={PALETTE.tyre} />
          <Circle cx={x} cy={35.5} r={3.6} fill="none" stroke={PALETTE.rim} strokeWidth={1.8} />
        </G>
      ))}
    </Svg>
  );
}
