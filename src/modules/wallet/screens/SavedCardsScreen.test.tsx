import { ApiError } from '@corsia/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildUser } from '../../../../test/factories/user';
import { buildSavedCard } from '../../../../test/factories/wallet';

const visa = buildSavedCard();
const mastercard = buildSavedCard({
  id: 'card-2',
  brand: 'mastercard',
  last4: '4444',
  isDefault: false,
});
const expiredCard = { ...mastercard, expYear: 2026 };

function renderCards(cards, operations) {
  return renderApp({
    route: { name: 'SavedCards' },
    user: buildUser(),
    snapshots: { subscribeToSavedCards: cards },
    operations: {
      startCardSetup: () => ({ paymentPageUrl: '/paymentPage?session=a' }),
      ...operations,
    },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('invites a customer without cards to add one', async () => {
  await renderCards([]);

  expect(await screen.findByText('No saved cards yet')).toBeOnTheScreen();
});

test('lists the default card first and marks the expired one', async () => {
  await renderCards([expiredCard, visa]);

  const rows = await screen.findAllByRole('button', { name: /••••/ });
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Visa •••• 4242, Valid until 08/29, Default',
    'Mastercard •••• 4444, Valid until 08/26, Expired',
  ]);
});

test('orders cards of one expiry year by their month', async () => {
  const marchCard = { ...mastercard, expMonth: 3 };
  const novemberCard = { ...mastercard, id: 'card-3', expMonth: 11 };
  await renderCards([marchCard, novemberCard]);

  const rows = await screen.findAllByRole('button', { name: /••••/ });
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Mastercard •••• 4444, Valid until 11/29',
    'Mastercard •••• 4444, Valid until 03/29',
  ]);
});

test('makes a card the default', async () => {
  const setDefaultCard = jest.fn();
  await renderCards([visa, mastercard], { setDefaultCard });

  await pressButton(/^Mastercard/);
  await pressButton('Make default');

  await screen.findByText('Default card changed');
  await waitFor(() => expect(screen.queryByText('Make default')).toBeNull());
  expect(setDefaultCard).toHaveBeenCalledWith({ savedCardId: 'card-2' });
});

test('does not offer an expired card as the default', async () => {
  await renderCards([visa, expiredCard]);

  await pressButton(/^Mastercard/);

  await screen.findByRole('button', { name: 'Delete card' });
  expect(screen.queryByText('Make default')).toBeNull();
});

test('asks before deleting a card', async () => {
  const deleteSavedCard = jest.fn();
  await renderCards([visa], { deleteSavedCard });

  await pressButton(/^Visa/);
  await pressButton('Delete card');

  await screen.findByText('Delete this card?');
  expect(deleteSavedCard).not.toHaveBeenCalled();
});

test('names the rental that needs the card', async () => {
  const refusal = new ApiError('card_needed_for_rental', 'needed', {
    reference: 'K7M2QX',
  });
  await renderCards([visa], { deleteSavedCard: () => Promise.reject(refusal) });

  await pressButton(/^Visa/);
  await pressButton('Delete card');
  await pressButton('Delete card');

  expect(
    await screen.findByText(/^Rental K7M2QX needs this card/),
  ).toBeOnTheScreen();
});

test('closes the payment page when the new card arrives', async () => {
  const { services } = await renderCards([visa]);
  await pressButton('Add a card');
  await screen.findByTestId('web-view');

  act(() => services.publish('subscribeToSavedCards', [visa, mastercard]));

  await screen.findByText('Card saved');
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test('loads a failed payment page again on Retry', async () => {
  await renderCards([]);
  await pressButton('Add a card');
  fireEvent(
    await screen.findByTestId('web-view'),
    'error',
    new Error('HTTP 503'),
  );

  await pressButton('Retry');

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('disables adding a card offline', async () => {
  const { device } = await renderCards([visa]);

  act(() => device.network.setOnline(false));

  expect(
    await screen.findByRole('button', { name: 'Add a card' }),
  ).toBeDisabled();
});
