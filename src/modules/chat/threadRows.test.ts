import { parseRomeTime } from '@corsia/domain';

import { buildMessage } from '../../../test/factories/chat';
import { NOW_MS } from '../../../test/factories/time';
import { buildThreadRows } from './threadRows';

const buildQueuedMessage = id => ({
  id,
  body: id,
  hasPhoto: false,
  booking: null,
  refusalCode: null,
});
const listIds = rows => rows.map(({ message }) => message.id);

test('puts queued messages after the sent ones, newest first', () => {
  const rows = buildThreadRows(
    [buildMessage({ id: 'A' })],
    [buildQueuedMessage('B'), buildQueuedMessage('C')],
    NOW_MS,
  );

  expect(listIds(rows)).toEqual(['C', 'B', 'A']);
});

test('shows once a queued message that the server already has', () => {
  expect(
    listIds(
      buildThreadRows(
        [buildMessage({ id: 'A' })],
        [buildQueuedMessage('A')],
        NOW_MS,
      ),
    ),
  ).toEqual(['A']);
});

test('separates days at midnight in Italy', () => {
  const messages = [
    '2027-01-11 08:00',
    '2027-01-11 00:00',
    '2027-01-10 23:59',
  ].map(id => buildMessage({ id, sentAt: parseRomeTime(id) }));

  const rows = buildThreadRows(messages, [], NOW_MS);

  expect(
    listIds(rows.filter(({ separatorAt }) => separatorAt !== null)),
  ).toEqual(['2027-01-11 00:00', '2027-01-10 23:59']);
});
