import {
  addRomeCalendarUnits,
  DAY_MS,
  formatRomeTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  setRomeTimeOfDay,
} from '@corsia/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  fetchClockOffsetMs,
  runAllJobs,
  updateClockOffsetMs,
} from '../../../stack/controlClient';
import type { PreviewControls } from '../../app/previewControls';
import { ActionButton } from '../components/ActionButton';
import type { PanelSection } from '../panelSection';
import { usePreview } from '../previewContext';

function getNextOccurrenceMs(nowMs: number, timeOfDay: string): number {
  const todayMs = setRomeTimeOfDay(nowMs, timeOfDay);
  return todayMs > nowMs ? todayMs : addRomeCalendarUnits(todayMs, 1, 'day');
}

const CLOCK_CHANGES: Record<string, (nowMs: number) => number> = {
  '+15 min': nowMs => nowMs + 15 * MINUTE_MS,
  '+1 hour': nowMs => nowMs + HOUR_MS,
  '+1 day': nowMs => nowMs + DAY_MS,
  'Next 10:00': nowMs => getNextOccurrenceMs(nowMs, '10:00'),
  'Next 21:00': nowMs => getNextOccurrenceMs(nowMs, '21:00'),
  'Real time': () => Date.now(),
};

async function fetchNowMs(): Promise<number> {
  return (await fetchClockOffsetMs()) + Date.now();
}

async function changeClock(
  controls: PreviewControls,
  getTargetMs: (nowMs: number) => number,
): Promise<void> {
  const offsetMs = getTargetMs(await fetchNowMs()) - Date.now();
  await updateClockOffsetMs(offsetMs);
  controls.setClockOffsetMs(offsetMs);
  await runAllJobs();
}

function ClockSettings(): ReactElement {
  const { controls } = usePreview();
  const { data: nowMs } = useQuery({
    queryKey: ['clock'],
    queryFn: fetchNowMs,
    refetchInterval: SECOND_MS,
  });

  return (
    <>
      <div>
        <strong className="figure">
          {nowMs ? formatRomeTime(nowMs, 'ddd D MMM, HH:mm') : '…'}
        </strong>
        <p className="hint">
          Italy time, for the app and the server. Moving it also runs the
          scheduled jobs.
        </p>
      </div>
      <div className="actions">
        {Object.entries(CLOCK_CHANGES).map(([label, getTargetMs]) => (
          <ActionButton
            key={label}
            label={label}
            onPress={() => changeClock(controls, getTargetMs)}
          />
        ))}
      </div>
    </>
  );
}

export const section: PanelSection = {
  title: 'Clock',
  order: 30,
  Content: ClockSettings,
};
