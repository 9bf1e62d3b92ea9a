import {
  ApiError,
  assertPickupInBookingWindow,
  calculateSchedule,
  canChangeTransferTime,
  getFreeCancellationEndsAt,
  getScheduledAt,
  type ParsedInput,
  type TransferBooking,
} from '@corsia/domain';

import { assertOwner } from '../booking/changeBooking';
import type { CustomerContext } from '../core/context';
import { changeTransferBooking } from './changeTransferBooking';

export function changeTransferTime(
  context: CustomerContext,
  input: ParsedInput<'changeTransferTime'>,
): Promise<TransferBooking> {
  const { clock, database, user } = context;

  return changeTransferBooking(context, input.bookingId, async booking => {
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
    const { flightId } = flightFields;
    const flight = flightId
      ? (await database.getReference('flights', flightId).get()).data()
      : undefined;
    if (flight?.status === 'cancelled') {
      throw new ApiError(
        'flight_cancelled',
        `flight ${flight.id} is cancelled`,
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
  });
}
