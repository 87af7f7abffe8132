import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { SECOND_MS } from '../../domain/time';
import type { PositionProvider } from '../PositionProvider';

const HIGH_ACCURACY_TIMEOUT_MS = 10 * SECOND_MS;
const LOW_ACCURACY_TIMEOUT_MS = 5 * SECOND_MS;
/** Android's default is unlimited, which returns where the car used to be. */
const MAX_CACHE_AGE_MS = 10 * SECOND_MS;
/** iOS may deliver Core Location's cached fix regardless of `maximumAge`. */
const MAX_PRECISE_AGE_MS = 30 * SECOND_MS;
/** About half a city block. */
const MAX_PRECISE_ERROR_METERS = 65;

function requestPosition(options: {
  enableHighAccuracy: boolean;
  timeout: number;
}): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      resolve,
      ({ code, message }) =>
        reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      { ...options, maximumAge: MAX_CACHE_AGE_MS }
    );
  });
}

export function createNativePositionProvider(): PositionProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    async getCurrentPosition() {
      const { coords, timestamp } = await requestPosition({
        enableHighAccuracy: true,
        timeout: HIGH_ACCURACY_TIMEOUT_MS,
      }).catch(() =>
        // High accuracy fails indoors and with approximate-only permission.
        requestPosition({
          enableHighAccuracy: false,
          timeout: LOW_ACCURACY_TIMEOUT_MS,
        })
      );
      return {
        lat: coords.latitude,
        lon: coords.longitude,
        isApproximate:
          coords.accuracy > MAX_PRECISE_ERROR_METERS ||
          Date.now() - timestamp > MAX_PRECISE_AGE_MS,
      };
    },
  };
}
