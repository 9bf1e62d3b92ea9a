import { setUpTestBackend } from '../support/testBackend';
import {
  getIncorrectCode,
  readLatestCode,
  saveCustomerWithLogin,
} from './accountSteps';

const backend = setUpTestBackend();

const NEW_EMAIL = 'giulia.rossi@example.com';

async function receiveCode(email = NEW_EMAIL) {
  await backend.callAsCustomer('customer-1', 'requestEmailChange', { email });
  return readLatestCode(backend);
}

function confirmChange(code) {
  return backend.callAsCustomer('customer-1', 'confirmEmailChange', {
    email: NEW_EMAIL,
    code,
  });
}

async function readStoredEmails() {
  return {
    login: (await backend.context.auth.getUser('customer-1')).email,
    profile: (await backend.readDocument('users', 'customer-1')).email,
  };
}

beforeEach(() => saveCustomerWithLogin(backend));

test('sends the code to the new address', async () => {
  await receiveCode();

  expect(backend.sentEmails.map(email => email.to)).toEqual([NEW_EMAIL]);
});

test('changes the login and the profile for the correct code', async () => {
  await confirmChange(await receiveCode());

  expect(await readStoredEmails()).toEqual({
    login: NEW_EMAIL,
    profile: NEW_EMAIL,
  });
});

test('changes nothing for an incorrect code', async () => {
  await expect(
    confirmChange(getIncorrectCode(await receiveCode())),
  ).rejects.toMatchObject({ code: 'code_incorrect' });

  expect(await readStoredEmails()).toEqual({
    login: 'giulia@example.com',
    profile: 'giulia@example.com',
  });
});

test('tells the previous address', async () => {
  await confirmChange(await receiveCode());

  expect(backend.sentEmails.at(-1)).toMatchObject({
    to: 'giulia@example.com',
    subject: 'Your email has changed',
  });
});

test('refuses the current address', async () => {
  await expect(receiveCode('Giulia@example.com')).rejects.toMatchObject({
    code: 'email_unchanged',
  });
});

test('refuses the address of another account only after its code', async () => {
  await saveCustomerWithLogin(backend, { id: 'customer-2', email: NEW_EMAIL });
  const code = await receiveCode();

  await expect(confirmChange(code)).rejects.toMatchObject({
    code: 'email_in_use',
  });
});

test('takes the address from an unverified login', async () => {
  await backend.context.auth.createUser({ email: NEW_EMAIL });

  await confirmChange(await receiveCode());

  expect(await readStoredEmails()).toEqual({
    login: NEW_EMAIL,
    profile: NEW_EMAIL,
  });
});

test('its code cannot sign in', async () => {
  const code = await receiveCode();

  await expect(
    backend.callAsGuest('verifySignInCode', {
      email: NEW_EMAIL,
      code,
      language: 'en',
    }),
  ).rejects.toMatchObject({ code: 'code_expired' });
});
