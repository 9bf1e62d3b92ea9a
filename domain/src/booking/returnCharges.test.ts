import { buildRentalBooking } from '../../../test/factories/booking';
import { calculateReturnCharges } from './returnCharges';

const booking = buildRentalBooking({
  includedKm: 600,
  handover: { odometerKm: 10_000 },
});

test('charges nothing for exactly the included km', () => {
  expect(calculateReturnCharges(booking, 10_600, [])).toEqual([]);
});

test('charges €0.25 for each km beyond them', () => {
  expect(calculateReturnCharges(booking, 10_683, [])).toEqual([
    { reason: 'extra_km', amountCents: 2_075 },
  ]);
});

test('gives no credit for unused km', () => {
  const fuel = { reason: 'fuel', amountCents: 3_000 };

  expect(calculateReturnCharges(booking, 10_100, [fuel])).toEqual([fuel]);
});
