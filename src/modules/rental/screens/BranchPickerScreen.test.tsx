import { fireEvent, screen } from '@testing-library/react-native';

import {
  rentalSearchActions,
  selectRentalSearchDraft,
} from '@/store/rentalSearch.slice';

import { renderApp } from '../../../../test/app/renderApp';
import {
  FIUMICINO,
  MILAN,
  RENTAL_CATALOGUE,
} from '../../../../test/app/rentalFixtures';
import { buildBranch } from '../../../../test/factories/catalogue';
import { createFakeDevice } from '../../../../test/fakes/device';

function renderPicker({
  purpose = 'pickup',
  position = { status: 'unavailable' },
  ...options
} = {}) {
  const device = createFakeDevice();
  jest
    .spyOn(device.geolocation, 'getCurrentPosition')
    .mockResolvedValue(position);
  return renderApp({
    ...RENTAL_CATALOGUE,
    device,
    route: { name: 'BranchPicker', params: { purpose } },
    ...options,
  });
}

async function renderMapWithTwoMilanBranches() {
  const linate = buildBranch({ id: 'milano-linate', name: 'Milano Linate' });
  await renderPicker({
    snapshots: { subscribeToBranches: [MILAN, linate, FIUMICINO] },
  });
  fireEvent.press(screen.getByText('Map'));
}

test('returns to Home with the chosen pickup branch', async () => {
  await renderPicker();

  fireEvent.press(await screen.findByText('Roma Fiumicino'));

  expect(
    await screen.findByLabelText('Pickup, Roma Fiumicino'),
  ).toBeOnTheScreen();
});

test('selects a return branch from the map', async () => {
  await renderPicker({ purpose: 'return' });

  fireEvent.press(screen.getByText('Map'));
  fireEvent.press(await screen.findByLabelText('Roma Fiumicino'));
  fireEvent.press(screen.getByText('Choose this branch'));

  expect(
    await screen.findByLabelText(/^Return, Roma Fiumicino/),
  ).toBeOnTheScreen();
});

test('shows the branches of a city after a tap on its shared marker', async () => {
  await renderMapWithTwoMilanBranches();

  fireEvent.press(await screen.findByLabelText('Milano · 2 branches'));

  expect(screen.getByLabelText('Milano Linate')).toBeOnTheScreen();
});

test('returns from a city to the map of every city', async () => {
  await renderMapWithTwoMilanBranches();
  fireEvent.press(await screen.findByLabelText('Milano · 2 branches'));

  fireEvent.press(screen.getByText('All cities'));

  expect(screen.getByLabelText('Roma Fiumicino')).toBeOnTheScreen();
});

test('stores a pickup at the return branch as "same branch"', async () => {
  const { store } = await renderPicker({
    actions: [
      rentalSearchActions.updateDraft({ returnBranchId: 'roma-fiumicino' }),
    ],
  });

  fireEvent.press(await screen.findByText('Roma Fiumicino'));

  expect(selectRentalSearchDraft(store.getState()).returnBranchId).toBeNull();
});

test('stores a return to the pickup branch as "same branch"', async () => {
  const { store } = await renderPicker({ purpose: 'return' });

  fireEvent.press(await screen.findByText('Milano Centrale'));

  expect(selectRentalSearchDraft(store.getState()).returnBranchId).toBeNull();
});

test('shows the distance to each branch when location is allowed', async () => {
  await renderPicker({
    position: { status: 'granted', coordinates: { lat: 41.9, lng: 12.5 } },
  });

  expect(
    await screen.findByLabelText(/^Roma Fiumicino.*24 km$/s),
  ).toBeOnTheScreen();
});

test('asks for a typed city when location is denied', async () => {
  await renderPicker({ position: { status: 'denied' } });

  expect(
    await screen.findByText(/Type a city to find yours/),
  ).toBeOnTheScreen();
});

test('lists every branch again after a search with no match', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search branches'), 'Aosta');
  fireEvent.press(await screen.findByText('Show all branches'));

  expect(screen.getByText('Roma Fiumicino')).toBeOnTheScreen();
});
