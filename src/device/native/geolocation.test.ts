import NativeGeolocation from '@react-native-community/geolocation';
import { geolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

test('returns the coordinates of a fix', async () => {
  NativeGeolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 45.46, longitude: 9.19 } }),
  );

  expect(await geolocation.getCurrentPosition()).toEqual({
    status: 'granted',
    coordinates: { lat: 45.46, lng: 9.19 },
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('reports %s as %s', async (errorName, status) => {
  NativeGeolocation.getCurrentPosition.mockImplementation(
    (_onSuccess, onError) =>
      onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
  );

  expect(await geolocation.getCurrentPosition()).toEqual({ status });
});
