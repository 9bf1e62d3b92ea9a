import { ApiError, MINUTE_MS, parseRomeTime } from '@corsia/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  checkoutActions,
  selectCheckoutRequestId,
} from '@/store/checkout.slice';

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
      subscribeToBranches: [buildBranch()],
      subscribeToSavedCards: cards,
      subscribeToAvailableVouchers: vouchers,
    },
    ...options,
  });
}

function refuseWith(code, details) {
  return jest.fn(() => Promise.reject(new ApiError(code, code, details)));
}

function publishCheckoutBooking(services, store, overrides) {
  const requestId = selectCheckoutRequestId(store.getState());
  act(() =>
    services.publish('subscribeToUpcomingBookings', [
      buildRentalBooking({ requestId, ...overrides }),
    ]),
  );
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

test('shows the confirmation when the listener reports the booking after a lost reply', async () => {
  const { services, store } = await renderCheckout({
    operations: { submitCheckout: refuseWith('server_unreachable') },
  });
  fireEvent.press(getConfirmButton());
  await screen.findByText(/can't reach Corsia/);

  publishCheckoutBooking(services, store);

  expect(await screen.findByText("You're booked")).toBeOnTheScreen();
});

test('waits for the reply when the listener reports the booking first', async () => {
  const submitCheckout = jest.fn(() => new Promise(() => undefined));
  const { services, store } = await renderCheckout({
    operations: { submitCheckout },
  });
  fireEvent.press(getConfirmButton());
  await waitFor(() => expect(getConfirmButton()).toBeBusy());

  publishCheckoutBooking(services, store, { status: 'pending_payment' });
  await screen.findByText('View trip', { includeHiddenElements: true });

  expect(getConfirmButton()).toBeBusy();
});

test('stops offering to resume a checkout whose booking exists', async () => {
  const { services, store } = await renderCheckout({ route: undefined });
  await screen.findByText('Finish your booking');

  publishCheckoutBooking(services, store);

  await waitFor(() =>
    expect(screen.queryByText('Finish your booking')).toBeNull(),
  );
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

test('disables Confirm when the car has sold out', async () => {
  await renderCheckout({
    operations: { submitCheckout: refuseWith('sold_out') },
  });

  fireEvent.press(getConfirmButton());
  await screen.findByText(/has just sold out/);

  expect(getConfirmButton()).toBeDisabled();
});

test('offers other cars for the dates of the sold-out rental', async () => {
  const search = buildRentalSearch({
    pickupAt: parseRomeTime('2027-02-01 10:00'),
    returnAt: parseRomeTime('2027-02-03 10:00'),
  });
  await renderCheckout({
    trip: { ...RENTAL, search },
    operations: { submitCheckout: refuseWith('sold_out') },
  });

  fireEvent.press(getConfirmButton());
  fireEvent.press(
    await screen.findByRole('button', { name: 'See other cars' }),
  );

  expect(
    await screen.findByText('1 Feb 10:00 – 3 Feb 10:00 · 2 days'),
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
