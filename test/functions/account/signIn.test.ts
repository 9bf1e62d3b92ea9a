import crypto from 'node:crypto';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';
import {
  getIncorrectCode,
  listLoginIds,
  readLatestCode,
  readTokenUserId,
  saveCustomerWithLogin,
} from './accountSteps';

const backend = setUpTestBackend();

const EMAIL = 'giulia@example.com';

function requestCode(email = EMAIL, options = {}) {
  return backend.callAsGuest(
    'requestSignInCode',
    { email, language: 'en' },
    options,
  );
}

function verifyCode(code, email = EMAIL) {
  return backend.callAsGuest('verifySignInCode', {
    email,
    code,
    language: 'it',
  });
}

async function receiveCode(email = EMAIL) {
  await requestCode(email);
  return readLatestCode(backend);
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyCode(getIncorrectCode(code)).catch(() => undefined);
  }
}

async function requestCodesEveryMinute(requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    await requestCode();
    backend.context.clock.advanceBy(MINUTE_MS);
  }
}

afterEach(() => jest.restoreAllMocks());

describe('requesting a code', () => {
  test('emails it in the requested language', async () => {
    await backend.callAsGuest('requestSignInCode', {
      email: EMAIL,
      language: 'it',
    });

    expect(backend.sentEmails).toMatchObject([
      {
        to: EMAIL,
        subject: expect.stringMatching(/^\d{6} è il tuo codice Corsia$/),
      },
    ]);
  });

  test('replies the same whether or not the address has an account', async () => {
    await saveCustomerWithLogin(backend);

    expect([
      await requestCode(),
      await requestCode('nobody@example.com'),
    ]).toEqual([
      { resendAt: NOW_MS + MINUTE_MS },
      { resendAt: NOW_MS + MINUTE_MS },
    ]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await receiveCode();

    expect(JSON.stringify(await backend.listAll('emailCodes'))).not.toMatch(
      new RegExp(`"${code}"|giulia`),
    );
  });

  test('sends no second code within 60 seconds', async () => {
    await requestCode();
    backend.context.clock.advanceBy(59 * SECOND_MS);

    await requestCode();

    expect(backend.sentEmails).toHaveLength(1);
  });

  test('sends one code for parallel requests', async () => {
    await Promise.all([requestCode(), requestCode()]);

    expect(backend.sentEmails).toHaveLength(1);
  });

  test('replaces the code after 60 seconds', async () => {
    jest
      .spyOn(crypto, 'randomInt')
      .mockReturnValueOnce(111111)
      .mockReturnValueOnce(222222);
    await requestCodesEveryMinute(2);

    await expect(verifyCode('111111')).rejects.toMatchObject({
      code: 'code_incorrect',
    });
  });

  test('refuses the sixth code for an address within the hour', async () => {
    await requestCodesEveryMinute(5);

    await expect(requestCode()).rejects.toMatchObject({
      code: 'code_limit_reached',
      details: { limit: 5, retryMinutes: 55 },
    });
  });

  test('refuses the 101st code for a client address within the hour', async () => {
    await requestCode();
    for (const counter of await backend.listAll('rateLimits')) {
      await backend.saveDocument('rateLimits', {
        ...counter,
        requestCount: 100,
      });
    }

    await expect(requestCode('marco@example.com')).rejects.toMatchObject({
      code: 'code_limit_reached',
      details: { limit: 100 },
    });
  });
});

describe('requesting a code that the mail server refuses', () => {
  beforeEach(() => {
    jest.spyOn(logger, 'error').mockReturnValue();
    backend.context.mailer.sendEmail.mockRejectedValueOnce(
      Object.assign(new Error(`550 ${EMAIL} is unknown`), {
        code: 'EENVELOPE',
        responseCode: 550,
      }),
    );
  });

  test('reports the failure', async () => {
    await expect(requestCode()).rejects.toMatchObject({
      code: 'code_not_sent',
    });
  });

  test('logs the cause without the address or the code', async () => {
    await requestCode().catch(() => undefined);

    expect(logger.error).toHaveBeenCalledWith('email was not sent', {
      purpose: 'sign_in',
      errorCode: 'EENVELOPE',
      responseCode: 550,
    });
  });

  test('allows an immediate retry', async () => {
    await requestCode().catch(() => undefined);

    await requestCode();

    expect(backend.sentEmails).toHaveLength(1);
  });
});

describe('verifying a code', () => {
  test('creates the customer of a new address', async () => {
    const userId = readTokenUserId(await verifyCode(await receiveCode()));

    expect(await backend.readDocument('users', userId)).toMatchObject({
      email: EMAIL,
      firstName: '',
      language: 'it',
      identityStatus: 'none',
      referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
    });
  });

  test('signs in to the same account whatever the case and spaces of the address', async () => {
    await saveCustomerWithLogin(backend);

    const code = await receiveCode(' Giulia@Example.COM ');

    expect(readTokenUserId(await verifyCode(code))).toBe('customer-1');
  });

  test.each(['012345', '012 345'])(
    'accepts the code typed as "%s"',
    async typedCode => {
      jest.spyOn(crypto, 'randomInt').mockReturnValueOnce(12345);
      await requestCode();

      expect(await verifyCode(typedCode)).toHaveProperty('customToken');
    },
  );

  test('replaces an unverified login of the address', async () => {
    await backend.context.auth.createUser({
      uid: 'unverified',
      email: EMAIL,
      password: 'chosen-by-a-stranger',
    });

    const userId = readTokenUserId(await verifyCode(await receiveCode()));

    expect(userId).not.toBe('unverified');
    expect(await listLoginIds(backend)).toEqual([userId]);
  });

  test('refuses a code that was used', async () => {
    const code = await receiveCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    backend.context.clock.advanceBy(10 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  test('refuses the code of another address', async () => {
    await expect(
      verifyCode(await receiveCode(), 'marco@example.com'),
    ).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('reports the remaining attempts after an incorrect code', async () => {
    await expect(
      verifyCode(getIncorrectCode(await receiveCode())),
    ).rejects.toMatchObject({ code: 'code_incorrect', details: { count: 4 } });
  });

  test('accepts the correct code at the fifth attempt', async () => {
    const code = await receiveCode();
    await failAttempts(code, 4);

    expect(await verifyCode(code)).toHaveProperty('customToken');
  });

  test('refuses the correct code at the sixth attempt', async () => {
    const code = await receiveCode();
    await failAttempts(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code_attempts_exhausted',
    });
  });
});

test('the scheduled job deletes only the expired codes', async () => {
  await requestCode();
  backend.context.clock.advanceBy(HOUR_MS);
  await requestCode('marco@example.com');

  await backend.runJob('eraseAccountData');

  expect(await backend.listAll('emailCodes')).toMatchObject([
    { resendAt: NOW_MS + HOUR_MS + MINUTE_MS },
  ]);
});
