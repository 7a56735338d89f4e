import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { calculateDistanceM } from '../../../../common/distance';
import { NativeMapView } from '../views/NativeMapView';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: ({ ref: _ref, ...props }) => <View testID="map" {...props} />,
    Marker: props => <View testID="marker" {...props} />,
    Polyline: props => <View testID="route" {...props} />,
  };
});

const SHANGHAI = { lat: 31.177428, lng: 121.527211 };
const SHANGHAI_ON_MAP = {
  latitude: expect.closeTo(31.175304, 5),
  longitude: expect.closeTo(121.531542, 5),
};

const createMarker = point => ({ id: 'home', point, label: 'Home', color: '#4DA3FF' });

function renderMap(props) {
  render(
    <NativeMapView markers={[]} routes={[]} isInteractive onUnavailable={jest.fn()} {...props} />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('draws a mainland marker in GCJ-02', () => {
  renderMap({ markers: [createMarker(SHANGHAI)] });
  expect(screen.getByTestId('marker').props.coordinate).toEqual(SHANGHAI_ON_MAP);
});

test('draws a mainland route in GCJ-02', () => {
  renderMap({ routes: [{ id: 'office', points: [SHANGHAI], color: '#4DA3FF' }] });
  expect(screen.getByTestId('route').props.coordinates).toEqual([SHANGHAI_ON_MAP]);
});

test('does not shift a marker in Taipei', () => {
  renderMap({ markers: [createMarker({ lat: 25.04, lng: 121.56 })] });
  expect(screen.getByTestId('marker').props.coordinate).toEqual({
    latitude: 25.04,
    longitude: 121.56,
  });
});

test('puts a pin dropped on a GPS or search marker within 1 m of it', () => {
  const onPressPoint = jest.fn();
  renderMap({ markers: [createMarker(SHANGHAI)], onPressPoint });
  const { coordinate } = screen.getByTestId('marker').props;
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate } });
  expect(calculateDistanceM(onPressPoint.mock.lastCall[0], SHANGHAI)).toBeLessThan(1);
});

test('opens on a region that contains every marker', () => {
  const points = [SHANGHAI, { lat: 31.3, lng: 121.3 }];
  renderMap({
    markers: points.map((point, index) => ({ ...createMarker(point), id: `${index}` })),
  });
  const region = screen.getByTestId('map').props.initialRegion;
  const isInRegion = ({ props: { coordinate } }) =>
    Math.abs(coordinate.latitude - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(coordinate.longitude - region.longitude) < region.longitudeDelta / 2;
  expect(screen.getAllByTestId('marker').map(isInRegion)).toEqual([true, true]);
});

test.each([
  ['ios', 'mapReady', 0],
  ['android', 'mapLoaded', 0],
  ['android', 'mapReady', 1],
])('on %s after %s, reports the map unavailable %i times', (platform, eventName, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onUnavailable = jest.fn();
  renderMap({ onUnavailable });
  fireEvent(screen.getByTestId('map'), eventName);
  act(() => jest.runAllTimers());
  expect(onUnavailable).toHaveBeenCalledTimes(expectedCount);
});
