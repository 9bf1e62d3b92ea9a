import { buildMessage, buildThread } from '../../../test/factories/chat';
import { NOW_MS } from '../../../test/factories/time';
import { buildUser } from '../../../test/factories/user';
import { addMessageToThread } from './threadSummary';

const user = buildUser();
const cardMessage = buildMessage({
  author: 'agent',
  body: '',
  card: { kind: 'identity_verified', licenceVerified: true },
});

test("a customer's message makes the thread unanswered", () => {
  expect(addMessageToThread(buildThread(), buildMessage(), user)).toMatchObject(
    { status: 'unanswered', agentUnreadCount: 1 },
  );
});

test("an agent's message answers the thread", () => {
  expect(
    addMessageToThread(
      buildThread({ status: 'unanswered' }),
      buildMessage({ author: 'agent' }),
      user,
    ),
  ).toMatchObject({ status: 'answered', customerUnreadCount: 1 });
});

test('a card answers nothing', () => {
  expect(
    addMessageToThread(
      buildThread({ status: 'unanswered' }),
      cardMessage,
      user,
    ),
  ).toMatchObject({ status: 'unanswered', customerUnreadCount: 1 });
});

test('a card alone starts no conversation', () => {
  expect(addMessageToThread(undefined, cardMessage, user).status).toBe(
    'cards_only',
  );
});

test('an older message that is processed late keeps the newer preview', () => {
  const thread = addMessageToThread(
    buildThread(),
    buildMessage({ sentAt: NOW_MS - 1 }),
    user,
  );

  expect(thread.lastMessage.preview).toBe('In the Arrivals hall.');
});
