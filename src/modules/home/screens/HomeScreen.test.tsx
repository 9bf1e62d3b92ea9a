import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { RENTAL_CATALOGUE } from '../../../../test/app/rentalFixtures';
import { buildUser } from '../../../../test/factories/user';

test('greets a customer by first name', async () => {
  await renderApp({
    ...RENTAL_CATALOGUE,
    user: buildUser({ firstName: 'Giulia' }),
  });

  expect(await screen.findByText('Where to, Giulia?')).toBeOnTheScreen();
});

test('shows the lowest daily rate of each category', async () => {
  await renderApp(RENTAL_CATALOGUE);

  const cards = await screen.findAllByLabelText(/, from €/);

  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'Economy, from €35 / day',
    'Compact, from €48 / day',
    'SUV, from €62 / day',
  ]);
});

test('opens the results of a fleet category', async () => {
  await renderApp(RENTAL_CATALOGUE);

  fireEvent.press(await screen.findByText('SUV'));

  expect(
    await screen.findByText('2 cars · total prices, VAT included'),
  ).toBeOnTheScreen();
});

test.each([
  ['Chauffeur', 'Get quote'],
  ['Minibus', 'Get quote'],
  ['Subscription', 'Request quote'],
])('the %s segment shows its own form', async (segment, expectedAction) => {
  await renderApp(RENTAL_CATALOGUE);

  fireEvent.press(screen.getByRole('tab', { name: segment }));

  expect(await screen.findByText(expectedAction)).toBeOnTheScreen();
});
