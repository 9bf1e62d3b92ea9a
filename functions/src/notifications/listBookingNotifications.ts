import {
  type Booking,
  type ChatCard,
  getOwedCents,
  type Settlement,
} from '@corsia/domain';

import type { BookingChange } from '../core/feature';
import type { Notification } from './notifyCustomer';

interface BookingEvent {
  /** Unique within the booking. */
  key: string;
  card: ChatCard;
}

function getSubject(booking: Booking): {
  bookingId: string;
  reference: string;
} {
  return { bookingId: booking.id, reference: booking.reference };
}

function findStatusCard(booking: Booking): ChatCard | null {
  const subject = getSubject(booking);
  switch (booking.status) {
    case 'confirmed':
      return {
        ...subject,
        kind: 'booking_confirmed',
        pickupAt: booking.pickupAt,
      };
    case 'no_show':
      return {
        ...subject,
        kind: 'booking_no_show',
        feeCents: booking.feeCents,
      };
    case 'cancelled':
      return booking.cancellationReason === 'payment_expired'
        ? { ...subject, kind: 'booking_expired' }
        : { ...subject, kind: 'booking_cancelled', feeCents: booking.feeCents };
    default:
      return null;
  }
}

function listStatusEvents({
  previous,
  current,
}: BookingChange): BookingEvent[] {
  const card =
    previous?.status === current.status ? null : findStatusCard(current);
  return card ? [{ key: current.status, card }] : [];
}

function listLatePaymentEvents({
  previous,
  current,
}: BookingChange): BookingEvent[] {
  const amountCents = current.lateAuthorizationCents;
  return amountCents === null ||
    amountCents === previous?.lateAuthorizationCents
    ? []
    : [
        {
          key: 'payment-voided',
          card: { ...getSubject(current), kind: 'payment_voided', amountCents },
        },
      ];
}

/** The customer knows of cash that they paid, and the trip's price and its fees have cards of their own. */
function isUnannounced({ kind, method, items }: Settlement): boolean {
  const hasOtherCharge = items.some(
    ({ reason }) => !['trip', 'cancellation_fee', 'no_show'].includes(reason),
  );
  return kind === 'refund' || (method !== 'in_person' && hasOtherCharge);
}

function listSettlementEvents({
  previous,
  current,
}: BookingChange): BookingEvent[] {
  const previousIds = new Set(previous?.settlements.map(({ id }) => id));
  return current.settlements
    .filter(
      settlement =>
        !previousIds.has(settlement.id) && isUnannounced(settlement),
    )
    .map(({ id, kind, amountCents }) => ({
      key: `settlement-${id}`,
      card: {
        ...getSubject(current),
        kind: kind === 'charge' ? 'charge_taken' : 'refund_issued',
        amountCents,
      },
    }));
}

function listOwedAmountEvents({
  previous,
  current,
}: BookingChange): BookingEvent[] {
  const amountCents = getOwedCents(current);
  return amountCents > (previous ? getOwedCents(previous) : 0)
    ? [
        {
          key: `owed-${current.revision}`,
          card: { ...getSubject(current), kind: 'charge_owed', amountCents },
        },
      ]
    : [];
}

/** What the customer is told about one change of a booking, in order. A redelivered change gives the same ids. */
export function listBookingNotifications(
  change: BookingChange,
): Notification[] {
  const { id: bookingId, userId } = change.current;
  return [
    listStatusEvents,
    listLatePaymentEvents,
    listSettlementEvents,
    listOwedAmountEvents,
  ]
    .flatMap(listEvents => listEvents(change))
    .map(({ key, card }) => ({ id: `${bookingId}-${key}`, userId, card }));
}
