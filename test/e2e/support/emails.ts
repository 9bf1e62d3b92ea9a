import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { fetchEmails, findEmailCode } from '../../../dev/stack/controlClient';

export function createEmailAddress() {
  return `giulia.${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits until `recipient` has received `codeCount` codes, and returns the latest. */
export async function readEmailCode(recipient: string, codeCount = 1) {
  const fetchCodes = async () =>
    (await fetchEmails(recipient)).map(findEmailCode).filter(Boolean);

  await expect
    .poll(async () => (await fetchCodes()).length, `codes sent to ${recipient}`)
    .toBeGreaterThanOrEqual(codeCount);
  return (await fetchCodes())[0];
}
