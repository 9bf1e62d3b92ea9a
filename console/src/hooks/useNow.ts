import { MINUTE_MS, SECOND_MS } from '@corsia/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { callOperation } from '../services/api.service';
import { useConnection } from './useConnection';

const TICK_INTERVAL_MS = 15 * SECOND_MS;
const CLOCK_OFFSET_STALE_MS = 10 * MINUTE_MS;

/** The server's time, which decides what is overdue and which actions are allowed. */
export function useNow(): number {
  const connection = useConnection();
  const [localNowMs, setLocalNowMs] = useState(() => Date.now());
  const { data: offsetMs = 0 } = useQuery({
    queryKey: ['clockOffset'],
    queryFn: async () => {
      const { serverTimeMs } = await callOperation(
        connection,
        'checkHealth',
        {},
      );
      return serverTimeMs - Date.now();
    },
    staleTime: CLOCK_OFFSET_STALE_MS,
  });

  useEffect(() => {
    const intervalId = setInterval(
      () => setLocalNowMs(Date.now()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return localNowMs + offsetMs;
}
