import {
  buildPayment,
  buildRentalBooking,
  buildTransferBooking,
} from '../../../test/factories/booking';
import { buildSavedCard } from '../../../test/factories/wallet';
import { findRentalNeedingCard } from './rentalCard';

const card = buildSavedCard();
const otherCard = buildSavedCard({ id: 'card-2' });
const expiredCard = buildSavedCard({ id: 'card-3', expYear: 2026 });
const rental = buildRentalBooking();

test('a confirmed rental needs the only card that is valid at pickup', () => {
  expect(findRentalNeedingCard(card, [card, expiredCard], [rental])).toBe(
    rental,
  );
});

test('a confirmed rental does not need a card that another can replace', () => {
  expect(
    findRentalNeedingCard(card, [card, otherCard], [rental]),
  ).toBeUndefined();
});

test('a confirmed rental does not need an expired card', () => {
  expect(
    findRentalNeedingCard(expiredCard, [expiredCard], [rental]),
  ).toBeUndefined();
});

test('a running rental needs the card that holds its deposit', () => {
  const runningRental = buildRentalBooking({
    status: 'in_progress',
    payments: [
      buildPayment({ purpose: 'deposit', cardProviderRef: card.providerRef }),
    ],
  });

  expect(findRentalNeedingCard(card, [card, otherCard], [runningRental])).toBe(
    runningRental,
  );
});

test.each([
  ['a completed rental', buildRentalBooking({ status: 'completed' })],
  ['a transfer', buildTransferBooking()],
])('%s needs no card', (_case, booking) => {
  expect(findRentalNeedingCard(card, [card], [booking])).toBeUndefined();
});
