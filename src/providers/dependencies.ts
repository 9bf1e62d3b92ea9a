import type { Clock } from '@corsia/domain';
import { createContext, use } from 'react';

import type { Device } from '@/device';
import type { Services } from '@/services';

/** What an entry point passes in. */
export interface AppDependencies {
  services: Services;
  device: Device;
  /** The server's time: see `createServerClock`. */
  clock: Clock;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}
