import { ApiError } from '@corsia/domain';
import fc from 'fast-check';

import { createFileCache } from '@/storage/fileCache';
import { createUserStorage } from '@/storage/userStorage';

import { createFakeFileStorage } from '../../../../test/fakes/device/createFakeFileStorage';
import { createMessageQueue } from './createMessageQueue';

const PHOTO_BASE64 = '/9j/4AAQ';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `link` is `up`, `down`, or `replies_lost`, where the server stores a message and its reply never arrives. */
function createFakeServer() {
  let idCount = 0;
  const server = {
    link: 'up',
    refusedBody: null,
    messages: [],
    listBodies: () => server.messages.map(({ body }) => body),
  };
  const failIfLinkIs = link => {
    if (server.link === link) {
      throw new ApiError('server_unreachable', `link is ${link}`);
    }
  };

  server.services = {
    api: {
      callOperation: async (_operation, { requestId }) => {
        failIfLinkIs('down');
        return { fileId: `file-${requestId}` };
      },
    },
    chat: {
      createMessageId: () => `message-${(idCount += 1)}`,
      sendMessage: jest.fn(async message => {
        failIfLinkIs('down');
        if (message.body === server.refusedBody) {
          throw new ApiError('forbidden', 'refused');
        }
        if (!server.messages.some(({ id }) => id === message.id)) {
          server.messages.push(message);
        }
        await new Promise(resolve => setTimeout(resolve, 100));
        failIfLinkIs('replies_lost');
      }),
    },
  };
  return server;
}

function createPhone() {
  const server = createFakeServer();
  const fileStorage = createFakeFileStorage();
  let storage;

  const phone = {
    server,
    fileStorage,
    queue: null,
    /** The previous process ends wherever it was: its later writes fail. */
    restart({ isOnline }) {
      phone.queue?.setPaused(true);
      storage?.close();
      storage = createUserStorage(fileStorage, 'customer-1');
      const { services } = server;
      phone.queue = createMessageQueue({
        userId: 'customer-1',
        storage,
        services,
        fileCache: createFileCache(storage, services),
      });
      phone.queue.setPaused(!isOnline);
    },
    async send(...bodies) {
      for (const body of bodies) {
        await phone.queue.enqueueMessage({
          body,
          photoBase64: null,
          booking: null,
        });
      }
    },
    sendPhoto: body =>
      phone.queue.enqueueMessage({
        body,
        photoBase64: PHOTO_BASE64,
        booking: null,
      }),
  };
  phone.restart({ isOnline: true });
  return phone;
}

test('sends nothing while paused', async () => {
  const { queue, send, server } = createPhone();
  queue.setPaused(true);

  await send('A');
  await jest.runAllTimersAsync();

  expect(server.messages).toEqual([]);
});

test('sends stored messages in order after a restart', async () => {
  const phone = createPhone();
  phone.queue.setPaused(true);
  await phone.send('A', 'B', 'C');

  phone.restart({ isOnline: true });
  await jest.runAllTimersAsync();

  expect(phone.server.listBodies()).toEqual(['A', 'B', 'C']);
});

test('does not list a message that could not be stored', async () => {
  const { fileStorage, queue, send } = createPhone();
  jest
    .spyOn(fileStorage, 'writeText')
    .mockRejectedValue(new Error('disk full'));

  await expect(send('A')).rejects.toThrow('disk full');

  expect(queue.getMessages()).toEqual([]);
});

test('doubles the delay between attempts, up to 30 seconds', async () => {
  const { send, server } = createPhone();
  const startMs = Date.now();
  const attemptSeconds = [];
  server.services.chat.sendMessage.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw new Error('unavailable');
  });

  await send('A');
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('resuming sends without waiting for the backoff', async () => {
  const { queue, send, server } = createPhone();
  server.link = 'down';
  await send('A');
  await jest.advanceTimersByTimeAsync(40_000);

  server.link = 'up';
  queue.setPaused(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listBodies()).toEqual(['A']);
});

test('moves a sent photo from the queue to the file cache', async () => {
  const { fileStorage, sendPhoto } = createPhone();

  await sendPhoto('');
  await jest.runAllTimersAsync();

  expect(
    (await fileStorage.listFiles('users/customer-1')).map(({ path }) => path),
  ).toEqual([
    'users/customer-1/queue/messages.json',
    'users/customer-1/files/jpg/file-message-1.jpg',
  ]);
});

describe('a refused message', () => {
  async function refuseFirstOfTwo() {
    const phone = createPhone();
    phone.server.refusedBody = 'A';
    await phone.send('A', 'B');
    await jest.runAllTimersAsync();
    return phone;
  }

  test('does not block the next one', async () => {
    expect((await refuseFirstOfTwo()).server.listBodies()).toEqual(['B']);
  });

  test('stays in the queue with its reason', async () => {
    expect((await refuseFirstOfTwo()).queue.getMessages()).toMatchObject([
      { body: 'A', refusalCode: 'forbidden' },
    ]);
  });

  test('is sent by retryMessage', async () => {
    const { queue, server } = await refuseFirstOfTwo();
    server.refusedBody = null;

    await queue.retryMessage('message-1');
    await jest.runAllTimersAsync();

    expect(server.listBodies()).toEqual(['B', 'A']);
  });
});

test('100 messages across random disconnections and restarts arrive in order, once each', async () => {
  const step = fc.record({
    link: fc.constantFrom('up', 'down', 'replies_lost'),
    isOnline: fc.boolean(),
    shouldRestart: fc.boolean(),
    hasPhoto: fc.boolean(),
    elapsedMs: fc.constantFrom(0, 50, 500, 5_000),
  });
  const bodies = Array.from({ length: 100 }, (_, index) => String(index));

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 100, maxLength: 100 }),
      async steps => {
        const phone = createPhone();
        for (const [
          index,
          { link, isOnline, shouldRestart, hasPhoto, elapsedMs },
        ] of steps.entries()) {
          phone.server.link = link;
          phone.queue.setPaused(!isOnline);
          await (hasPhoto ? phone.sendPhoto : phone.send)(bodies[index]);
          await jest.advanceTimersByTimeAsync(elapsedMs);
          if (shouldRestart) {
            phone.restart({ isOnline });
          }
        }
        phone.server.link = 'up';
        phone.queue.setPaused(false);
        await jest.runAllTimersAsync();

        expect(phone.server.listBodies()).toEqual(bodies);
        expect(phone.queue.getMessages()).toEqual([]);
      },
    ),
    { seed: 2027, numRuns: 5, endOnFailure: true },
  );
});
