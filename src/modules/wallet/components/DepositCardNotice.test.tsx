import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/app/renderApp';
import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../../test/factories/booking';
import { buildUser } from '../../../../test/factories/user';
import { buildSavedCard } from '../../../../test/factories/wallet';
import { DepositCardNotice } from './DepositCardNotice';

const rentalAfterCardExpiry = buildRentalBooking({
  id: 'later',
  pickupAt: Date.UTC(2029, 8, 10),
});

function renderNotices(bookings, cards) {
  return renderWithProviders(
    bookings.map(booking => (
      <DepositCardNotice key={booking.id} booking={booking} />
    )),
    { user: buildUser(), snapshots: { subscribeToSavedCards: cards } },
  );
}

test('asks for a card when the saved one expires before pickup', async () => {
  await renderNotices([rentalAfterCardExpiry], [buildSavedCard()]);

  expect(
    await screen.findByText(/^We hold €500 on your card/),
  ).toBeOnTheScreen();
});

// The notice of the later rental shows that the cards have loaded.
test.each([
  ['a rental with a valid card', buildRentalBooking(), [buildSavedCard()]],
  [
    'a rental after its handover',
    buildRentalBooking({ status: 'in_progress' }),
    [],
  ],
  ['a transfer', buildTransferBooking(), []],
])('adds no notice for %s', async (_case, booking, cards) => {
  await renderNotices([booking, rentalAfterCardExpiry], cards);

  expect(await screen.findAllByText('Add a card for the deposit')).toHaveLength(
    1,
  );
});
