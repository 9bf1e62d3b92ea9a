import { ApiError, MINUTE_MS } from '@corsia/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { checkoutActions } from '@/store/checkout.slice';

import { renderApp } from '../../../../test/app/renderApp';
import { buildRentalBooking } from '../../../../test/factories/booking';
import {
  buildBranch,
  buildExtra,
  buildRentalSearch,
  buildVehicle,
} from '../../../../test/factories/catalogue';
import { NOW_MS } from '../../../../test/factories/time';
import { buildQuote } from '../../../../test/factories/transfer';
import { buildUser } from '../../../../test/factories/user';
import { createFakeDevice } from '../../../../test/fakes/device';

const SAVED_CARD = {
  id: 'card-1',
  brand: 'visa',
  last4: '4242',
  expMonth: 8,
  expYear: 2030,
  isDefault: true,
};
const RENTAL = {
  type: 'rental',
  search: buildRentalSearch(),
  vehicle: buildVehicle(),
  extras: [buildExtra()],
  pickupBranch: buildBranch(),
  returnBranch: buildBranch(),
};

function buildTransfer(quoteOverrides) {
  return {
    type: 'transfer',
    vehicleClass: 'sedan',
    quote: buildQuote({ prices: { sedan: 11_500 }, ...quoteOverrides }),
  };
}

function renderCheckout({
  trip = RENTAL,
  user = buildUser(),
  cards = [SAVED_CARD],
  vouchers = [],
  ...options
} = {}) {
  return renderApp({
    route: { name: 'Checkout' },
    user,
    actions: [checkoutActions.startCheckout(trip)],
    snapshots: {
      subscribeToSavedCards: cards,
      subscribeToAvailableVouchers: vouchers,
    },
    ...options,
  });
}

function refuseWith(code, details) {
  return jest.fn(() => Promise.reject(new ApiError(code, code, details)));
}

function getConfirmButton() {
  return screen.getByRole('button', { name: /^Confirm/ });
}

test('submits the default card and the total that it shows', async () => {
  const submitCheckout = jest.fn(() => buildRentalBooking());
  await renderCheckout({ operations: { submitCheckout } });

  fireEvent.press(screen.getByRole('button', { name: 'Confirm · €174' }));
  await screen.findByText("You're booked");

  expect(submitCheckout).toHaveBeenCalledWith(
    expect.objectContaining({
      payment: { kind: 'saved_card', savedCardId: 'card-1' },
      expectedPayableCents: 17_400,
    }),
  );
});

test('repeats the request id when the first reply is lost', async () => {
  const submitCheckout = refuseWith('server_unreachable');
  await renderCheckout({ operations: { submitCheckout } });

  fireEvent.press(getConfirmButton());
  await screen.findByText(/can't reach Corsia/);
  fireEvent.press(getConfirmButton());
  await waitFor(() => expect(submitCheckout).toHaveBeenCalledTimes(2));

  const [[firstInput], [secondInput]] = submitCheckout.mock.calls;
  expect(secondInput.requestId).toBe(firstInput.requestId);
});

test('shows the new total when the rate has changed', async () => {
  await renderCheckout({
    operations: {
      submitCheckout: refuseWith('price_changed', { payableCents: 18_000 }),
      searchRentals: () => ({
        vehicles: [buildVehicle({ dailyRateCents: 5_000 })],
        extras: [buildExtra()],
      }),
    },
  });

  fireEvent.press(getConfirmButton());

  expect(
    await screen.findByRole('button', { name: 'Confirm · €180' }),
  ).toBeOnTheScreen();
});

test('offers other cars when the car has sold out', async () => {
  await renderCheckout({
    operations: { submitCheckout: refuseWith('sold_out') },
  });

  fireEvent.press(getConfirmButton());

  expect(
    await screen.findByRole('button', { name: 'See other cars' }),
  ).toBeOnTheScreen();
});

test('says why a card was declined', async () => {
  const declinedBooking = buildRentalBooking({
    status: 'pending_payment',
    declineReason: 'insufficient_funds',
    paymentExpiresAt: NOW_MS + 15 * MINUTE_MS,
  });
  await renderCheckout({
    operations: { submitCheckout: () => declinedBooking },
  });

  fireEvent.press(getConfirmButton());

  expect(await screen.findByText(/isn't enough money/)).toBeOnTheScreen();
});

test('selects a new card when the only saved card has expired', async () => {
  await renderCheckout({ cards: [{ ...SAVED_CARD, expYear: 2026 }] });

  expect(screen.getByRole('radio', { name: 'New card' })).toBeChecked();
});

test('caps the redeemed points at half of the total', async () => {
  await renderCheckout({ user: buildUser({ pointsBalance: 20_000 }) });

  fireEvent.press(screen.getByRole('switch', { name: /^Use 8,700 points/ }));

  expect(getConfirmButton()).toHaveAccessibleName('Confirm · €87');
});

test('applies one of the customer’s vouchers without typing', async () => {
  await renderCheckout({ vouchers: [{ id: 'VOUCHER234', valueCents: 1_000 }] });

  fireEvent.press(
    screen.getByRole('button', { name: /^Add a referral or reward code/ }),
  );
  fireEvent.press(
    await screen.findByRole('button', { name: '€10 off, VOUCHER234' }),
  );

  expect(await screen.findByText('Confirm · €164')).toBeTruthy();
});

test('does not offer to pay for a rental in person', async () => {
  await renderCheckout();

  expect(screen.queryByRole('radio', { name: 'Pay in person' })).toBeNull();
});

test('asks an unverified customer for their identity before paying in person', async () => {
  await renderCheckout({
    trip: buildTransfer(),
    user: buildUser({ identityStatus: 'none' }),
  });

  fireEvent.press(screen.getByRole('radio', { name: 'Pay in person' }));

  expect(
    screen.getByRole('button', { name: 'Verify identity to pay in person' }),
  ).toBeOnTheScreen();
});

test('disables Confirm when the quote has expired', async () => {
  await renderCheckout({ trip: buildTransfer({ expiresAt: NOW_MS - 1 }) });

  expect(getConfirmButton()).toBeDisabled();
});

test('disables Confirm offline', async () => {
  const device = createFakeDevice();
  device.network.setOnline(false);
  await renderCheckout({ device });

  expect(getConfirmButton()).toBeDisabled();
});
