import { ApiError } from '@corsia/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildTransferSearch } from '../../../../test/factories/transfer';
import { buildUser } from '../../../../test/factories/user';

const route = {
  name: 'GroupRequest',
  params: {
    search: buildTransferSearch({ passengers: 30 }),
    reason: 'large_group',
  },
};

const typeNote = note =>
  fireEvent.changeText(screen.getByLabelText(/Anything we should know/), note);
const pressSend = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

jest.useFakeTimers();

test('asks a guest to sign in', async () => {
  await renderApp({ route });

  expect(
    screen.getByRole('button', { name: 'Sign in to send' }),
  ).toBeOnTheScreen();
});

test('says that the reply comes in chat', async () => {
  await renderApp({
    route,
    user: buildUser(),
    operations: { submitGroupRequest: () => ({}) },
  });

  pressSend();

  expect(await screen.findByText('We’ll reply in chat')).toBeOnTheScreen();
});

test('retries a failed request with the same id and note', async () => {
  const submitGroupRequest = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('server_unreachable', ''))
    .mockResolvedValue({});
  await renderApp({
    route,
    user: buildUser(),
    operations: { submitGroupRequest },
  });
  typeNote('Two stops');
  pressSend();
  await screen.findByText(/can't reach Corsia/);

  pressSend();
  await screen.findByText('We’ll reply in chat');

  const [[firstInput], [secondInput]] = submitGroupRequest.mock.calls;
  expect(secondInput).toMatchObject({
    requestId: firstInput.requestId,
    note: 'Two stops',
  });
});

test('names the limit of a note that is too long', async () => {
  await renderApp({ route, user: buildUser() });

  typeNote('a'.repeat(501));

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
});

test('asks for the name and phone when the profile lacks them', async () => {
  await renderApp({
    route,
    user: buildUser({ firstName: '', lastName: '', phone: '' }),
  });

  pressSend();

  expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
});
