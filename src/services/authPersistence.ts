import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { SecureStorage } from '@/device';

/** Keeps the Auth session in the keychain. Only the React Native build of firebase can do this. */
export function createAuthPersistence(
  secureStorage: SecureStorage,
): Persistence {
  return getReactNativePersistence(secureStorage);
}
