import { FAKE_REJECT_REASONS } from '../../dev/fakes/identityOutcomes';
import { setIdentityOutcome } from '../../dev/fakes/identityService';
import {
  getButton,
  openProfile,
  takeIdentityPhotos,
} from '../e2e/support/accountSteps';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import { expect, test } from './support';

async function openIdentity(page, t) {
  await openProfile(page, t);
  await page.getByRole('button', { name: t('identity:title') }).click();
}

test('a customer sends their photos', async ({
  page,
  app,
  createCustomer,
  t,
  captureScreen,
}) => {
  const customer = await createCustomer({
    isVerified: false,
    hasSavedCard: false,
  });
  await setIdentityOutcome(customer.id, 'wait_for_agent');
  await app.open(customer);
  await openIdentity(page, t);
  await getButton(page, t('identity:photos.document.action')).click();
  await expect(getButton(page, t('identity:camera.shutter'))).toBeEnabled();
  await captureScreen('camera-document');

  await getButton(page, t('identity:camera.shutter')).click();
  await expect(getButton(page, t('identity:review.accept'))).toBeVisible();
  await captureScreen('review');

  await getButton(page, t('identity:review.accept')).click();
  await expect(
    getButton(page, t('identity:photos.selfie.action')),
  ).toBeVisible();
  await captureScreen('checklist');

  await getButton(page, t('identity:photos.selfie.action')).click();
  await expect(getButton(page, t('identity:camera.shutter'))).toBeEnabled();
  await captureScreen('camera-selfie');

  await getButton(page, t('common:actions.close')).click();
  await takeIdentityPhotos(page, t, ['selfie', 'licence']);
  await app.goOffline();
  await getButton(page, t('identity:checklist.submit')).click();
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
  await captureScreen('upload-failed');

  await app.goOnline();
  await getButton(page, t('common:actions.retry')).click();
  await expect(page.getByText(t('identity:pending.title'))).toBeVisible();
  await captureScreen('pending');
});

test('each outcome of a check', async ({
  page,
  app,
  createCustomer,
  database,
  language,
  t,
  captureScreen,
}) => {
  const customer = await createCustomer({ hasSavedCard: false });
  const userReference = database.getReference('users', customer.id);
  await app.open(customer);
  await openIdentity(page, t);
  await expect(page.getByText(t('identity:verified.title'))).toBeVisible();
  await captureScreen('verified');

  await userReference.update({
    licenceExpiresAt: new Date('2026-03-12T22:59Z'),
  });
  await expect(
    page.getByText(t('identity:checklist.licence_expiring.title')),
  ).toBeVisible();
  await captureScreen('licence-expired');

  await userReference.update({
    licenceVerified: false,
    licenceExpiresAt: null,
  });
  await expect(
    page.getByText(t('identity:checklist.licence_missing.title')),
  ).toBeVisible();
  await captureScreen('licence-missing');

  await userReference.update({
    identityStatus: 'rejected',
    identityRejectReason: FAKE_REJECT_REASONS[language],
  });
  await expect(
    page.getByText(t('identity:checklist.rejected.title')),
  ).toBeVisible();
  await captureScreen('rejected');

  await app.denyCamera();
  await getButton(page, t('identity:checklist.retry')).click();
  await expect(page.getByText(t('identity:camera.deniedTitle'))).toBeVisible();
  await captureScreen('camera-denied');
});

test('a rental waits for the check', async ({
  page,
  app,
  createCustomer,
  t,
  captureScreen,
}) => {
  const customer = await createCustomer({
    isVerified: false,
    hasSavedCard: false,
  });
  await setIdentityOutcome(customer.id, 'wait_for_agent');
  await app.open(customer);
  await createCheckoutSteps(page, t).bookFromHome();
  await expect(
    page.getByText(t('identity:checklist.not_started.title')),
  ).toBeVisible();
  await captureScreen('rental-start');

  await takeIdentityPhotos(page, t, ['document', 'selfie', 'licence']);
  const uploadRoute = new Promise(resolve =>
    page.route('**/customerApi', resolve, { times: 1 }),
  );
  await getButton(page, t('identity:checklist.submit')).click();
  await expect(
    page.getByText(t('identity:checklist.photoUploading')),
  ).toBeVisible();
  await captureScreen('uploading');

  await (await uploadRoute).continue();
  await expect(page.getByText(t('identity:pending.title'))).toBeVisible();
  await captureScreen('rental-pending');
});
