import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { expect } from '@playwright/test';

import { buildMessage } from '../../factories/chat';

const PHOTO_PATH = resolve('src/assets/vehicles/hatchback-blue.webp');

/** Drives the Chat tab. */
export function createChatDriver(page, t) {
  const thread = page.getByRole('log', { name: t('chat:messages') });
  const input = page.getByRole('textbox', { name: t('chat:composer.label') });

  return {
    thread,
    input,
    open: () => page.getByRole('tab', { name: t('tabs.chat') }).click(),
    async sendText(text: string) {
      await input.fill(text);
      await page
        .getByRole('button', { name: t('chat:composer.send'), exact: true })
        .click();
      await thread.getByText(text, { exact: true }).waitFor();
    },
    async attachPhoto() {
      const fileChooser = page.waitForEvent('filechooser');
      await page
        .getByRole('button', { name: t('chat:composer.addPhoto') })
        .click();
      await (await fileChooser).setFiles(PHOTO_PATH);
      await page.getByText(t('chat:composer.photoAttached')).waitFor();
    },
  };
}

export function replyAsAgent(agent, customer, reply) {
  return agent.callApi('replyToCustomer', {
    requestId: randomUUID(),
    userId: customer.id,
    ...reply,
  });
}

/** Stores past messages, each `ageMs` old and already read unless it sets `state`. */
export async function saveMessages(database, customer, messages) {
  const nowMs = Date.now();
  const batch = database.firestore.batch();
  for (const [index, { ageMs, ...fields }] of messages.entries()) {
    const message = buildMessage({
      id: `${customer.id}-${index}`,
      userId: customer.id,
      sentAt: nowMs - ageMs,
      state: 'read',
      ...fields,
    });
    batch.set(database.getReference('messages', message.id), message);
  }
  await batch.commit();
}

/** Call before the app opens: the Firestore emulator can drop a write that coincides with a listener's start. */
export async function waitUntilReplyIsSent(database, customer) {
  const reference = database.getReference('chatThreads', customer.id);
  await expect
    .poll(async () => (await reference.get()).data()?.customerUnreadCount)
    .toBe(1);
}
