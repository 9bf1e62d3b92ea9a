import NativeGeolocation from '@react-native-community/geolocation';
import type { Geolocation } from '../geolocation';

const POSITION_OPTIONS = {
  // High accuracy is GPS only on Android, which fails indoors and with an approximate permission.
  enableHighAccuracy: false,
  // On iOS the timeout includes the time that the permission prompt is open.
  timeout: 20_000,
  maximumAge: 60_000,
};

export const geolocation: Geolocation = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      NativeGeolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'granted',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        POSITION_OPTIONS,
      );
    }),
};
