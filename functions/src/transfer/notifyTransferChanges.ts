import {
  calculatePickupAfterLanding,
  type ChatCard,
  MINUTE_MS,
  type TransferBooking,
} from '@corsia/domain';

import type { BookingListener } from '../core/feature';
import { notifyCustomer } from '../notifications/notifyCustomer';

/** Estimates drift by a minute or two at every poll, which is not worth an email. */
const MIN_NOTIFIED_SHIFT_MS = 5 * MINUTE_MS;
/** Smaller shifts are reported each time that they add up to this much. */
const DELAY_STEP_MS = 15 * MINUTE_MS;

function countDelaySteps({ pickupAt, trip }: TransferBooking): number {
  const bookedPickupAt =
    trip.scheduledArrivalAt === null
      ? pickupAt
      : calculatePickupAfterLanding(trip.scheduledArrivalAt);
  return Math.trunc((pickupAt - bookedPickupAt) / DELAY_STEP_MS);
}

function findScheduleCard(
  previous: TransferBooking,
  current: TransferBooking,
): ChatCard | null {
  const { id: bookingId, reference, pickupAt, trip } = current;
  const { flightNumber } = trip;
  const isSameTrackedFlight =
    trip.flightId !== null &&
    trip.flightId === previous.trip.flightId &&
    trip.scheduledArrivalAt === previous.trip.scheduledArrivalAt;

  if (!isSameTrackedFlight || flightNumber === null) {
    return pickupAt === previous.pickupAt
      ? null
      : { kind: 'pickup_changed', bookingId, reference, pickupAt };
  }
  if (current.isFlightCancelled) {
    return previous.isFlightCancelled
      ? null
      : { kind: 'flight_cancelled', bookingId, reference, flightNumber };
  }
  return previous.isFlightCancelled ||
    Math.abs(pickupAt - previous.pickupAt) >= MIN_NOTIFIED_SHIFT_MS ||
    countDelaySteps(current) !== countDelaySteps(previous)
    ? { kind: 'flight_changed', bookingId, reference, flightNumber, pickupAt }
    : null;
}

function findDriverCard(
  previous: TransferBooking,
  { id, reference, driver }: TransferBooking,
): ChatCard | null {
  if (
    !driver ||
    (driver.firstName === previous.driver?.firstName &&
      driver.plate === previous.driver.plate)
  ) {
    return null;
  }
  return {
    kind: 'driver_assigned',
    bookingId: id,
    reference,
    driverFirstName: driver.firstName,
    plate: driver.plate,
  };
}

export const notifyTransferChanges: BookingListener = async (
  context,
  { previous, current },
) => {
  if (
    !previous ||
    previous.type === 'rental' ||
    current.type === 'rental' ||
    !current.isActive
  ) {
    return;
  }
  for (const card of [
    findScheduleCard(previous, current),
    findDriverCard(previous, current),
  ]) {
    if (card) {
      await notifyCustomer(context, {
        id: `${current.id}-${card.kind}-${current.revision}`,
        userId: current.userId,
        card,
      });
    }
  }
};
