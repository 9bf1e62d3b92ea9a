import { MINUTE_MS } from '@corsia/domain';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildUser } from '../../../../test/factories/user';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('a guest can change the language', async () => {
  await renderApp({ tab: 'Profile' });

  await pressControl('button', /Language/);
  await pressControl('radio', /Italiano/);

  expect(await screen.findByText('I tuoi viaggi, tutti qui')).toBeOnTheScreen();
});

test('a guest can change the appearance', async () => {
  const { store } = await renderApp({ tab: 'Profile' });

  await pressControl('button', /Appearance/);
  await pressControl('radio', /Dark/);

  expect(store.getState().preferences.appearance).toBe('dark');
});

test('a guest can read the privacy notice', async () => {
  await renderApp({ tab: 'Profile' });

  await pressControl('button', /Terms and privacy/);
  fireEvent.press(await screen.findByText('Privacy notice'));

  expect(
    await screen.findByText(
      /Identity photos are deleted 30 days after our decision/,
    ),
  ).toBeOnTheScreen();
});

test('shows the default card', async () => {
  const cards = [
    { id: 'card-1', brand: 'mastercard', last4: '4444', isDefault: false },
    { id: 'card-2', brand: 'visa', last4: '4242', isDefault: true },
  ];
  await renderApp({
    tab: 'Profile',
    user: buildUser(),
    snapshots: { subscribeToSavedCards: cards },
  });

  expect(await screen.findByText('Visa •••• 4242')).toBeOnTheScreen();
});

test('signing out shows the invitation to sign in', async () => {
  await renderApp({ tab: 'Profile', user: buildUser() });

  await pressControl('button', /Sign out/);

  expect(
    await screen.findByRole('button', { name: 'Sign in or join' }),
  ).toBeOnTheScreen();
});

test('asks before a sign-out that would lose a queued message', async () => {
  const { device } = await renderApp({
    tab: 'Chat',
    user: buildUser(),
    snapshots: { subscribeToMessages: [] },
  });
  act(() => device.network.setOnline(false));
  fireEvent.changeText(
    await screen.findByLabelText('Message'),
    'Where do I meet the driver?',
  );
  await pressControl('button', /^Send/);
  await screen.findByText('Queued');
  await pressControl('tab', /Profile/);

  await pressControl('button', /Sign out/);

  expect(
    await screen.findByText(
      "1 chat message hasn't been sent yet. Signing out deletes it.",
    ),
  ).toBeOnTheScreen();
});

test('gives the age of the stored profile while offline', async () => {
  const { clock, device } = await renderApp({
    tab: 'Profile',
    user: buildUser(),
  });

  clock.advanceBy(12 * MINUTE_MS);
  await act(async () => device.network.setOnline(false));

  expect(
    await screen.findByText("You're offline · updated 12 min ago"),
  ).toBeOnTheScreen();
});

test('Retry clears the stale-data banner after a listener failure', async () => {
  const { services } = await renderApp({ tab: 'Profile', user: buildUser() });
  await act(async () =>
    services.failSubscription('subscribeToUser', new Error('unavailable')),
  );
  await screen.findByText(/We can't reach Corsia · updated/);

  await pressControl('button', 'Retry');

  expect(screen.queryByText(/We can't reach Corsia · updated/)).toBeNull();
});
