import { JPEG_BASE64 } from '../factories/chat';
import { bookRental, expect, fetchEmails, test } from './support';
import {
  createChatDriver,
  replyAsAgent,
  saveMessages,
  waitUntilReplyIsSent,
} from './support/chat';

test(
  'acceptance 12: at 21:00 the banner shows 8:00, and a message sent offline is queued, then sent',
  { tag: '@clock' },
  async ({ page, app, clock, customer, t }) => {
    const chat = createChatDriver(page, t);
    await clock.advanceToTimeOfDay('21:00');
    await app.open(customer);
    await chat.open();
    await expect(
      page.getByText('Replies resume at 8:00 Italy time.'),
    ).toBeVisible();

    await app.goOffline();
    await chat.sendText('Could he bring a child seat too?');
    await expect(chat.thread.getByText('Queued')).toBeVisible();

    await app.goOnline();
    await expect(chat.thread.getByText('Sent')).toBeVisible();
    await expect(chat.thread.getByText('Queued')).toBeHidden();
  },
);

test("an agent's reply shows a badge until the customer opens the chat", async ({
  page,
  app,
  agent,
  customer,
  database,
  t,
}) => {
  await replyAsAgent(agent, customer, {
    body: '<b>&"',
    photoBase64: JPEG_BASE64,
  });
  await waitUntilReplyIsSent(database, customer);

  await app.open(customer);
  await page.getByRole('tab', { name: 'Chat, 1 new' }).click();

  await expect(
    createChatDriver(page, t).thread.getByText('<b>&"'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Chat', exact: true }),
  ).toBeVisible();
});

test('a photo queued offline survives a restart and is read by the agent', async ({
  page,
  app,
  agent,
  customer,
  t,
}) => {
  const chat = createChatDriver(page, t);
  await app.open(customer);
  await chat.open();
  await expect(page.getByText('How can we help?')).toBeVisible();
  await app.goOffline();
  await chat.attachPhoto();
  await chat.sendText('Is this scratch on record?');

  await app.restart();
  await chat.open();
  await app.goOnline();
  await expect(chat.thread.getByText('Sent')).toBeVisible();
  await agent.callApi('markThreadRead', { userId: customer.id });

  await expect(chat.thread.getByText('Read')).toBeVisible();
  await page.getByRole('button', { name: 'Open photo' }).click();
  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Photo' }),
  ).toBeVisible();
});

test('a confirmation arrives as an email and as a card that opens the booking, which the customer can ask about', async ({
  page,
  app,
  customer,
  database,
  t,
}) => {
  const chat = createChatDriver(page, t);
  const { reference } = await bookRental(customer);
  await waitUntilReplyIsSent(database, customer);
  await app.open(customer);
  await chat.open();

  await page.getByRole('button', { name: 'View booking' }).click();
  await page.getByRole('button', { name: 'Chat about this booking' }).click();
  await chat.sendText('Can I pick it up earlier?');

  await expect(
    chat.thread.getByRole('button', { name: `Booking ${reference}` }),
  ).toBeVisible();
  await expect(chat.thread.getByText('Sent')).toBeVisible();
  expect(await fetchEmails(customer.email)).toMatchObject([
    { subject: `Booking confirmed · ${reference}` },
  ]);
});

test('scrolling up loads the messages before the first page', async ({
  page,
  app,
  customer,
  database,
  t,
}) => {
  const chat = createChatDriver(page, t);
  await saveMessages(
    database,
    customer,
    Array.from({ length: 32 }, (_, index) => ({
      ageMs: (index + 1) * 1000,
      body: `Message ${index + 1}`,
    })),
  );
  await app.open(customer);
  await chat.open();

  await expect(async () => {
    await chat.thread.evaluate(list => list.scrollBy(0, list.clientHeight));
    await expect(chat.thread.getByText('Message 32')).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 30_000 });
});
