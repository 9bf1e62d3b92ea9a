import {
  enterEmailedCode,
  enterPersonalDetails,
  getButton,
  getField,
  openProfile,
  openSignIn,
  requestCode,
} from '../e2e/support/accountSteps';
import { createChatDriver } from '../e2e/support/chat';
import {
  interceptOperation,
  stallListeners,
} from '../e2e/support/interception';
import { bookRental, createEmailAddress, expect, test } from './support';

test('a guest', async ({ page, app, t, captureScreen }) => {
  await app.open();
  await openProfile(page, t);
  await expect(page.getByText(t('profile:guest.title'))).toBeVisible();
  await captureScreen('guest');

  await page
    .getByRole('button', { name: t('profile:appearance.title') })
    .click();
  await expect(
    page.getByRole('radio', { name: t('profile:appearance.dark') }),
  ).toBeVisible();
  await captureScreen('appearance');

  await page
    .getByRole('radio', { name: t('profile:appearance.system') })
    .click();
  await page.getByRole('button', { name: t('profile:legal.title') }).click();
  await expect(
    page.getByText(t('profile:legal.privacy'), { exact: true }),
  ).toBeVisible();
  await captureScreen('terms');
});

test('a customer manages their details', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await app.open(customer);
  await openProfile(page, t);
  await expect(page.getByText(customer.email)).toBeVisible();
  await captureScreen('customer');

  await page.getByRole('button', { name: customer.email }).click();
  await expect(getField(page, t('auth:details.phone'))).toBeVisible();
  await captureScreen('details');

  await page.getByRole('button', { name: t('auth:password.label') }).click();
  await getField(page, t('profile:password.current')).fill(
    'incorrect-password',
  );
  await getField(page, t('auth:newPassword.label')).fill('a-new-password');
  await getButton(page, t('auth:newPassword.save')).click();
  await expect(
    page.getByText(t('auth:errors.password_incorrect')),
  ).toBeVisible();
  await captureScreen('password');

  await getButton(page, t('common:actions.back')).click();
  await page.getByRole('button', { name: customer.email }).click();
  await expect(page.getByText(t('profile:emailChange.title'))).toBeVisible();
  await captureScreen('email');

  await getButton(page, t('common:actions.back')).click();
  await getField(page, t('auth:details.phone')).fill('333 123 4567');
  await getButton(page, t('common:actions.back')).click();
  await expect(page.getByText(t('profile:account.discardTitle'))).toBeVisible();
  await captureScreen('discard');
});

test('deleting the account', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await app.open(customer);
  await openProfile(page, t);
  await getButton(page, t('profile:deletion.title')).click();
  await expect(page.getByText(t('profile:deletion.message'))).toBeVisible();
  await captureScreen('deletion');

  await getButton(page, t('profile:deletion.action')).click();
  await expect(page.getByText(t('profile:deletion.question'))).toBeVisible();
  await captureScreen('deletion-confirmation');
});

test('a booking blocks the deletion', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await bookRental(customer);
  await app.open(customer);
  await openProfile(page, t);
  await getButton(page, t('profile:deletion.title')).click();
  await expect(
    page.getByText(t('profile:deletion.blockedTitle')),
  ).toBeVisible();
  await captureScreen('deletion-blocked');
});

test('a first password', async ({ page, app, t, captureScreen }) => {
  const email = createEmailAddress();
  await app.open();
  await openSignIn(page, t);
  await requestCode(page, t, email);
  await enterEmailedCode(page, t, email);
  await enterPersonalDetails(page, t);

  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: t('auth:password.label') }).click();
  await expect(page.getByText(t('profile:password.setTitle'))).toBeVisible();
  await captureScreen('password-first');

  await getButton(page, t('auth:email.sendCode')).click();
  await enterEmailedCode(page, t, email, 2);
  await getField(page, t('auth:newPassword.label')).fill('a-first-password');
  await getButton(page, t('auth:newPassword.save')).click();
  await expect(page.getByText(t('auth:newPassword.saved'))).toBeVisible();
  await captureScreen('password-saved');
});

test('signing out with a queued message', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const chat = createChatDriver(page, t);
  await app.open(customer);
  await chat.open();
  await app.goOffline();
  await chat.sendText('We have landed.');

  await openProfile(page, t);
  await getButton(page, t('profile:signOut.action')).click();
  await expect(page.getByText(t('profile:signOut.question'))).toBeVisible();
  await captureScreen('sign-out');
});

test('loading', async ({ page, app, customer, t, captureScreen }) => {
  await stallListeners(page);
  await interceptOperation(page, 'checkAccountDeletion', () => undefined);
  await app.open(customer);
  await openProfile(page, t);
  await expect(getButton(page, t('profile:deletion.title'))).toBeVisible();
  await captureScreen('loading');

  await getButton(page, t('profile:deletion.title')).click();
  await expect(getButton(page, t('profile:deletion.action'))).toBeVisible();
  await captureScreen('deletion-loading');
});
