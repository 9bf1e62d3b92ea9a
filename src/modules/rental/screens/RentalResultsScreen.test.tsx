import { ApiError, parseRomeTime } from '@corsia/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { rentalSearchActions } from '@/store/rentalSearch.slice';

import { renderApp } from '../../../../test/app/renderApp';
import {
  AVAILABILITY,
  RENTAL_CATALOGUE,
} from '../../../../test/app/rentalFixtures';

function renderResults(options = {}) {
  return renderApp({
    ...RENTAL_CATALOGUE,
    route: { name: 'RentalResults' },
    ...options,
  });
}

async function listModels() {
  const cards = await screen.findAllByLabelText(/in total$/);
  return cards.map(card => card.props.accessibilityLabel.split(',')[0]);
}

test('lists the cheapest car first', async () => {
  await renderResults();

  expect(await listModels()).toEqual([
    'Fiat Panda',
    'Volkswagen Golf',
    'Jeep Avenger',
    'Alfa Romeo Stelvio',
  ]);
});

test('reverses the order with the Price chip', async () => {
  await renderResults();

  fireEvent.press(await screen.findByText('Price'));

  expect(await listModels()).toEqual([
    'Alfa Romeo Stelvio',
    'Jeep Avenger',
    'Volkswagen Golf',
    'Fiat Panda',
  ]);
});

test('filters by category', async () => {
  await renderResults();

  fireEvent.press(await screen.findByLabelText('SUV'));

  expect(await listModels()).toEqual(['Jeep Avenger', 'Alfa Romeo Stelvio']);
});

test('filters by transmission', async () => {
  await renderResults();

  fireEvent.press(await screen.findByText('Filters'));
  fireEvent.press(screen.getByLabelText('Manual'));
  fireEvent.press(screen.getByText('Show 2 cars'));

  expect(await listModels()).toEqual(['Fiat Panda', 'Jeep Avenger']);
});

test('clears filters that match no car', async () => {
  await renderResults({
    route: { name: 'RentalResults', params: { category: 'van' } },
  });

  fireEvent.press(await screen.findByText('Clear filters'));

  expect(await listModels()).toHaveLength(4);
});

test('adds an extra to the totals', async () => {
  await renderResults();

  fireEvent.press(await screen.findByText('Extras'));
  fireEvent.press(screen.getByText('Child seat'));
  fireEvent.press(screen.getByText('Done'));

  expect(
    await screen.findByLabelText(
      'Volkswagen Golf, Compact, Automatic, €174 in total',
    ),
  ).toBeOnTheScreen();
});

test('refuses a fourth car in the comparison', async () => {
  await renderResults();

  (await screen.findAllByRole('checkbox')).forEach(checkbox =>
    fireEvent.press(checkbox),
  );

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(
    screen.getByText('You can compare up to 3 cars. Untick one first.'),
  ).toBeOnTheScreen();
});

test('ticking Compare renders no other card', async () => {
  await renderResults();
  const listOtherCardProps = () => [
    screen.getByText('Fiat Panda').props,
    screen.getByLabelText('Compare Fiat Panda').props,
  ];
  const checkbox = await screen.findByLabelText('Compare Volkswagen Golf');
  const [titleProps, checkboxProps] = listOtherCardProps();

  fireEvent.press(checkbox);

  // A render creates a new props object.
  expect(listOtherCardProps()[0]).toBe(titleProps);
  expect(listOtherCardProps()[1]).toBe(checkboxProps);
});

test('prices a new period chosen in the header', async () => {
  await renderResults();

  fireEvent.press(await screen.findByLabelText('Change dates'));
  fireEvent.press(screen.getByLabelText('Wednesday 20 January 2027'));
  fireEvent.press(screen.getByLabelText('Thursday 21 January 2027'));
  fireEvent.press(screen.getByText('Done'));

  expect(
    await screen.findByLabelText(
      'Volkswagen Golf, Compact, Automatic, €48 in total',
    ),
  ).toBeOnTheScreen();
});

test('sends no invalid search to the server', async () => {
  const period = {
    pickupAt: parseRomeTime('2027-01-11 10:00'),
    returnAt: parseRomeTime('2027-01-12 10:00'),
  };
  const searchRentals = jest.fn();
  await renderResults({
    actions: [rentalSearchActions.updateDraft({ period })],
    operations: { searchRentals },
  });

  expect(await screen.findByText('Check your dates')).toBeOnTheScreen();
  expect(searchRentals).not.toHaveBeenCalled();
});

test('says when every car is sold out', async () => {
  await renderResults({
    operations: { searchRentals: () => ({ vehicles: [], extras: [] }) },
  });

  expect(await screen.findByText('Sold out on these dates')).toBeOnTheScreen();
});

test('loads the cars on Retry after a failure', async () => {
  const searchRentals = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('server_unreachable', 'timeout'))
    .mockResolvedValue(AVAILABILITY);
  await renderResults({ operations: { searchRentals } });

  fireEvent.press(await screen.findByText('Retry'));

  expect(await listModels()).toHaveLength(4);
});
