import {
  type FlightState,
  type FlightStatus,
  MINUTE_MS,
  type TrackedFlight,
} from '@corsia/domain';

import { FUNCTIONS_BASE_URL } from '../stack/addresses';
import { runJob } from '../stack/controlClient';

/** Makes the fake provider report `status`, and runs the poll that reads it. */
export async function reportFakeFlight(
  { flightNumber, date, scheduledArrivalAt }: TrackedFlight,
  status: FlightState,
  delayMinutes = 0,
): Promise<void> {
  const report: FlightStatus = {
    flightNumber,
    date,
    scheduledArr: scheduledArrivalAt,
    estimatedArr:
      status === 'cancelled'
        ? null
        : scheduledArrivalAt + delayMinutes * MINUTE_MS,
    status,
    terminal: '1',
  };
  const response = await fetch(`${FUNCTIONS_BASE_URL}/setFakeFlight`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(report),
  });
  if (!response.ok) {
    throw new Error(
      `setFakeFlight returned HTTP ${response.status} for ${flightNumber}`,
    );
  }
  await runJob('pollFlights');
}
