import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '../../dev/seed/logins';
import { createEmailAddress, expect, test } from './support';
import {
  enterEmailedCode,
  enterPersonalDetails,
  getButton,
  getField,
  openProfile,
  openSignIn,
  requestCode,
  signInWithPassword,
} from './support/accountSteps';

const NEW_PASSWORD = 'a new password';

async function saveNewPassword(page, t) {
  await getField(page, t('auth:newPassword.label')).fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();
}

async function expectNewPasswordToSignIn(page, app, t, email) {
  await app.restart();
  await openProfile(page, t);
  await getButton(page, 'Sign out').click();
  await openSignIn(page, t);
  await signInWithPassword(page, t, email, NEW_PASSWORD);

  await expect(page.getByRole('button', { name: email })).toBeVisible();
}

test('a customer who joined with a code sets a password and signs in with it', async ({
  page,
  app,
  t,
}) => {
  const email = createEmailAddress();
  await app.open();
  await openSignIn(page, t);
  await requestCode(page, t, ` ${email.toUpperCase()} `);
  await enterEmailedCode(page, t, email);
  await enterPersonalDetails(page, t);

  await page
    .getByRole('button', { name: /Niccolò D'Alò.*\+39 02 1234 5678/ })
    .click();
  await page.getByRole('button', { name: 'Password' }).click();
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, t, email, 2);
  await saveNewPassword(page, t);

  await expectNewPasswordToSignIn(page, app, t, email);
});

test('a forgotten password is replaced through a code', async ({
  page,
  app,
  customer,
  t,
}) => {
  await app.open();
  await openSignIn(page, t);
  await signInWithPassword(page, t, customer.email, `not-${TEST_PASSWORD}`);
  await expect(
    page.getByText(/That email and password don't match/),
  ).toBeVisible();

  await getButton(page, 'Forgot your password?').click();
  await enterEmailedCode(page, t, customer.email);
  await saveNewPassword(page, t);

  await expectNewPasswordToSignIn(page, app, t, customer.email);
});

test('a password is changed with the current one', async ({
  page,
  app,
  customer,
  t,
}) => {
  await app.open(customer);
  await openProfile(page, t);
  await page.getByRole('button', { name: customer.email }).click();
  await page.getByRole('button', { name: 'Password' }).click();

  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await saveNewPassword(page, t);

  await expectNewPasswordToSignIn(page, app, t, customer.email);
});

test('a login that was not created through a code cannot sign in', async ({
  page,
  app,
  customer,
  t,
}) => {
  await getAuth().updateUser(customer.id, { emailVerified: false });
  await app.open();
  await openSignIn(page, t);

  await signInWithPassword(page, t, customer.email, TEST_PASSWORD);

  await expect(
    page.getByText(/That email and password don't match/),
  ).toBeVisible();
});
