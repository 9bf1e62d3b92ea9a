import type { Clock } from '@corsia/domain';

/** The phone's clock, corrected by the time in the latest server reply. */
export interface ServerClock extends Clock {
  synchronize: (serverTimeMs: number) => void;
}

export function createServerClock(deviceClock: Clock): ServerClock {
  let offsetMs = 0;
  return {
    getNowMs: () => deviceClock.getNowMs() + offsetMs,
    synchronize: serverTimeMs => {
      offsetMs = serverTimeMs - deviceClock.getNowMs();
    },
  };
}
