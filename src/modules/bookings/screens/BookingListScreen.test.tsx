import { MINUTE_MS } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildRentalBooking } from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';

function renderBookings(upcoming, past = []) {
  return renderApp({
    tab: 'Bookings',
    user: buildUser(),
    snapshots: {
      subscribeToUpcomingBookings: upcoming,
      subscribeToPastBookings: past,
    },
  });
}

test('invites a guest to sign in', async () => {
  await renderApp({ tab: 'Bookings' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('does not say "No trips yet" to a customer with past trips', async () => {
  await renderBookings([], [buildRentalBooking({ status: 'completed' })]);

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('lists a completed rental under Past', async () => {
  await renderBookings([], [buildRentalBooking({ status: 'completed' })]);

  fireEvent.press(screen.getByText('Past'));

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
});

test('shows the time left to pay', async () => {
  await renderBookings([
    buildRentalBooking({
      status: 'pending_payment',
      paymentExpiresAt: NOW_MS + 12 * MINUTE_MS,
    }),
  ]);

  expect(await screen.findByText('Pay within 12 min')).toBeOnTheScreen();
});

test('offers Retry when the list fails to load', async () => {
  const { services } = await renderApp({ tab: 'Bookings', user: buildUser() });

  act(() =>
    services.failSubscription(
      'subscribeToUpcomingBookings',
      new Error('unavailable'),
    ),
  );

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('opens a listed booking before its own listener reports', async () => {
  await renderBookings([buildRentalBooking()]);

  fireEvent.press(await screen.findByText('Volkswagen Golf'));

  expect(await screen.findByText('Rental K7M2QX')).toBeOnTheScreen();
});

test('says "No trips yet" when both lists are empty', async () => {
  await renderBookings([], []);

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('does not say "No trips yet" before the past trips have loaded', async () => {
  await renderApp({
    tab: 'Bookings',
    user: buildUser(),
    snapshots: { subscribeToUpcomingBookings: [] },
  });

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('offline, Past includes an opened booking from beyond its stored page', async () => {
  const { device, queryClient } = await renderBookings(
    [],
    [buildRentalBooking({ status: 'completed' })],
  );
  const openedBooking = buildRentalBooking({
    id: 'booking-2',
    reference: 'P4X9TB',
    status: 'completed',
  });
  queryClient.setQueryData(
    ['user', 'customer-1', 'booking', 'booking-2'],
    openedBooking,
  );

  await act(async () => device.network.setOnline(false));
  fireEvent.press(screen.getByText('Past'));

  expect(await screen.findByText('Rental · P4X9TB')).toBeOnTheScreen();
});
