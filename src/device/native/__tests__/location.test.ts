import Geolocation from '@react-native-community/geolocation';
import { requestMultiple } from 'react-native-permissions';

import { createLocationProvider } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const POSITION = { coords: { latitude: 31.2, longitude: 121.5 } };
const LOCATED = { status: 'located', point: { lat: 31.2, lng: 121.5 } };
const TIMEOUT_ERROR = { code: 3, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

const getCurrentPosition = () => createLocationProvider().getCurrentPosition();

beforeEach(() => {
  requestMultiple.mockResolvedValue({ location: 'granted' });
  Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(POSITION));
});

test('returns the WGS-84 position unchanged', async () => {
  expect(await getCurrentPosition()).toEqual(LOCATED);
});

test("accepts Android's approximate permission", async () => {
  requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });
  expect(await getCurrentPosition()).toEqual(LOCATED);
});

test.each(['denied', 'blocked'])('reports a %s permission as denied', async status => {
  requestMultiple.mockResolvedValue({ location: status });
  expect(await getCurrentPosition()).toEqual({ status: 'denied' });
});

test('uses the network position when GPS times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, { enableHighAccuracy }) =>
    enableHighAccuracy ? onError(TIMEOUT_ERROR) : onSuccess(POSITION),
  );
  expect(await getCurrentPosition()).toEqual(LOCATED);
});

test('is unavailable when no provider answers', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError(TIMEOUT_ERROR),
  );
  expect(await getCurrentPosition()).toEqual({ status: 'unavailable' });
});
