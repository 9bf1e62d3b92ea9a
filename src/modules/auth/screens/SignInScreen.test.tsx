import { ApiError, MINUTE_MS } from '@corsia/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';

const NEW_USER = buildUser({
  firstName: '',
  lastName: '',
  phone: '',
  identityStatus: 'none',
});

function renderSignIn({ operations, ...options } = {}) {
  return renderApp({
    tab: 'Profile',
    route: { name: 'SignIn' },
    operations: {
      requestSignInCode: () => ({ resendAt: NOW_MS + MINUTE_MS }),
      verifySignInCode: () => ({ customToken: 'token-1' }),
      ...operations,
    },
    ...options,
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitEmail(email = 'giulia@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  pressButton('Send code');
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

function refuseWith(code, details) {
  return jest.fn(() => Promise.reject(new ApiError(code, code, details)));
}

describe('the email step', () => {
  test('shows an invalid address beside its field', async () => {
    await renderSignIn();

    submitEmail('giulia@');

    expect(
      await screen.findByText('Enter an email like name@example.com.'),
    ).toBeOnTheScreen();
  });

  test('keeps the address and offers Retry when the server is unreachable', async () => {
    await renderSignIn({
      operations: { requestSignInCode: refuseWith('server_unreachable') },
    });

    submitEmail();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'giulia@example.com',
    );
  });

  test('names the hourly limit', async () => {
    await renderSignIn({
      operations: {
        requestSignInCode: refuseWith('code_limit_reached', {
          limit: 5,
          retryMinutes: 12,
        }),
      },
    });

    submitEmail();

    expect(
      await screen.findByText(
        "You've reached the limit of 5 codes an hour. Try again in 12 min.",
      ),
    ).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('a pasted code replaces the digits that were already typed', async () => {
    const { services } = await renderSignIn();
    submitEmail('giulia@example.com');
    await enterCode('98');

    await enterCode('98012 345');
    await waitFor(() =>
      expect(services.auth.signInWithToken).toHaveBeenCalled(),
    );

    expect(screen.getByDisplayValue('012345')).toBeOnTheScreen();
  });

  test('submits a pasted code without its space', async () => {
    const verifySignInCode = jest.fn(() => ({ customToken: 'token-1' }));
    const { services } = await renderSignIn({
      operations: { verifySignInCode },
    });
    submitEmail(' Giulia@Example.COM ');

    await enterCode('012 345');
    await waitFor(() =>
      expect(services.auth.signInWithToken).toHaveBeenCalled(),
    );

    expect(verifySignInCode).toHaveBeenCalledWith({
      email: 'giulia@example.com',
      code: '012345',
      language: 'en',
    });
  });

  test('says how many tries remain after an incorrect code', async () => {
    await renderSignIn({
      operations: {
        verifySignInCode: refuseWith('code_incorrect', { count: 4 }),
      },
    });
    submitEmail();

    await enterCode('048213');

    expect(
      await screen.findByText("That code isn't right. 4 tries left."),
    ).toBeOnTheScreen();
  });

  test('starts a new code when a digit follows a refused one', async () => {
    await renderSignIn({
      operations: { verifySignInCode: refuseWith('code_expired') },
    });
    submitEmail();
    await enterCode('048213');
    await screen.findByText(/has expired/);

    await enterCode('0482137');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('7');
  });

  test('reuses the token when only the sign-in failed', async () => {
    const verifySignInCode = jest.fn(() => ({ customToken: 'token-1' }));
    const { services } = await renderSignIn({
      operations: { verifySignInCode },
    });
    services.auth.signInWithToken.mockRejectedValueOnce(
      new ApiError('server_unreachable', 'timeout'),
    );
    submitEmail();
    await enterCode('048213');

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    await waitFor(() =>
      expect(services.auth.signInWithToken).toHaveBeenCalledTimes(2),
    );

    expect(verifySignInCode).toHaveBeenCalledTimes(1);
  });

  test('counts down to the resend', async () => {
    await renderSignIn();

    submitEmail();

    expect(
      await screen.findByRole('button', { name: 'Send a new code in 1:00' }),
    ).toBeDisabled();
  });

  test('restarts the countdown after a resend', async () => {
    const requestSignInCode = jest
      .fn()
      .mockReturnValueOnce({ resendAt: NOW_MS })
      .mockReturnValueOnce({ resendAt: NOW_MS + MINUTE_MS });
    await renderSignIn({ operations: { requestSignInCode } });
    submitEmail();

    fireEvent.press(
      await screen.findByRole('button', { name: 'Send a new code' }),
    );

    expect(
      await screen.findByRole('button', { name: 'Send a new code in 1:00' }),
    ).toBeOnTheScreen();
  });
});

test('a forgotten password leads from the code to a new password', async () => {
  const { services } = await renderSignIn({
    snapshots: { subscribeToUser: buildUser() },
  });
  services.auth.signInWithToken.mockImplementation(async () =>
    services.setUserId('customer-1'),
  );
  fireEvent.changeText(screen.getByLabelText('Email'), 'giulia@example.com');
  pressButton('Use a password instead');

  fireEvent.press(
    await screen.findByRole('button', { name: 'Forgot your password?' }),
  );
  await enterCode('048213');

  expect(await screen.findByText('Choose a password')).toBeOnTheScreen();
});

describe('a new customer', () => {
  function submitDetails() {
    fireEvent.changeText(screen.getByLabelText('First name'), ' Łukasz');
    fireEvent.changeText(screen.getByLabelText('Last name'), 'Żółć');
    fireEvent.changeText(screen.getByLabelText('Phone'), '0039 02 1234 5678');
    pressButton('Continue');
  }

  test('saves a normalized name and phone', async () => {
    const { services } = await renderSignIn({ user: NEW_USER });

    submitDetails();

    await waitFor(() =>
      expect(services.account.updateProfile).toHaveBeenCalledWith(
        'customer-1',
        { firstName: 'Łukasz', lastName: 'Żółć', phone: '+390212345678' },
      ),
    );
  });

  test('keeps what was typed when the save fails', async () => {
    const { services } = await renderSignIn({ user: NEW_USER });
    services.account.updateProfile.mockRejectedValue(
      new ApiError('server_unreachable', 'timeout'),
    );

    submitDetails();
    await screen.findByText(/can't reach Corsia/);

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Żółć');
  });

  test('returns to the previous screen once the profile is complete', async () => {
    const { services } = await renderSignIn({ user: NEW_USER });

    act(() => services.publish('subscribeToUser', buildUser()));

    expect(
      await screen.findByRole('heading', { name: 'Profile' }),
    ).toBeOnTheScreen();
  });
});
