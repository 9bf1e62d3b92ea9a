import { addRomeCalendarUnits, setRomeTimeOfDay } from '@corsia/domain';
import type { Page } from '@playwright/test';
import { updateClockOffsetMs } from '../../../dev/stack/controlClient';

/**
 * Moves the server's clock and the app's together. Both keep running from the new time. Use it while
 * no call is pending, and so not just after a launch: the reply would set the app's clock back.
 */
export function createClockDriver(page: Page) {
  let offsetMs = 0;
  const getNowMs = () => Date.now() + offsetMs;

  async function setNowMs(epochMs: number) {
    offsetMs = epochMs - Date.now();
    await updateClockOffsetMs(offsetMs);
    await page.evaluate(
      newOffsetMs => window.previewControls?.setClockOffsetMs(newOffsetMs),
      offsetMs,
    );
  }

  return {
    getNowMs,
    setNowMs,
    advanceBy: (durationMs: number) => setNowMs(getNowMs() + durationMs),
    /** Moves to `timeOfDay` (`HH:mm`, Italy time) tomorrow. */
    advanceToTimeOfDay: (timeOfDay: string) =>
      setNowMs(
        setRomeTimeOfDay(addRomeCalendarUnits(getNowMs(), 1, 'day'), timeOfDay),
      ),
  };
}
