import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-biometrics' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('stores a value for this device only, without a biometric prompt', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'this-device-only',
    storage: 'no-biometrics',
  });
});

test('reads a stored value', async () => {
  getGenericPassword.mockResolvedValue({
    username: 'session',
    password: 'token',
  });

  expect(await secureStorage.getItem('session')).toBe('token');
});

test('reads a missing value as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('does not report a keychain failure as a missing value', async () => {
  getGenericPassword.mockRejectedValue(new Error('Keystore is locked'));

  await expect(secureStorage.getItem('session')).rejects.toThrow(
    'Keystore is locked',
  );
});

test('removes only the given key', async () => {
  await secureStorage.removeItem('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
