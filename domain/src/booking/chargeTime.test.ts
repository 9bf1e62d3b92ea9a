import {
  buildPayment,
  buildRentalBooking,
  buildTransferBooking,
} from '../../../test/factories/booking';
import { NOW_MS } from '../../../test/factories/time';
import { DAY_MS } from '../time';
import { estimateChargeTime, getBookingChargeTime } from './chargeTime';

test('charges a trip that ends within 6 days at its completion', () => {
  expect(estimateChargeTime(NOW_MS + 6 * DAY_MS, NOW_MS)).toEqual({
    kind: 'at_completion',
  });
});

test('charges a later trip 6 days after checkout', () => {
  expect(estimateChargeTime(NOW_MS + 40 * DAY_MS, NOW_MS)).toEqual({
    kind: 'before_completion',
    chargeAt: NOW_MS + 6 * DAY_MS,
  });
});

test("follows the provider's deadline once the booking is authorized", () => {
  const booking = buildRentalBooking({
    payments: [buildPayment({ captureDeadlineAt: NOW_MS + 5 * DAY_MS })],
  });

  expect(getBookingChargeTime(booking)).toEqual({
    kind: 'before_completion',
    chargeAt: NOW_MS + 4 * DAY_MS,
  });
});

test('has no charge time for payment in person', () => {
  expect(getBookingChargeTime(buildTransferBooking())).toBeNull();
});
