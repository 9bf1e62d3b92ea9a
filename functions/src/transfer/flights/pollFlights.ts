import {
  findTrackedFlight,
  type Flight,
  type FlightStatus,
  HOUR_MS,
  type TrackedFlight,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { listDocuments } from '../../core/database';
import { processEach } from '../../core/processEach';
import { resolveEstimatedArrival } from './resolveEstimatedArrival';
import { updateFlight } from './updateFlight';

const HOURS_BEFORE_PICKUP = 36;
const HOURS_AFTER_PICKUP = 6;

async function listCurrentFlights({
  clock,
  database,
}: ServerContext): Promise<TrackedFlight[]> {
  const nowMs = clock.getNowMs();
  const bookings = await listDocuments(
    database
      .getCollection('bookings')
      .where('isActive', '==', true)
      .where('pickupAt', '>=', new Date(nowMs - HOURS_AFTER_PICKUP * HOUR_MS))
      .where('pickupAt', '<=', new Date(nowMs + HOURS_BEFORE_PICKUP * HOUR_MS)),
  );
  const flights = bookings.flatMap(booking => findTrackedFlight(booking) ?? []);
  return [...new Map(flights.map(flight => [flight.id, flight])).values()];
}

/** A provider that still shows the timetable knows less than an agent who recorded a status. */
function isReportNewer(
  report: FlightStatus,
  stored: Flight | undefined,
): boolean {
  return stored?.source !== 'agent' || report.status !== 'scheduled';
}

async function pollFlight(
  context: ServerContext,
  { id, flightNumber, date }: TrackedFlight,
): Promise<void> {
  const report = await context.flightProvider.getStatus(flightNumber, date);
  const stored = (
    await context.database.getReference('flights', id).get()
  ).data();
  // The stored status is applied again, for the bookings made since it was recorded.
  const flight: Flight | undefined =
    report && isReportNewer(report, stored)
      ? {
          ...report,
          id,
          estimatedArr: resolveEstimatedArrival(report, stored),
          source: 'provider',
          updatedAt: context.clock.getNowMs(),
        }
      : stored;
  if (flight) {
    await updateFlight(context, flight);
  }
}

export async function pollFlights(context: ServerContext): Promise<void> {
  await processEach('pollFlights', await listCurrentFlights(context), flight =>
    pollFlight(context, flight),
  );
}
