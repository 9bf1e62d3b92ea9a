import { parseRomeTime } from '@corsia/domain';

/** Monday 11 January 2027, 09:00 in Italy: where every test clock starts. */
export const NOW_MS = parseRomeTime('2027-01-11 09:00');

export function createFakeClock(startMs = NOW_MS) {
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    setNowMs: epochMs => {
      nowMs = epochMs;
    },
    advanceBy: durationMs => {
      nowMs += durationMs;
    },
  };
}
