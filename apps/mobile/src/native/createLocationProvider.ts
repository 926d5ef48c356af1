import { MINUTE_MS, SECOND_MS } from '@departure-tracker/domain';
import Geolocation from '@react-native-community/geolocation';

import type { LocationProvider } from '../platform/Device';

const POSITION_OPTIONS = { timeout: 15 * SECOND_MS, maximumAge: MINUTE_MS };

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  return {
    getCurrentPosition: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
          ({ code, message }) => reject(new Error(`Geolocation error ${code}: ${message}`)),
          POSITION_OPTIONS,
        );
      }),
  };
}
