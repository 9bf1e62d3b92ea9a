import {
  buildExtra,
  buildRentalSearch,
  buildVehicle,
} from '../../../test/factories/catalogue';
import { parseRomeTime } from '../time';
import { calculateRentalPrice, countRentalDays } from './pricing';

test.each([
  ['2027-10-29 10:00', '2027-11-01 10:00', 3],
  ['2027-03-26 10:00', '2027-03-29 11:00', 3],
  ['2027-01-14 10:00', '2027-01-17 10:30', 4],
  ['2027-01-14 10:00', '2027-01-14 12:00', 1],
])('counts %s to %s as %i days', (pickupTime, returnTime, expectedDayCount) => {
  expect(
    countRentalDays(parseRomeTime(pickupTime), parseRomeTime(returnTime)),
  ).toBe(expectedDayCount);
});

test('charges the daily rate for each day', () => {
  expect(
    calculateRentalPrice(
      buildRentalSearch(),
      buildVehicle({ dailyRateCents: 4_800 }),
      [],
    ).totalCents,
  ).toBe(14_400);
});

test('charges an extra for each day', () => {
  expect(
    calculateRentalPrice(buildRentalSearch(), buildVehicle(), [
      buildExtra({ pricePerDayCents: 1_000 }),
    ]).totalCents,
  ).toBe(17_400);
});

test('adds the one-way fee when the return branch differs', () => {
  expect(
    calculateRentalPrice(
      buildRentalSearch({ returnBranchId: 'roma-termini' }),
      buildVehicle(),
      [],
    ).totalCents,
  ).toBe(19_400);
});

test('includes the daily km for each day', () => {
  expect(
    calculateRentalPrice(
      buildRentalSearch(),
      buildVehicle({ includedKmPerDay: 200 }),
      [],
    ).includedKm,
  ).toBe(600);
});
