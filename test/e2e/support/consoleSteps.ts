import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { resources } from '../../../console/src/i18n/resources';
import { setIdentityOutcome } from '../../../dev/fakes/identityService';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/seed/logins';
import { JPEG_BASE64 } from '../../factories/chat';
import {
  buildTransferSearch,
  COMO,
  MILAN_DUOMO,
} from '../../factories/transfer';
import { getTimeInDays } from '../../../dev/seed/getTimeInDays';

/** Drives the console on `page`. Its `t` translates the console's keys, not the app's. */
export function createConsoleSteps(page, language = 'en') {
  const i18n = createInstance({
    resources,
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.init();
  const { t } = i18n;
  const dialog = page.getByRole('dialog');
  const getButton = name => page.getByRole('button', { name, exact: true });

  async function fillDialog(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await dialog.getByLabel(label, { exact: true }).fill(value);
    }
  }

  async function submitDialog() {
    await dialog.locator('[type=submit]').click();
    await expect(dialog).toBeHidden();
  }

  async function searchBookings(searchText) {
    await page.getByRole('searchbox').fill(searchText);
    await page.keyboard.press('Enter');
  }

  return {
    t,
    dialog,
    getButton,
    fillDialog,
    submitDialog,
    searchBookings,
    getPanel: name => page.getByRole('region', { name, exact: true }),

    async signIn(email = TEST_LOGINS.agent.email) {
      await page.getByLabel(t('auth.email')).fill(email);
      await page.getByLabel(t('auth.password')).fill(TEST_PASSWORD);
      await page.keyboard.press('Enter');
      await getButton(t('auth.signOut')).waitFor();
    },
    /** Follows, in turn, the link whose name starts with each of `names`. */
    async followLinks(...names) {
      for (const name of names) {
        await page
          .getByRole('link', { name: new RegExp(`^${name}`) })
          .first()
          .click();
      }
    },
    async openBooking({ reference }, searchText = reference) {
      await searchBookings(searchText);
      await page.getByRole('link', { name: reference }).click();
      await page
        .getByRole('heading', { name: reference, exact: true })
        .waitFor();
    },
    async runAction(name, valuesByLabel = {}) {
      await getButton(name).click();
      await fillDialog(valuesByLabel);
      await submitDialog();
    },
  };
}

/** Tells one test's customer apart in the queues that every test shares. */
export function createLastName() {
  return `Rossi-${randomUUID().slice(0, 8)}`;
}

export async function submitIdentityPhotos(
  customer,
  photosByKind = {
    document: JPEG_BASE64,
    selfie: JPEG_BASE64,
    licence: JPEG_BASE64,
  },
) {
  await setIdentityOutcome(customer.id, 'wait_for_agent');
  const photos = [];
  for (const [kind, base64] of Object.entries(photosByKind)) {
    const { fileId } = await customer.callApi('uploadPhoto', {
      requestId: randomUUID(),
      purpose: 'identity_photo',
      base64,
    });
    photos.push({ kind, fileId });
  }
  await customer.callApi('submitIdentityCheck', {
    requestId: randomUUID(),
    photos,
  });
}

export function requestGroupQuote(customer) {
  return customer.callApi('submitGroupRequest', {
    requestId: randomUUID(),
    search: buildTransferSearch({
      mode: 'minibus',
      pickup: MILAN_DUOMO,
      dropOff: COMO,
      passengers: 30,
      luggage: 10,
      eventName: 'Matrimonio Conti',
      scheduledAt: getTimeInDays(20),
    }),
    note: 'Two guests use a wheelchair.',
  });
}
