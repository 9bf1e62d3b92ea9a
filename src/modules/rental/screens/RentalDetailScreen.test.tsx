import { parseRomeTime } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectCheckoutTrip } from '@/store/checkout.slice';
import { rentalSearchActions } from '@/store/rentalSearch.slice';

import { renderApp } from '../../../../test/app/renderApp';
import { RENTAL_CATALOGUE } from '../../../../test/app/rentalFixtures';

function renderDetail({ vehicleId = 'volkswagen-golf', draft = {} } = {}) {
  return renderApp({
    ...RENTAL_CATALOGUE,
    route: { name: 'RentalDetail', params: { vehicleId } },
    actions: [rentalSearchActions.updateDraft(draft)],
  });
}

test('shows the costs that are outside the total', async () => {
  await renderDetail();

  expect(await screen.findByText('€500.00')).toBeOnTheScreen();
  expect(screen.getByText('Beyond 600 km')).toBeOnTheScreen();
  expect(screen.getByText('€0.25 / km')).toBeOnTheScreen();
});

test('adds an extra to the breakdown', async () => {
  await renderDetail();

  fireEvent.press(await screen.findByText('Child seat'));

  expect(screen.getByText('Child seat, 3 days')).toBeOnTheScreen();
  expect(screen.getByText('€174.00')).toBeOnTheScreen();
});

test('adds the one-way fee to the breakdown', async () => {
  await renderDetail({ draft: { returnBranchId: 'roma-fiumicino' } });

  expect(await screen.findByText('One-way fee')).toBeOnTheScreen();
  expect(screen.getByText('€194.00')).toBeOnTheScreen();
});

test('names the free cancellation deadline', async () => {
  await renderDetail();

  expect(
    await screen.findByText('Free cancellation until Wed 13 Jan, 10:00'),
  ).toBeOnTheScreen();
});

test('warns of the cancellation fee when the pickup is within 24 hours', async () => {
  await renderDetail({
    draft: {
      period: {
        pickupAt: parseRomeTime('2027-01-11 18:00'),
        returnAt: parseRomeTime('2027-01-12 18:00'),
      },
    },
  });

  expect(await screen.findByText(/cancelling costs 50%/)).toBeOnTheScreen();
});

test('starts the checkout with the car and its extras', async () => {
  const { store } = await renderDetail();

  fireEvent.press(await screen.findByText('Child seat'));
  fireEvent.press(screen.getByText('Book'));

  expect(selectCheckoutTrip(store.getState())).toMatchObject({
    vehicle: { id: 'volkswagen-golf' },
    extras: [{ id: 'child-seat' }],
  });
});

test('disables Book while offline', async () => {
  const { device } = await renderDetail();
  await screen.findByText('Book');

  act(() => device.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('says when the car is no longer available', async () => {
  await renderDetail({ vehicleId: 'sold-out' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
