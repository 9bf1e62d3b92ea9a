import { ApiError } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';

async function submitEmailAndCode(email, code) {
  fireEvent.changeText(await screen.findByLabelText('New email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  const codeInput = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(codeInput, code));
}

test('confirms a second address after the sign-in with the first one failed', async () => {
  const confirmEmailChange = jest.fn(() => ({ customToken: 'token-1' }));
  const { services } = await renderApp({
    tab: 'Profile',
    route: { name: 'EmailChange' },
    user: buildUser(),
    operations: {
      requestEmailChange: () => ({ resendAt: NOW_MS }),
      confirmEmailChange,
    },
  });
  services.auth.signInWithToken.mockRejectedValueOnce(
    new ApiError('server_unreachable', 'timeout'),
  );
  await submitEmailAndCode('first@example.com', '111111');
  await screen.findByRole('button', { name: 'Retry' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await submitEmailAndCode('second@example.com', '222222');
  await screen.findByText('Email changed');

  expect(confirmEmailChange).toHaveBeenLastCalledWith({
    email: 'second@example.com',
    code: '222222',
  });
});
