import { ApiError, HOUR_MS } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderApp } from '../../../../test/app/renderApp';
import {
  buildRentalBooking,
  buildSettlement,
  buildTransferBooking,
} from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';

function renderBooking(booking, operations) {
  return renderApp({
    route: { name: 'BookingOverview', params: { bookingId: 'booking-1' } },
    user: buildUser(),
    snapshots: { subscribeToBooking: booking },
    operations,
  });
}

async function openCancellationSheet() {
  fireEvent.press(
    await screen.findByRole('button', { name: /^Cancel booking/ }),
  );
}

test('calls the pickup branch', async () => {
  const { device } = await renderBooking(buildRentalBooking());
  const openDialer = jest.spyOn(device.externalApps, 'openDialer');

  fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

  expect(openDialer).toHaveBeenCalledWith('+390200000001');
});

test('shows half of the price as the fee 10 hours before pickup', async () => {
  await renderBooking(buildRentalBooking({ pickupAt: NOW_MS + 10 * HOUR_MS }));

  await openCancellationSheet();

  expect(
    await screen.findByRole('button', { name: 'Cancel and pay €72.00' }),
  ).toBeOnTheScreen();
});

test('asks again with the fee when the free period ends while the sheet is open', async () => {
  const submitCancellation = () =>
    Promise.reject(
      new ApiError('cancellation_fee_changed', 'fee changed', {
        feeCents: 7_200,
      }),
    );
  await renderBooking(buildRentalBooking(), { submitCancellation });

  await openCancellationSheet();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Cancel for free' }),
  );

  expect(
    await screen.findByRole('button', { name: 'Cancel and pay €72.00' }),
  ).toBeOnTheScreen();
});

test('hides Cancel once the driver is en route', async () => {
  await renderBooking(buildTransferBooking({ status: 'en_route' }));
  await screen.findByText('Timeline');

  expect(screen.queryByRole('button', { name: /^Cancel booking/ })).toBeNull();
});

test('lists each charge of a return with its reason', async () => {
  const settlement = buildSettlement({
    amountCents: 2_500,
    items: [{ reason: 'extra_km', amountCents: 2_500 }],
  });
  await renderBooking(
    buildRentalBooking({ status: 'completed', settlements: [settlement] }),
  );

  expect(await screen.findByText('Extra km, paid 11 Jan')).toBeOnTheScreen();
});

test('says so when the booking does not exist', async () => {
  await renderBooking(null);

  expect(await screen.findByText('Booking not found')).toBeOnTheScreen();
});

test('pull to refresh restarts a failed listener', async () => {
  const { services } = await renderBooking(buildRentalBooking());
  await act(async () =>
    services.failSubscription('subscribeToBooking', new Error('unavailable')),
  );
  await screen.findByText(/We can't reach Corsia · updated/);

  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

  expect(screen.queryByText(/We can't reach Corsia · updated/)).toBeNull();
});
