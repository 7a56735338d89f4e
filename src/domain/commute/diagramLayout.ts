import truncate from 'lodash/truncate';

import type { GeoPoint } from '../../../common/records/types';
import {
  createSquareAround,
  estimateTextWidth,
  getConflictArea,
  positionLabel,
  type Rectangle,
} from './labelLayout';
import { projectPoint, type ScreenPoint, type Viewport } from './mapViewport';
import type { Place } from './places';

const MARKER_FONT_SIZE = 12;
export const LANDMARK_FONT_SIZE = 11;
export const MARKER_RADII = { home: 15, pin: 15, dot: 8 } as const;

export interface DiagramMarker {
  id: string;
  kind: keyof typeof MARKER_RADII;
  point: GeoPoint;
  label: string;
  /** Follows the label, as the minutes of a commute do. */
  detail?: string;
  color: string;
}

export interface PositionedMarker extends DiagramMarker {
  position: ScreenPoint;
  /** Null while the marker is out of view. */
  labelFrame: Rectangle | null;
}

export interface PositionedLandmark extends Place {
  position: ScreenPoint;
}

interface DiagramContent {
  markers: readonly DiagramMarker[];
  routeLines: readonly ScreenPoint[][];
  landmarks: readonly Place[];
  /** Where controls cover the diagram. */
  reservedAreas: readonly Rectangle[];
}

const EDGE_MARGIN = 6;
const MARKER_LABEL = { height: 24, padding: 18, maxTextWidth: 96, gap: 4, detailGap: 5 };
const LANDMARK_LABEL = { maxLength: 9, margin: 12, height: 44 };
const ROUTE_SAMPLE_SPACING = 12;

function isInside({ x, y }: ScreenPoint, { width, height }: Viewport): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** Small squares along the visible part of a line, which labels avoid. */
function sampleLine(line: readonly ScreenPoint[], viewport: Viewport): Rectangle[] {
  const samples: ScreenPoint[] = [];
  let previous = line[0];
  for (const point of line) {
    const stepCount = Math.floor(
      Math.hypot(point.x - previous.x, point.y - previous.y) / ROUTE_SAMPLE_SPACING,
    );
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      samples.push({
        x: previous.x + (point.x - previous.x) * fraction,
        y: previous.y + (point.y - previous.y) * fraction,
      });
    }
    if (stepCount > 0) previous = point;
  }
  return samples
    .filter(sample => isInside(sample, viewport))
    .map(sample => createSquareAround(sample, 3));
}

function getMarkerLabelWidth({ label, detail }: DiagramMarker): number {
  const labelWidth = Math.min(
    estimateTextWidth(label, MARKER_FONT_SIZE),
    MARKER_LABEL.maxTextWidth,
  );
  const detailWidth = detail
    ? MARKER_LABEL.detailGap + estimateTextWidth(detail, MARKER_FONT_SIZE)
    : 0;
  return labelWidth + detailWidth + MARKER_LABEL.padding;
}

/** A landmark's name is centred under its dot. The margin keeps the diagram sparse. */
function getLandmarkFrame({ name, position }: PositionedLandmark): Rectangle {
  const width = estimateTextWidth(name, LANDMARK_FONT_SIZE) + 2 * LANDMARK_LABEL.margin;
  return {
    x: position.x - width / 2,
    y: position.y - LANDMARK_LABEL.margin,
    width,
    height: LANDMARK_LABEL.height,
  };
}

/** Labels every visible marker where it covers least, then adds the landmarks that cover nothing. */
export function layOutDiagram(
  viewport: Viewport,
  content: DiagramContent,
): { markers: PositionedMarker[]; landmarks: PositionedLandmark[] } {
  const bounds = {
    x: EDGE_MARGIN,
    y: EDGE_MARGIN,
    width: viewport.width - 2 * EDGE_MARGIN,
    height: viewport.height - 2 * EDGE_MARGIN,
  };
  const projectedMarkers = content.markers.map(marker => ({
    ...marker,
    position: projectPoint(viewport, marker.point),
  }));
  const obstacles = [
    ...content.reservedAreas,
    ...projectedMarkers.map(({ position, kind }) =>
      createSquareAround(position, MARKER_RADII[kind]),
    ),
    ...content.routeLines.flatMap(line => sampleLine(line, viewport)),
  ];

  const markers = projectedMarkers.map(marker => {
    if (!marker.label || !isInside(marker.position, viewport)) {
      return { ...marker, labelFrame: null };
    }
    const gap = MARKER_RADII[marker.kind] + MARKER_LABEL.gap;
    const request = {
      anchor: marker.position,
      gap,
      width: getMarkerLabelWidth(marker),
      height: MARKER_LABEL.height,
    };
    const labelFrame = positionLabel(request, obstacles, bounds);
    obstacles.push(labelFrame);
    return { ...marker, labelFrame };
  });

  const landmarks = content.landmarks.flatMap(place => {
    const name = truncate(place.name, { length: LANDMARK_LABEL.maxLength, omission: '…' });
    const landmark = { ...place, name, position: projectPoint(viewport, place) };
    const frame = getLandmarkFrame(landmark);
    if (!isInside(landmark.position, viewport) || getConflictArea(frame, obstacles, bounds) > 0) {
      return [];
    }
    obstacles.push(frame);
    return [landmark];
  });
  return { markers, landmarks };
}
