import type { Clock } from '@corsia/domain';

import { useDependencies } from '@/providers/dependencies';

export function useServerClock(): Clock {
  return useDependencies().clock;
}
