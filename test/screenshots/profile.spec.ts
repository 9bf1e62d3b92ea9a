import { getButton, getField, openProfile } from '../e2e/support/accountSteps';
import { bookRental, expect, test } from './support';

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
