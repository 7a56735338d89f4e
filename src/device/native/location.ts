import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

import type { LocationProvider, LocationResult } from '../types';
import { requestAnyPermission } from './permissions';

const TIMEOUT_MS = 10_000;
const MAXIMUM_AGE_MS = 60_000;

function readPosition(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', point: { lat: coords.latitude, lng: coords.longitude } }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAXIMUM_AGE_MS },
    );
  });
}

export function createLocationProvider(): LocationProvider {
  // The library's own prompt runs inside its timeout, and most mainland phones lack Play services.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getCurrentPosition() {
      const permission = await requestAnyPermission(
        Platform.OS === 'ios'
          ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
          : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
      );
      if (permission !== 'granted') return { status: permission };

      // On Android, high accuracy means GPS alone, which fails indoors and with approximate permission.
      const result = await readPosition(true);
      return result.status === 'unavailable' ? readPosition(false) : result;
    },
  };
}
