import { expect } from '@playwright/test';

import { readEmailCode } from './emails';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

export async function openProfile(page, t) {
  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
}

export async function openSignIn(page, t) {
  await openProfile(page, t);
  await getButton(page, t('auth:email.title')).click();
}

export async function requestCode(page, t, email) {
  await getField(page, t('auth:email.label')).fill(email);
  await getButton(page, t('auth:email.sendCode')).click();
  await expect(page.getByText(t('auth:code.title'))).toBeVisible();
}

export async function enterEmailedCode(page, t, email, codeCount = 1) {
  await getField(page, t('auth:code.label')).fill(
    await readEmailCode(email, codeCount),
  );
}

export async function enterPersonalDetails(page, t) {
  await getField(page, t('auth:details.firstName')).fill('Niccolò');
  await getField(page, t('auth:details.lastName')).fill("D'Alò");
  await getField(page, t('auth:details.phone')).fill('02 1234 5678');
  await getButton(page, t('common:actions.continue')).click();
}

/** `kinds` are `document`, `selfie` and `licence`. */
export async function takeIdentityPhotos(page, t, kinds) {
  for (const kind of kinds) {
    await page
      .getByRole('button', {
        name: new RegExp(`^${t(`identity:photos.${kind}.title`)}`),
      })
      .click();
    await getButton(page, t('identity:camera.shutter')).click();
    await getButton(page, t('identity:review.accept')).click();
  }
}

export async function signInWithPassword(page, t, email, password) {
  await getField(page, t('auth:email.label')).fill(email);
  await getButton(page, t('auth:email.usePassword')).click();
  await getField(page, t('auth:password.label')).fill(password);
  await getButton(page, t('common:actions.signIn')).click();
}
