import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServerClock } from './useServerClock';

/** The server's time, read again every `intervalMs` and when the app returns from the background. */
export function useNow(intervalMs: number): number {
  const clock = useServerClock();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const readClock = (): void => setNowMs(clock.getNowMs());
    const intervalId = setInterval(readClock, intervalMs);
    const appStateSubscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(intervalId);
      appStateSubscription.remove();
    };
  }, [clock, intervalMs]);

  return nowMs;
}
