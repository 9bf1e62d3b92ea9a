import {
  addRomeCalendarUnits,
  type Booking,
  countRomeCalendarDays,
  getScheduledAt,
  getTransferMode,
  type RentalBooking,
  type RentalSearch,
  type TransferBooking,
  type TransferSearch,
} from '@corsia/domain';

const DAYS_PER_WEEK = 7;
/** Two dates ahead is always more than 24 hours away, so the new trip can be cancelled for free. */
const MIN_PROPOSED_LEAD_DAYS = 2;
const OFFERED_DATE_COUNT = 14;

function getStartAt(booking: Booking): number {
  return booking.type === 'rental' ? booking.pickupAt : getScheduledAt(booking);
}

/** The booking's time of day, `dayCount` dates after the date of `nowMs`. */
function getStartAtInDays(
  booking: Booking,
  nowMs: number,
  dayCount: number,
): number {
  const scheduledAt = getStartAt(booking);
  return addRomeCalendarUnits(
    scheduledAt,
    countRomeCalendarDays(scheduledAt, nowMs) + dayCount,
    'day',
  );
}

export function listStartTimes(booking: Booking, nowMs: number): number[] {
  return Array.from({ length: OFFERED_DATE_COUNT }, (_, index) =>
    getStartAtInDays(booking, nowMs, MIN_PROPOSED_LEAD_DAYS + index),
  );
}

/** The first of `listStartTimes` that falls on the booking's weekday. */
export function proposeStartTime(booking: Booking, nowMs: number): number {
  const earliestAt = getStartAtInDays(booking, nowMs, MIN_PROPOSED_LEAD_DAYS);
  const scheduledAt = getStartAt(booking);
  const weekCount = Math.ceil(
    countRomeCalendarDays(scheduledAt, earliestAt) / DAYS_PER_WEEK,
  );
  return addRomeCalendarUnits(scheduledAt, weekCount * DAYS_PER_WEEK, 'day');
}

export function buildRepeatedRentalSearch(
  booking: RentalBooking,
  startAt: number,
): RentalSearch {
  return {
    pickupBranchId: booking.pickupBranch.id,
    returnBranchId: booking.returnBranch.id,
    pickupAt: startAt,
    returnAt: addRomeCalendarUnits(
      booking.returnAt,
      countRomeCalendarDays(booking.pickupAt, startAt),
      'day',
    ),
  };
}

/** The flight and the event belonged to the earlier date, so they are not repeated. */
export function buildRepeatedTransferSearch(
  booking: TransferBooking,
  startAt: number,
): TransferSearch {
  const { trip, vehicleClass } = booking;
  return {
    mode: getTransferMode(booking),
    pickup: trip.pickup,
    dropOff: trip.dropOff,
    scheduledAt: startAt,
    passengers: trip.passengers,
    luggage: trip.luggage,
    preferredClass: vehicleClass,
    isAirportTransfer: trip.airportCode !== null,
    flightNumber: null,
    eventName: null,
  };
}
