import { ApiError } from '../api/apiError';
import type { Actor, Booking, BookingStatus } from './models';

type TransitionTable = Partial<Record<BookingStatus, BookingStatus[]>>;

const RENTAL_TRANSITIONS: TransitionTable = {
  pending_payment: ['confirmed', 'cancelled'],
  confirmed: ['in_progress', 'cancelled', 'no_show'],
  in_progress: ['completed'],
};

const TRANSFER_TRANSITIONS: TransitionTable = {
  pending_payment: ['confirmed', 'cancelled'],
  confirmed: ['driver_assigned', 'cancelled', 'no_show'],
  driver_assigned: ['en_route', 'cancelled', 'no_show'],
  en_route: ['arrived', 'cancelled', 'no_show'],
  arrived: ['in_progress', 'cancelled', 'no_show'],
  in_progress: ['completed'],
};

/** The statuses that an agent advances a transfer through, in order. */
export const RIDE_STATUSES = [
  'en_route',
  'arrived',
  'in_progress',
  'completed',
] as const;
export type RideStatus = (typeof RIDE_STATUSES)[number];

function listNextStatuses({ type, status }: Booking): BookingStatus[] {
  const table = type === 'rental' ? RENTAL_TRANSITIONS : TRANSFER_TRANSITIONS;
  return table[status] ?? [];
}

export function canChangeStatus(
  booking: Booking,
  status: BookingStatus,
): boolean {
  return listNextStatuses(booking).includes(status);
}

export function hasFinalStatus(booking: Booking): boolean {
  return listNextStatuses(booking).length === 0;
}

export function getNextRideStatus(booking: Booking): RideStatus | null {
  if (booking.type === 'rental') {
    return null;
  }
  return RIDE_STATUSES.find(status => canChangeStatus(booking, status)) ?? null;
}

/** Returns `booking` in `status`, with the change in its history. */
export function changeStatus<Trip extends Booking>(
  booking: Trip,
  change: { status: BookingStatus; actor: Actor; changedAt: number },
): Trip {
  if (!canChangeStatus(booking, change.status)) {
    throw new ApiError(
      'action_not_allowed',
      `booking ${booking.id} cannot change from ${booking.status} to ${change.status}`,
    );
  }
  return {
    ...booking,
    status: change.status,
    statusHistory: [...booking.statusHistory, change],
  };
}

/** The statuses of a booking that goes as planned, for its timeline. */
export function listPlannedStatuses({ type }: Booking): BookingStatus[] {
  return type === 'rental'
    ? ['confirmed', 'in_progress', 'completed']
    : ['confirmed', 'driver_assigned', ...RIDE_STATUSES];
}
