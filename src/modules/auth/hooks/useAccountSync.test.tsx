import { act, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/app/renderApp';
import { buildUser } from '../../../../test/factories/user';
import { useAccountSync } from './useAccountSync';

function AccountSync() {
  useAccountSync();
  return null;
}

/** The query cache notifies its observers in a later task. */
function publishUser(services, user) {
  return act(async () => {
    services.publish('subscribeToUser', user);
    await new Promise(resolve => setTimeout(resolve));
  });
}

test('signs out when the account is deleted elsewhere', async () => {
  const { services } = await renderWithProviders(<AccountSync />, {
    user: buildUser(),
  });

  await publishUser(services, null);

  expect(services.auth.signOut).toHaveBeenCalled();
});

test('stores the language of the app when it differs', async () => {
  const { services } = await renderWithProviders(<AccountSync />, {
    user: buildUser({ language: 'it' }),
  });

  await waitFor(() =>
    expect(services.account.updateProfile).toHaveBeenCalledWith('customer-1', {
      language: 'en',
    }),
  );
});

test('leaves a language that another phone has just stored', async () => {
  const { services } = await renderWithProviders(<AccountSync />, {
    user: buildUser(),
  });
  await publishUser(services, buildUser());

  await publishUser(services, buildUser({ language: 'it' }));

  expect(services.account.updateProfile).not.toHaveBeenCalled();
});
