import type { SecureStorage } from '@/device';

export function createFakeSecureStorage(): SecureStorage {
  const valuesByKey = new Map<string, string>();

  return {
    getItem: key => Promise.resolve(valuesByKey.get(key) ?? null),
    setItem: (key, value) => {
      valuesByKey.set(key, value);
      return Promise.resolve();
    },
    removeItem: key => {
      valuesByKey.delete(key);
      return Promise.resolve();
    },
  };
}
