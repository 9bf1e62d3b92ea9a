import { ApiError } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildUser } from '../../../../test/factories/user';

function renderDeletion({ blocker = null, deleteAccount } = {}) {
  return renderApp({
    tab: 'Profile',
    route: { name: 'DeleteAccount' },
    user: buildUser(),
    operations: { checkAccountDeletion: () => ({ blocker }), deleteAccount },
  });
}

async function confirmDeletion() {
  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Delete my account',
      disabled: false,
    }),
  );
  fireEvent.press(
    await screen.findByRole('button', { name: 'Delete for good' }),
  );
}

function failWithTimeout() {
  return Promise.reject(new ApiError('server_unreachable', 'timeout'));
}

test('says what blocks the deletion instead of offering it', async () => {
  await renderDeletion({
    blocker: {
      code: 'deletion_unpaid_fee',
      bookingId: 'booking-1',
      reference: 'K7M2QX',
    },
  });

  expect(
    await screen.findByText(/Booking K7M2QX has a fee still to pay/),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Delete my account' }),
  ).toBeNull();
});

test('returns to Profile as a guest after the deletion', async () => {
  await renderDeletion({ deleteAccount: () => null });

  await confirmDeletion();

  expect(
    await screen.findByRole('button', { name: 'Sign in or join' }),
  ).toBeOnTheScreen();
});

test('shows a failure in the confirmation', async () => {
  await renderDeletion({ deleteAccount: failWithTimeout });

  await confirmDeletion();

  expect(await screen.findByText(/can't reach Corsia/)).toBeOnTheScreen();
});

test('confirms a deletion whose reply was lost once the session ends', async () => {
  const { services } = await renderDeletion({ deleteAccount: failWithTimeout });
  await confirmDeletion();
  await screen.findByText(/can't reach Corsia/);

  act(() => services.setUserId(null));

  expect(
    await screen.findByText('Your account has been deleted'),
  ).toBeOnTheScreen();
});
