import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpFlightProvider } from '../../functions/src/providers/httpFlightProvider';

const FEED_STATUS = {
  flightNumber: 'AZ611',
  date: '2025-06-01',
  scheduledArr: '2025-06-01T10:05:00Z',
  estimatedArr: '2025-06-01T10:45:00Z',
  status: 'delayed',
  terminal: '1',
};

let server;

async function startFeed(handleRequest, settings = {}) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpFlightProvider({
    feedUrl: `http://127.0.0.1:${server.address().port}/status?key=abc`,
    ...settings,
  });
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('converts the times of the feed to instants', async () => {
  const provider = await startFeed((_request, response) =>
    response.end(JSON.stringify(FEED_STATUS)),
  );

  expect(await provider.getStatus('AZ611', '2025-06-01')).toEqual({
    ...FEED_STATUS,
    scheduledArr: 1_748_772_300_000,
    estimatedArr: 1_748_774_700_000,
  });
});

test('adds the flight and the date to the configured URL', async () => {
  const handleRequest = jest.fn((_request, response) =>
    response.end(JSON.stringify(FEED_STATUS)),
  );

  await (await startFeed(handleRequest)).getStatus('AZ611', '2025-06-01');

  expect(handleRequest.mock.calls[0][0].url).toBe(
    '/status?key=abc&flightNumber=AZ611&date=2025-06-01',
  );
});

test('reads HTTP 404 as an unknown flight', async () => {
  const provider = await startFeed((_request, response) =>
    response.writeHead(404).end(),
  );

  expect(await provider.getStatus('AZ611', '2025-06-01')).toBeNull();
});

test('rejects when the feed fails', async () => {
  const provider = await startFeed((_request, response) =>
    response.writeHead(503).end(),
  );

  await expect(provider.getStatus('AZ611', '2025-06-01')).rejects.toThrow(
    'HTTP 503',
  );
});

test('rejects when the feed never answers', async () => {
  const provider = await startFeed(() => undefined, { timeoutMs: 20 });

  await expect(provider.getStatus('AZ611', '2025-06-01')).rejects.toMatchObject(
    { name: 'TimeoutError' },
  );
});

test('knows no flight without a feed URL', async () => {
  expect(
    await createHttpFlightProvider({ feedUrl: '' }).getStatus(
      'AZ611',
      '2025-06-01',
    ),
  ).toBeNull();
});
