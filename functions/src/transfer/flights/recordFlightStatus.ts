import {
  ApiError,
  findTrackedFlight,
  type Flight,
  HOUR_MS,
  type ParsedInput,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { requireData } from '../../core/database';
import { resolveEstimatedArrival } from './resolveEstimatedArrival';
import { updateFlight } from './updateFlight';

const MAX_EARLY_HOURS = 3;
const MAX_LATE_HOURS = 48;

function assertPlausibleEstimate({
  status,
  scheduledArr,
  estimatedArr,
}: Flight): void {
  if (estimatedArr === null) {
    if (status === 'delayed') {
      throw new ApiError(
        'flight_estimate_required',
        'estimatedArr is required when status is delayed',
      );
    }
    return;
  }
  const delayHours = (estimatedArr - scheduledArr) / HOUR_MS;
  if (delayHours < -MAX_EARLY_HOURS || delayHours > MAX_LATE_HOURS) {
    throw new ApiError(
      'flight_estimate_implausible',
      `estimatedArr ${estimatedArr} is too far from scheduledArr ${scheduledArr}`,
      { maxEarlyHours: MAX_EARLY_HOURS, maxLateHours: MAX_LATE_HOURS },
    );
  }
}

export async function recordFlightStatus(
  context: ServerContext,
  {
    bookingId,
    status,
    estimatedArr,
    terminal,
  }: ParsedInput<'recordFlightStatus'>,
): Promise<Flight> {
  const { clock, database } = context;
  const tracked = findTrackedFlight(
    requireData(await database.getReference('bookings', bookingId).get()),
  );
  if (!tracked) {
    throw new ApiError(
      'flight_not_tracked',
      `booking ${bookingId} tracks no flight`,
    );
  }
  const stored = (
    await database.getReference('flights', tracked.id).get()
  ).data();
  const flight: Flight = {
    id: tracked.id,
    flightNumber: tracked.flightNumber,
    date: tracked.date,
    scheduledArr: stored?.scheduledArr ?? tracked.scheduledArrivalAt,
    estimatedArr: resolveEstimatedArrival({ status, estimatedArr }, stored),
    status,
    terminal: terminal ?? stored?.terminal ?? null,
    source: 'agent',
    updatedAt: clock.getNowMs(),
  };
  assertPlausibleEstimate(flight);
  await updateFlight(context, flight);
  return flight;
}
