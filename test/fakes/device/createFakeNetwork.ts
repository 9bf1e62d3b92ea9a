import type { Network } from '@/device';

export interface FakeNetwork extends Network {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;

  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline: isOnline => {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
