import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  selectRecentAddresses,
  selectTransferDraft,
} from '@/store/transferForm.slice';

import { renderApp } from '../../../../test/app/renderApp';
import { buildBranch } from '../../../../test/factories/catalogue';
import { COMO } from '../../../../test/factories/transfer';

const renderSearch = options =>
  renderApp({
    route: { name: 'AddressSearch', params: { field: 'pickup' } },
    ...options,
  });
const typeQuery = text =>
  fireEvent.changeText(screen.getByLabelText('Search for an address'), text);
const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

jest.useFakeTimers();

test('finds an airport offline, despite a typo', async () => {
  const { device } = await renderSearch();
  await act(async () => device.network.setOnline(false));

  typeQuery('fiumicno');

  expect(screen.getByText('Roma Fiumicino (FCO)')).toBeOnTheScreen();
});

test('finds a live branch that the bundled list lacks', async () => {
  await renderSearch({
    snapshots: {
      subscribeToBranches: [
        buildBranch({ id: 'lecce', name: 'Lecce Centro', city: 'Lecce' }),
      ],
    },
  });

  typeQuery('lecce');

  expect(await screen.findByText('Corsia branch · Lecce')).toBeOnTheScreen();
});

test('switches the airport transfer on when an airport is chosen', async () => {
  const { store } = await renderSearch();

  await pressButton(/^Milano Malpensa/);

  expect(selectTransferDraft(store.getState())).toMatchObject({
    pickup: { airportCode: 'MXP' },
    isAirportTransfer: true,
  });
});

test('keeps a typed street, with the point that the customer taps', async () => {
  const street = {
    kind: 'street',
    title: 'Via Roma 12',
    subtitle: 'Como',
    address: { ...COMO, label: 'Via Roma 12, Como' },
  };
  const { store } = await renderSearch({
    operations: {
      searchAddresses: () => [street],
      describeLocation: point => ({ ...COMO, ...point }),
    },
  });
  typeQuery('Via Roma 12, Como');
  await pressButton(/^Via Roma 12/);

  fireEvent(await screen.findByTestId('map'), 'press', {
    lat: 45.81,
    lng: 9.09,
  });
  await screen.findByRole('heading', { name: 'Como' });
  await pressButton('Confirm pickup');

  expect(selectRecentAddresses(store.getState())).toEqual([
    { label: 'Via Roma 12, Como', lat: 45.81, lng: 9.09, airportCode: null },
  ]);
});

test('opens the map at the current position', async () => {
  await renderSearch({ operations: { describeLocation: () => COMO } });

  await pressButton('Use my current position');

  expect(
    await screen.findByRole('heading', { name: 'Como' }),
  ).toBeOnTheScreen();
});

test('asks the customer to type when location is denied', async () => {
  const { device } = await renderSearch();
  jest
    .spyOn(device.geolocation, 'getCurrentPosition')
    .mockResolvedValue({ status: 'denied' });

  await pressButton('Use my current position');

  expect(await screen.findByText(/Type the address above/)).toBeOnTheScreen();
});

test('offers Retry, not "No place found", when the server fails', async () => {
  await renderSearch();

  typeQuery('Tropea');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No place found')).toBeNull();
});

test('reports no match for a text beyond the address limit', async () => {
  await renderSearch({ operations: { searchAddresses: () => [] } });

  typeQuery('x'.repeat(201));

  expect(await screen.findByText('No place found')).toBeOnTheScreen();
});
