import {
  buildRentalBooking,
  buildSettlement,
  buildTransferBooking,
} from '../../../test/factories/booking';
import { NOW_MS } from '../../../test/factories/time';
import { canCustomerCancel, isAgentActionAllowed } from './actions';
import { BOOKING_STATUSES } from './models';

test('lets a customer cancel until the driver is en route', () => {
  expect(
    BOOKING_STATUSES.filter(status =>
      canCustomerCancel(buildTransferBooking({ status })),
    ),
  ).toEqual(['pending_payment', 'confirmed', 'driver_assigned']);
});

test.each([
  [NOW_MS, false],
  [NOW_MS + 1, true],
])(
  'allows a no-show only after the pickup time: at %i, %s',
  (nowMs, isAllowed) => {
    const booking = buildRentalBooking({ pickupAt: NOW_MS });

    expect(isAgentActionAllowed('recordNoShow', booking, nowMs)).toBe(
      isAllowed,
    );
  },
);

test('does not let an agent switch a rental to payment in person', () => {
  const booking = buildRentalBooking({
    status: 'pending_payment',
    paymentExpiresAt: NOW_MS + 1,
  });

  expect(isAgentActionAllowed('confirmPayInPerson', booking, NOW_MS)).toBe(
    false,
  );
});

test('offers no refund of a charge whose full refund is pending', () => {
  const booking = buildRentalBooking({
    settlements: [buildSettlement()],
    refunds: [
      { settlementId: 'payment-1', amountCents: 14_400, status: 'pending' },
    ],
  });

  expect(isAgentActionAllowed('refundCharge', booking, NOW_MS)).toBe(false);
});
