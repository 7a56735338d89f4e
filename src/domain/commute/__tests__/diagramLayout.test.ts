import { layOutDiagram } from '../diagramLayout';
import { getOverlapArea } from '../labelLayout';
import { unprojectPoint } from '../mapViewport';

const VIEWPORT = { width: 350, height: 200, center: { lat: 39.9, lng: 116.4 }, metresPerPoint: 50 };

function createMarker(x, y) {
  return {
    id: `${x}:${y}`,
    kind: 'dot',
    point: unprojectPoint(VIEWPORT, { x, y }),
    label: '我的公司',
    color: '#FFFFFF',
  };
}

function createLandmark(name, x, y) {
  return { name, category: 'metro', ...unprojectPoint(VIEWPORT, { x, y }) };
}

function layOut(content) {
  return layOutDiagram(VIEWPORT, {
    markers: [],
    routeLines: [],
    landmarks: [],
    reservedAreas: [],
    ...content,
  });
}

it('keeps the labels of neighbouring markers apart', () => {
  const [first, second] = layOut({
    markers: [createMarker(170, 100), createMarker(180, 100)],
  }).markers;
  expect(getOverlapArea(first.labelFrame, second.labelFrame)).toBe(0);
});

it('keeps the label of a marker in a corner inside the diagram', () => {
  const [{ labelFrame }] = layOut({ markers: [createMarker(12, 12)] }).markers;
  expect(Math.min(labelFrame.x, labelFrame.y)).toBeGreaterThan(0);
});

it('puts a label on the side away from its route', () => {
  const routeLines = [
    [
      { x: 175, y: 0 },
      { x: 175, y: 100 },
    ],
  ];
  expect(
    layOut({ markers: [createMarker(175, 100)], routeLines }).markers[0].labelFrame.y,
  ).toBeGreaterThan(100);
});

it('does not label a marker that is out of view', () => {
  expect(layOut({ markers: [createMarker(-20, 100)] }).markers[0].labelFrame).toBeNull();
});

it('leaves out landmarks that would cover a marker or an earlier landmark', () => {
  const landmarks = [
    createLandmark('国贸', 60, 60),
    createLandmark('永安里', 70, 60),
    createLandmark('大望路', 250, 100),
  ];
  const layout = layOut({ markers: [createMarker(250, 100)], landmarks });
  expect(layout.landmarks.map(landmark => landmark.name)).toEqual(['国贸']);
});
