import { SECOND_MS } from '@corsia/domain';
import { useSyncExternalStore } from 'react';

import { useServerClock } from './useServerClock';

function subscribeToSeconds(listener: () => void): () => void {
  const intervalId = setInterval(listener, SECOND_MS);
  return () => clearInterval(intervalId);
}

/** True once the server's time has reached `deadlineAt`. Renders again only when the answer changes. */
export function useHasElapsed(deadlineAt: number | null): boolean {
  const clock = useServerClock();
  return useSyncExternalStore(
    subscribeToSeconds,
    () => deadlineAt !== null && clock.getNowMs() >= deadlineAt,
  );
}
