import { fireEvent, screen } from '@testing-library/react-native';

import { comparisonActions } from '@/store/comparison.slice';
import { rentalSearchActions } from '@/store/rentalSearch.slice';

import { renderApp } from '../../../../test/app/renderApp';
import { RENTAL_CATALOGUE } from '../../../../test/app/rentalFixtures';
import { buildRentalSearch } from '../../../../test/factories/catalogue';

function renderComparison(...laterActions) {
  return renderApp({
    ...RENTAL_CATALOGUE,
    route: { name: 'RentalCompare' },
    actions: [
      comparisonActions.addVehicle('volkswagen-golf'),
      comparisonActions.addVehicle('panda'),
      ...laterActions,
    ],
  });
}

test('marks the best value only in the rows that differ', async () => {
  await renderComparison();

  const bestCells = await screen.findAllByLabelText(/the best$/);

  expect(bestCells.map(cell => cell.props['aria-label'])).toEqual([
    'Fiat Panda: €105, the best',
    'Fiat Panda: €300, the best',
  ]);
});

test('opens the chosen car', async () => {
  await renderComparison();

  fireEvent.press(await screen.findByLabelText('Choose Fiat Panda'));

  expect(await screen.findByText('3 days × €35')).toBeOnTheScreen();
});

test('has no cars after a new search', async () => {
  await renderComparison(rentalSearchActions.submitSearch(buildRentalSearch()));

  expect(await screen.findByText('See other cars')).toBeOnTheScreen();
});
