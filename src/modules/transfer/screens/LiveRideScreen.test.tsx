import { MINUTE_MS } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildTransferBooking } from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';
import * as ridePanel from '../components/ride/RidePanel';

const RIDE = {
  id: 'booking-1',
  driverLat: 45.66,
  driverLng: 8.7,
  etaMin: 8,
  updatedAt: NOW_MS,
};

async function renderRide(rideOverrides = {}) {
  const rendered = await renderApp({
    user: buildUser(),
    route: { name: 'LiveRide', params: { bookingId: 'booking-1' } },
    snapshots: {
      subscribeToBooking: buildTransferBooking({
        status: 'en_route',
        driver: { firstName: 'Marco', plate: 'GT482KM' },
      }),
      subscribeToRide: { ...RIDE, ...rideOverrides },
    },
  });
  await screen.findByText('Marco is on the way');
  return rendered;
}

test('updates the arrival time without re-rendering the panel', async () => {
  const renderPanel = jest.spyOn(ridePanel, 'RidePanel');
  const { services } = await renderRide();
  await screen.findByLabelText('Arriving in 8 min');
  expect(renderPanel).toHaveBeenCalled();
  renderPanel.mockClear();

  await act(async () =>
    services.publish('subscribeToRide', {
      ...RIDE,
      driverLat: 45.64,
      etaMin: 4,
    }),
  );

  expect(await screen.findByLabelText('Arriving in 4 min')).toBeOnTheScreen();
  expect(renderPanel).not.toHaveBeenCalled();
});

test('says that the first position has not arrived', async () => {
  await renderRide({ driverLat: null, driverLng: null, etaMin: null });

  expect(
    screen.getByText('The car will appear on the map in a moment.'),
  ).toBeOnTheScreen();
});

test('gives the age of a stale position', async () => {
  await renderRide({ updatedAt: NOW_MS - 4 * MINUTE_MS });

  expect(
    await screen.findByText('Last known position · updated 4 min ago'),
  ).toBeOnTheScreen();
});

test('keeps the last position offline, with its age', async () => {
  const { device } = await renderRide({ updatedAt: NOW_MS - MINUTE_MS });

  await act(async () => device.network.setOnline(false));

  expect(
    await screen.findByText("You're offline · updated 1 min ago"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Your chauffeur’s position')).toBeOnTheScreen();
});

test('shares the driver and the plate', async () => {
  const { device } = await renderRide();
  const shareText = jest.spyOn(device.share, 'shareText');

  fireEvent.press(screen.getByRole('button', { name: 'Share trip' }));

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining('Chauffeur: Marco, plate GT 482 KM.'),
  );
});
