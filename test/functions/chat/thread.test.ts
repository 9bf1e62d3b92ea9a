import { markMessageSent } from '../../../functions/src/chat/markMessageSent';
import { buildMessage, JPEG_BASE64 } from '../../factories/chat';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const userId = 'customer-1';
const reply = { requestId: 'request-1', userId, body: 'In the Arrivals hall.' };

beforeEach(() => backend.saveCustomer());

async function receiveMessage(overrides) {
  const message = await backend.saveDocument(
    'messages',
    buildMessage({ state: 'queued', ...overrides }),
  );
  await markMessageSent(backend.context, message.id);
}

const readState = async messageId =>
  (await backend.readDocument('messages', messageId)).state;
const readThread = () => backend.readDocument('chatThreads', userId);

test('the trigger marks a new message as sent', async () => {
  await receiveMessage();

  expect(await readState('message-1')).toBe('sent');
});

test('the trigger deletes a message whose account no longer exists', async () => {
  await receiveMessage({ userId: 'deleted-customer' });

  expect(await backend.listAll('messages')).toEqual([]);
});

test('a redelivered trigger counts the message once', async () => {
  await receiveMessage();
  await markMessageSent(backend.context, 'message-1');

  expect(await readThread()).toMatchObject({
    status: 'unanswered',
    agentUnreadCount: 1,
    customerName: 'Giulia Rossi',
  });
});

test("the trigger cancels the expiry of the message's photo", async () => {
  const { fileId } = await backend.callAsCustomer(userId, 'uploadPhoto', {
    requestId: 'message-1',
    purpose: 'chat_photo',
    base64: JPEG_BASE64,
  });
  await receiveMessage({ imageFileId: fileId });

  expect((await backend.readDocument('files', fileId)).expiresAt).toBeNull();
});

test("markThreadRead marks only the customer's messages", async () => {
  await receiveMessage();
  await receiveMessage({ id: 'reply-1', author: 'agent' });

  await backend.callAsAgent('markThreadRead', { userId });

  expect([await readState('message-1'), await readState('reply-1')]).toEqual([
    'read',
    'sent',
  ]);
});

test("markRepliesRead clears only the customer's unread count", async () => {
  await receiveMessage();
  await receiveMessage({ id: 'reply-1', author: 'agent' });

  await backend.callAsCustomer(userId, 'markRepliesRead', {});

  expect(await readThread()).toMatchObject({
    customerUnreadCount: 0,
    agentUnreadCount: 1,
  });
});

test('markThreadAnswered closes a thread without a reply', async () => {
  await receiveMessage();

  await backend.callAsAgent('markThreadAnswered', { userId });

  expect((await readThread()).status).toBe('answered');
});

test('a repeated reply adds one message', async () => {
  await backend.callAsAgent('replyToCustomer', reply);
  await backend.callAsAgent('replyToCustomer', reply);

  expect(await backend.listAll('messages')).toMatchObject([
    { author: 'agent', body: 'In the Arrivals hall.' },
  ]);
});

test("a reply's photo is stored as the customer's file", async () => {
  await backend.callAsAgent('replyToCustomer', {
    ...reply,
    body: '',
    photoBase64: JPEG_BASE64,
  });

  const [{ imageFileId }] = await backend.listAll('messages');
  expect(await backend.readDocument('files', imageFileId)).toMatchObject({
    userId,
    expiresAt: null,
  });
});

test('a blank reply is refused', async () => {
  await expect(
    backend.callAsAgent('replyToCustomer', { ...reply, body: '  ' }),
  ).rejects.toMatchObject({ code: 'required' });
});

test('a reply of 4,001 characters is refused with the limit', async () => {
  await expect(
    backend.callAsAgent('replyToCustomer', {
      ...reply,
      body: 'a'.repeat(4001),
    }),
  ).rejects.toMatchObject({ code: 'too_long', details: { maxLength: 4000 } });
});
