import fc from 'fast-check';

import { calculateDistanceM } from '../../../../common/distance';
import {
  fitViewport,
  getScaleDistanceM,
  panViewport,
  projectPoint,
  resizeViewport,
  unprojectPoint,
  zoomViewport,
} from '../mapViewport';

const SIZE = { width: 350, height: 200 };
const VIEWPORT = { ...SIZE, center: { lat: 39.9, lng: 116.4 }, metresPerPoint: 50 };
const cityPoint = fc.record({
  lat: fc.double({ min: 39.5, max: 40.3, noNaN: true }),
  lng: fc.double({ min: 116, max: 117, noNaN: true }),
});

it('draws north up and east right', () => {
  const { x, y } = projectPoint(VIEWPORT, { lat: 39.91, lng: 116.41 });
  expect(x).toBeGreaterThan(SIZE.width / 2);
  expect(y).toBeLessThan(SIZE.height / 2);
});

it('draws distances to scale in both directions', () => {
  const measureFromCenter = point =>
    calculateDistanceM(VIEWPORT.center, unprojectPoint(VIEWPORT, point));
  expect(measureFromCenter({ x: 275, y: 100 })).toBeCloseTo(5_000, 0);
  expect(measureFromCenter({ x: 175, y: 0 })).toBeCloseTo(5_000, 0);
});

it('drops a pin on the point that is drawn under the finger', () => {
  const property = fc.property(cityPoint, point => {
    expect(
      calculateDistanceM(point, unprojectPoint(VIEWPORT, projectPoint(VIEWPORT, point))),
    ).toBeLessThan(0.01);
  });
  fc.assert(property, { seed: 1 });
});

it('fits every point inside the padding', () => {
  const property = fc.property(fc.array(cityPoint, { minLength: 1 }), points => {
    const viewport = fitViewport(points, SIZE, 40);
    for (const { x, y } of points.map(point => projectPoint(viewport, point))) {
      expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(39.99);
    }
  });
  fc.assert(property, { seed: 2 });
});

it('moves the content with the finger', () => {
  const { x, y } = projectPoint(panViewport(VIEWPORT, { x: 30, y: -20 }), VIEWPORT.center);
  expect([Math.round(x), Math.round(y)]).toEqual([205, 80]);
});

it('keeps the content in position when the view gets shorter', () => {
  const { x, y } = projectPoint(
    resizeViewport(VIEWPORT, { width: 350, height: 140 }),
    VIEWPORT.center,
  );
  expect([Math.round(x), Math.round(y)]).toEqual([175, 100]);
});

it('stops zooming in at one metre a point', () => {
  expect(zoomViewport(VIEWPORT, 1_000).metresPerPoint).toBe(1);
});

it.each([
  [1, 50],
  [3, 200],
  [12, 1_000],
  [50, 2_000],
])('at %d m a point, the scale bar is %d m', (metresPerPoint, expectedDistanceM) => {
  expect(getScaleDistanceM({ ...VIEWPORT, metresPerPoint }, 90)).toBe(expectedDistanceM);
});
