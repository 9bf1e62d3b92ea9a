import {
  ApiError,
  assertPickupInBookingWindow,
  calculateSchedule,
  canChangeTransferTime,
  type Flight,
  getFreeCancellationEndsAt,
  getScheduledAt,
  type ParsedInput,
  type TransferBooking,
} from '@corsia/domain';

import { assertOwner } from '../booking/changeBooking';
import type { CustomerContext } from '../core/context';
import type { Database } from '../core/database';
import { changeTransferBooking } from './changeTransferBooking';
import { followFlight } from './flights/updateFlight';

async function findCancelledFlight(
  database: Database,
  flightId: string | null,
): Promise<Flight | null> {
  const flight = flightId
    ? (await database.getReference('flights', flightId).get()).data()
    : undefined;
  return flight?.status === 'cancelled' ? flight : null;
}

async function rescheduleBooking(
  { clock, database, user }: CustomerContext,
  booking: TransferBooking,
  input: ParsedInput<'changeTransferTime'>,
): Promise<TransferBooking> {
  assertOwner(booking, user.id);
  const { trip } = booking;
  const { scheduledAt } = input;
  const flightNumber = trip.airportCode ? input.flightNumber : null;
  const isRepeatedRequest =
    scheduledAt === getScheduledAt(booking) &&
    flightNumber === trip.flightNumber;
  if (isRepeatedRequest && !booking.isFlightCancelled) {
    return booking;
  }

  const nowMs = clock.getNowMs();
  if (!canChangeTransferTime(booking, nowMs)) {
    throw new ApiError(
      'time_change_closed',
      `booking ${booking.id} is past its deadline or under way`,
    );
  }
  const { pickupAt, ...flightFields } = calculateSchedule(
    { scheduledAt, flightNumber },
    trip.scheduledArrivalAt !== null,
  );
  const cancelledFlight = await findCancelledFlight(
    database,
    flightFields.flightId,
  );
  if (cancelledFlight) {
    throw new ApiError(
      'flight_cancelled',
      `flight ${cancelledFlight.id} is cancelled`,
      { field: 'flightNumber' },
    );
  }
  assertPickupInBookingWindow(pickupAt, nowMs);

  return {
    ...booking,
    pickupAt,
    freeCancellationEndsAt: getFreeCancellationEndsAt(pickupAt),
    trip: { ...trip, ...flightFields },
    isFlightCancelled: false,
  };
}

export async function changeTransferTime(
  context: CustomerContext,
  input: ParsedInput<'changeTransferTime'>,
): Promise<TransferBooking> {
  const { bookingId } = input;
  const rescheduledBooking = await changeTransferBooking(
    context,
    bookingId,
    booking => rescheduleBooking(context, booking, input),
  );

  // A cancellation between the check and the commit did not find this booking on its flight.
  const cancelledFlight = await findCancelledFlight(
    context.database,
    rescheduledBooking.trip.flightId,
  );
  return cancelledFlight
    ? changeTransferBooking(context, bookingId, booking =>
        followFlight(booking, cancelledFlight),
      )
    : rescheduledBooking;
}
