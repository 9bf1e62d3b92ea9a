import { HOUR_MS, MINUTE_MS } from '@corsia/domain';

import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { buildTransferTrip } from '../../../../test/factories/transfer';
import { listAlerts, selectBookingsWithAlerts } from './alerts';

function buildArrival(pickupAfterLandingMinutes, overrides) {
  const scheduledArrivalAt = NOW_MS + 5 * HOUR_MS;
  return buildTransferBooking({
    status: 'driver_assigned',
    pickupAt: scheduledArrivalAt + pickupAfterLandingMinutes * MINUTE_MS,
    trip: buildTransferTrip({
      flightId: 'AZ611_2027-01-10',
      scheduledArrivalAt,
    }),
    ...overrides,
  });
}

test.each([
  [
    'a transfer in 47 hours without a driver',
    buildTransferBooking({ pickupAt: NOW_MS + 47 * HOUR_MS }),
    ['no_driver'],
  ],
  [
    'a transfer in 49 hours without a driver',
    buildTransferBooking({ pickupAt: NOW_MS + 49 * HOUR_MS }),
    [],
  ],
  [
    'a cancelled flight without a driver',
    buildArrival(15, { status: 'confirmed', isFlightCancelled: true }),
    ['flight_cancelled'],
  ],
  ['a flight on time', buildArrival(15), []],
  ['a flight 40 minutes late', buildArrival(55), ['flight_late']],
  [
    'a cancelled flight',
    buildArrival(55, { isFlightCancelled: true }),
    ['flight_cancelled'],
  ],
  [
    'a rental past its return time',
    buildRentalBooking({ status: 'in_progress', returnAt: NOW_MS - MINUTE_MS }),
    ['return_overdue'],
  ],
  [
    'a rental that was not collected',
    buildRentalBooking({ pickupAt: NOW_MS - MINUTE_MS }),
    ['pickup_overdue'],
  ],
  [
    'a failed refund',
    buildRentalBooking({
      status: 'cancelled',
      attentionReason: 'refund_failed',
    }),
    ['refund_failed'],
  ],
  [
    'an unpaid fee',
    buildTransferBooking({ status: 'no_show', hasUnpaidFee: true }),
    ['unpaid_fee'],
  ],
])('lists the alerts of %s', (_description, booking, expectedAlerts) => {
  expect(listAlerts(booking, NOW_MS)).toEqual(expectedAlerts);
});

test('keeps the bookings with an alert, by urgency and then by pickup time', () => {
  const bookings = [
    buildRentalBooking({ id: 'as-planned' }),
    buildTransferBooking({ id: 'later', pickupAt: NOW_MS + 5 * HOUR_MS }),
    buildTransferBooking({ id: 'sooner', pickupAt: NOW_MS + 3 * HOUR_MS }),
    buildRentalBooking({
      id: 'failed',
      attentionReason: 'payment_step_failed',
    }),
  ];

  expect(
    selectBookingsWithAlerts(bookings, NOW_MS).map(({ id }) => id),
  ).toEqual(['failed', 'sooner', 'later']);
});
