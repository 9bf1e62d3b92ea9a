import { parseRomeTime } from '@corsia/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../../test/factories/booking';
import {
  buildBranch,
  buildVehicle,
} from '../../../../test/factories/catalogue';
import { buildUser } from '../../../../test/factories/user';

const PAST_FIELDS = {
  status: 'completed',
  pickupAt: parseRomeTime('2026-12-18 10:00'),
};

function renderBookAgain(booking, operations) {
  return renderApp({
    route: { name: 'BookAgain', params: { bookingId: booking.id } },
    user: buildUser(),
    snapshots: {
      subscribeToBooking: booking,
      subscribeToBranches: [buildBranch()],
    },
    operations,
  });
}

function renderRental(vehicles = [buildVehicle()]) {
  return renderBookAgain(buildRentalBooking(PAST_FIELDS), {
    searchRentals: () => ({ vehicles, extras: [] }),
  });
}

test('prices the rental at the current rate', async () => {
  await renderRental([buildVehicle({ dailyRateCents: 5_000 })]);

  expect(
    await screen.findByRole('button', { name: 'Continue · €150' }),
  ).toBeEnabled();
});

test('says when the car is sold out', async () => {
  await renderRental([]);

  expect(
    await screen.findByText(/^This car isn't available/),
  ).toBeOnTheScreen();
});

test('checks availability on the chosen date', async () => {
  const { services } = await renderRental();

  fireEvent.press(await screen.findByRole('radio', { name: 'Wed 20 Jan' }));

  await waitFor(() =>
    expect(services.api.callOperation).toHaveBeenLastCalledWith(
      'searchRentals',
      expect.objectContaining({ pickupAt: parseRomeTime('2027-01-20 10:00') }),
    ),
  );
});

test('fills the Home form with the proposed dates', async () => {
  await renderRental();

  fireEvent.press(
    await screen.findByRole('button', { name: 'Change times or details' }),
  );

  expect(await screen.findByText('Mon 18 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search cars' })).toBeOnTheScreen();
});

test('says when a transfer has no instant price', async () => {
  await renderBookAgain(buildTransferBooking(PAST_FIELDS), {
    createQuote: () => ({ kind: 'group_request', reason: 'large_group' }),
  });

  expect(
    await screen.findByText(/^This trip needs a new quote/),
  ).toBeOnTheScreen();
});

test('proposes the latest completed trip on Home, not a cancelled one', async () => {
  const bookings = [
    buildTransferBooking({ id: 'booking-2', status: 'cancelled' }),
    buildRentalBooking(PAST_FIELDS),
  ];

  await renderApp({
    user: buildUser(),
    snapshots: { subscribeToPastBookings: bookings },
  });

  expect(
    await screen.findByRole('button', {
      name: /^Volkswagen Golf.*Fri 15 Jan, 10:00/s,
    }),
  ).toBeOnTheScreen();
});
