import {
  enterEmailedCode,
  getButton,
  getField,
  openSignIn,
  signInWithPassword,
} from '../e2e/support/accountSteps';
import { createEmailAddress, expect, readEmailCode, test } from './support';

test('a new customer joins with a code', async ({
  page,
  app,
  t,
  captureScreen,
}) => {
  const email = createEmailAddress();
  await app.open();
  await openSignIn(page, t);
  await expect(page.getByText(t('auth:email.message'))).toBeVisible();
  await captureScreen('email');

  await app.goOffline();
  await getField(page, t('auth:email.label')).fill(email);
  await getButton(page, t('auth:email.sendCode')).click();
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
  await captureScreen('email-offline');

  await app.goOnline();
  await getButton(page, t('common:actions.retry')).click();
  await getField(page, t('auth:code.label')).fill('048');
  await captureScreen('code');

  await getField(page, t('auth:code.label')).fill(
    (await readEmailCode(email)) === '048213' ? '048214' : '048213',
  );
  await expect(
    page.getByText(t('auth:errors.code_incorrect', { count: 4 })),
  ).toBeVisible();
  await captureScreen('code-incorrect');

  await enterEmailedCode(page, t, email);
  await expect(page.getByText(t('auth:details.title'))).toBeVisible();
  await captureScreen('details');

  await getField(page, t('auth:details.phone')).fill('123');
  await getButton(page, t('common:actions.continue')).click();
  await expect(page.getByText(t('auth:errors.phone_invalid'))).toBeVisible();
  await captureScreen('details-invalid');
});

test('a customer resets a forgotten password', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await app.open();
  await openSignIn(page, t);
  await signInWithPassword(page, t, customer.email, 'incorrect-password');
  await expect(
    page.getByText(t('auth:errors.credentials_incorrect')),
  ).toBeVisible();
  await captureScreen('password-incorrect');

  await getButton(page, t('auth:password.forgot')).click();
  await enterEmailedCode(page, t, customer.email);
  await expect(page.getByText(t('auth:newPassword.title'))).toBeVisible();
  await captureScreen('new-password');
});
