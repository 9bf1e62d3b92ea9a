import { TEST_PASSWORD } from '../../dev/seed/logins';
import { createEmailAddress, expect, test } from './support';
import {
  enterEmailedCode,
  getButton,
  getField,
  openProfile,
  openSignIn,
  signInWithPassword,
} from './support/accountSteps';

test('a changed email keeps the customer signed in', async ({
  page,
  app,
  customer,
  t,
}) => {
  const newEmail = createEmailAddress();
  await app.open(customer);
  await openProfile(page, t);
  await page.getByRole('button', { name: customer.email }).click();
  await page.getByRole('button', { name: /^Email/ }).click();

  await getField(page, 'New email').fill(newEmail);
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, t, newEmail);
  await expect(page.getByText('Email changed')).toBeVisible();
  await app.restart();
  await openProfile(page, t);

  await expect(page.getByRole('button', { name: newEmail })).toBeVisible();
});

test('an unsaved phone number is discarded only after a question', async ({
  page,
  app,
  customer,
  t,
}) => {
  await app.open(customer);
  await openProfile(page, t);
  await page.getByRole('button', { name: customer.email }).click();
  await getField(page, 'Phone').fill('333 123 4567');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(
    page.getByRole('button', { name: '+39 333 000 0000' }),
  ).toBeVisible();
});

test('the chosen language becomes that of the customer’s emails', async ({
  page,
  app,
  customer,
  database,
  t,
}) => {
  await app.open(customer);
  await openProfile(page, t);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect
    .poll(
      async () =>
        (await database.getReference('users', customer.id).get()).data()
          .language,
    )
    .toBe('it');
});

test('a deleted account is signed out, and its password no longer signs in', async ({
  page,
  app,
  customer,
  t,
}) => {
  await app.open(customer);
  await openProfile(page, t);

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await openSignIn(page, t);
  await signInWithPassword(page, t, customer.email, TEST_PASSWORD);

  await expect(
    page.getByText(/That email and password don't match/),
  ).toBeVisible();
});
