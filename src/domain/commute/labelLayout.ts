import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { ScreenPoint, Size } from './mapViewport';

export type Rectangle = ScreenPoint & Size;

export interface LabelRequest extends Size {
  anchor: ScreenPoint;
  /** The distance between the anchor and the label. */
  gap: number;
}

/** SVG cannot measure text before drawing it. A Chinese character is square; others are narrower. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(sumBy([...text], character => (character > '\u2e7f' ? 1 : 0.64)) * fontSize);
}

export function createSquareAround({ x, y }: ScreenPoint, radius: number): Rectangle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function getOverlapArea(a: Rectangle, b: Rectangle): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Above, below, right and left of the anchor, then the diagonals. */
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];

function listCandidates({ anchor, gap, width, height }: LabelRequest): Rectangle[] {
  return DIRECTIONS.map(([horizontal, vertical]) => {
    const offset = gap / Math.hypot(horizontal, vertical);
    return {
      x: anchor.x - width / 2 + horizontal * (width / 2 + offset),
      y: anchor.y - height / 2 + vertical * (height / 2 + offset),
      width,
      height,
    };
  });
}

const OUTSIDE_AREA_WEIGHT = 10;

/** How much of `label` is on an obstacle or, which is worse, outside `bounds`. */
export function getConflictArea(
  label: Rectangle,
  obstacles: readonly Rectangle[],
  bounds: Rectangle,
): number {
  const outsideArea = Math.round(label.width * label.height - getOverlapArea(label, bounds));
  return (
    OUTSIDE_AREA_WEIGHT * outsideArea +
    sumBy(obstacles, obstacle => getOverlapArea(label, obstacle))
  );
}

/** The position beside the anchor that has the least conflict. */
export function positionLabel(
  request: LabelRequest,
  obstacles: readonly Rectangle[],
  bounds: Rectangle,
): Rectangle {
  const candidates = listCandidates(request);
  return (
    minBy(candidates, candidate => getConflictArea(candidate, obstacles, bounds)) ?? candidates[0]
  );
}
