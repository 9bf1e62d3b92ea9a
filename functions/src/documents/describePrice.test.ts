import {
  buildRentalBooking,
  buildSettlement,
} from '../../../test/factories/booking';
import { describeSettlement } from './describePrice';

function describeInEnglish(booking, settlement) {
  return describeSettlement(booking, settlement).map(line => [
    line.description.en,
    line.amountCents,
  ]);
}

test('itemizes the price and the discount of a whole trip', () => {
  const booking = buildRentalBooking({ discountCents: 1_000 });

  expect(
    describeInEnglish(booking, buildSettlement({ amountCents: 13_400 })),
  ).toEqual([
    ['Car rental: Volkswagen Golf, 3\u00a0days × €48.00', 14_400],
    ['Discount', -1_000],
  ]);
});

test('names each charge after a return', () => {
  const items = [
    { reason: 'extra_km', amountCents: 2_500 },
    { reason: 'fuel', amountCents: 3_000 },
  ];

  expect(
    describeInEnglish(buildRentalBooking(), buildSettlement({ items })),
  ).toEqual([
    ['Extra kilometres', 2_500],
    ['Fuel or charging', 3_000],
  ]);
});

test('names what a refund returns', () => {
  expect(
    describeInEnglish(
      buildRentalBooking(),
      buildSettlement({ kind: 'refund', amountCents: 7_200 }),
    ),
  ).toEqual([['Refund: Car rental', 7_200]]);
});
