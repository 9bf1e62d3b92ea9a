import {
  buildRentalBooking,
  buildSettlement,
} from '../../../test/factories/booking';
import { listBookingNotifications } from './listBookingNotifications';

function listCards(previousFields, currentFields) {
  const change = {
    previous: buildRentalBooking(previousFields),
    current: buildRentalBooking(currentFields),
  };
  return listBookingNotifications(change).map(({ card }) => card);
}

test('announces a booking that is created confirmed', () => {
  expect(
    listBookingNotifications({ previous: null, current: buildRentalBooking() }),
  ).toMatchObject([
    {
      id: 'booking-1-confirmed',
      userId: 'customer-1',
      card: { kind: 'booking_confirmed', reference: 'K7M2QX' },
    },
  ]);
});

test('announces nothing for a booking that awaits payment', () => {
  expect(
    listBookingNotifications({
      previous: null,
      current: buildRentalBooking({ status: 'pending_payment' }),
    }),
  ).toEqual([]);
});

test('announces nothing for a change that keeps the status', () => {
  expect(listCards({}, { contractId: 'contract-1' })).toEqual([]);
});

test('announces a cancellation with its fee', () => {
  expect(
    listCards(
      {},
      { status: 'cancelled', cancellationReason: 'customer', feeCents: 7_200 },
    ),
  ).toMatchObject([{ kind: 'booking_cancelled', feeCents: 7_200 }]);
});

test('announces an unpaid booking as expired', () => {
  expect(
    listCards(
      { status: 'pending_payment' },
      { status: 'cancelled', cancellationReason: 'payment_expired' },
    ),
  ).toMatchObject([{ kind: 'booking_expired' }]);
});

test('announces a no-show with its fee', () => {
  expect(listCards({}, { status: 'no_show', feeCents: 14_400 })).toMatchObject([
    { kind: 'booking_no_show', feeCents: 14_400 },
  ]);
});

test('announces a payment that arrived after the expiry as voided', () => {
  expect(
    listCards(
      { status: 'cancelled' },
      { status: 'cancelled', lateAuthorizationCents: 14_400 },
    ),
  ).toMatchObject([{ kind: 'payment_voided', amountCents: 14_400 }]);
});

test('announces a charge for damage', () => {
  const charge = buildSettlement({
    amountCents: 9_000,
    items: [{ reason: 'damage', amountCents: 9_000 }],
  });

  expect(listCards({}, { settlements: [charge] })).toMatchObject([
    { kind: 'charge_taken', amountCents: 9_000 },
  ]);
});

test('leaves the capture of the trip price to its invoice card', () => {
  expect(listCards({}, { settlements: [buildSettlement()] })).toEqual([]);
});

test('announces only the new refund', () => {
  const firstRefund = buildSettlement({
    id: 'refund-1',
    kind: 'refund',
    amountCents: 1_000,
  });
  const secondRefund = buildSettlement({
    id: 'refund-2',
    kind: 'refund',
    amountCents: 2_000,
  });

  expect(
    listCards(
      { settlements: [firstRefund] },
      { settlements: [firstRefund, secondRefund] },
    ),
  ).toMatchObject([{ kind: 'refund_issued', amountCents: 2_000 }]);
});

test('announces an amount that becomes owed', () => {
  expect(
    listCards({}, { owedItems: [{ reason: 'fine', amountCents: 8_700 }] }),
  ).toMatchObject([{ kind: 'charge_owed', amountCents: 8_700 }]);
});
