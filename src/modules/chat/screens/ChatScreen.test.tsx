import { ApiError } from '@corsia/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildMessage, buildThread } from '../../../../test/factories/chat';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';
import * as messageBubble from '../components/MessageBubble';

async function renderChat({ messages = [], thread = null, ...options } = {}) {
  const app = await renderApp({
    tab: 'Chat',
    user: buildUser(),
    snapshots: { subscribeToMessages: messages, subscribeToThread: thread },
    ...options,
  });
  app.services.chat.createMessageId.mockReturnValue('queued-1');
  return app;
}

function buildMessages(count) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ id: `message-${index}`, sentAt: NOW_MS - index }),
  );
}

const typeText = text =>
  fireEvent.changeText(screen.getByLabelText('Message'), text);
const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const scrollToOldestMessage = () =>
  act(async () => fireEvent(screen.getByLabelText('Messages'), 'endReached'));

test('asks a guest to sign in', async () => {
  await renderApp({ tab: 'Chat' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('listens to one page of the thread', async () => {
  const { services } = await renderChat({ messages: buildMessages(30) });

  expect(
    new Set(
      services.chat.subscribeToMessages.mock.calls.map(
        ([, maxCount]) => maxCount,
      ),
    ),
  ).toEqual(new Set([30]));
});

test('listens to a second page once the customer scrolls to the oldest message', async () => {
  const { services } = await renderChat({ messages: buildMessages(30) });

  await scrollToOldestMessage();

  expect(services.chat.subscribeToMessages).toHaveBeenCalledWith(
    'customer-1',
    60,
  );
});

test('doubles the limit with each scroll, so that a long thread costs linear reads', async () => {
  const { services } = await renderChat({ messages: buildMessages(30) });
  await scrollToOldestMessage();
  act(() => services.publish('subscribeToMessages', buildMessages(60)));

  await scrollToOldestMessage();

  expect(services.chat.subscribeToMessages).toHaveBeenCalledWith(
    'customer-1',
    120,
  );
});

test('restores unsent text after a restart', async () => {
  const { device } = await renderChat();
  await act(async () => typeText('Where is the'));
  screen.unmount();

  await renderChat({ device });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Where is the');
});

test('a keystroke re-renders no message', async () => {
  const renderBubble = jest.spyOn(messageBubble, 'MessageBubble');
  await renderChat({ messages: buildMessages(3) });
  await screen.findAllByText('Where do I meet the driver?');
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  typeText('H');

  expect(renderBubble).not.toHaveBeenCalled();
});

test('disables Send for blank text', async () => {
  await renderChat();

  typeText('  \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('names the limit for text that is too long', async () => {
  await renderChat();

  typeText('a'.repeat(4001));

  expect(screen.getByText(/up to 4,000 characters/)).toBeOnTheScreen();
});

test('keeps the text when the phone cannot store it', async () => {
  const { device } = await renderChat();
  jest
    .spyOn(device.fileStorage, 'writeText')
    .mockRejectedValue(new Error('disk full'));

  typeText('Hello');
  await pressButton('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('offers Settings when the photo library is denied', async () => {
  const { device } = await renderChat();
  jest
    .spyOn(device.photoPicker, 'pickPhoto')
    .mockResolvedValue({ status: 'denied' });

  await pressButton('Add a photo');

  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const app = await renderChat();
    app.services.chat.sendMessage.mockRejectedValueOnce(
      new ApiError('forbidden', 'refused'),
    );
    typeText('Hello');
    await pressButton('Send');
    await screen.findByText(/Not sent/);
    return app;
  }

  test('is sent again by Retry', async () => {
    const { services } = await sendRefusedMessage();

    await pressButton('Retry');

    expect(services.chat.sendMessage).toHaveBeenCalledTimes(2);
  });

  test('is removed by Delete', async () => {
    await sendRefusedMessage();

    await pressButton('Delete');

    expect(screen.queryByText('Hello')).toBeNull();
  });
});

describe('a card', () => {
  const renderCard = card =>
    renderChat({ messages: [buildMessage({ author: 'agent', card })] });
  const invoiceFields = {
    bookingId: 'booking-1',
    reference: 'K7M2QX',
    invoiceId: 'invoice-1',
    number: '2027/000001',
    amountCents: 14_400,
  };

  test.each([
    ['invoice_issued', 'View invoice'],
    ['credit_note_issued', 'View credit note'],
  ])('of kind %s opens its document', async (kind, buttonName) => {
    const { services } = await renderCard({ ...invoiceFields, kind });

    await pressButton(buttonName);

    expect(services.documents.subscribeToInvoice).toHaveBeenCalledWith(
      'invoice-1',
    );
  });

  test.each([
    [
      'Add invoice details',
      'Invoice details',
      { ...invoiceFields, kind: 'invoice_details_needed' },
    ],
    [
      'View status',
      'Identity',
      { kind: 'identity_verified', licenceVerified: true },
    ],
    ['Try again', 'Identity', { kind: 'identity_rejected', reason: 'Blurred' }],
    [
      'View quote',
      'Your quote',
      {
        kind: 'group_quote',
        quoteId: 'quote-1',
        totalCents: 90_000,
        expiresAt: NOW_MS,
      },
    ],
    [
      'View quote',
      'Your requests',
      {
        kind: 'subscription_quote',
        subscriptionRequestId: 'request-1',
        monthlyFeeCents: 58_900,
        months: 12,
      },
    ],
  ])('with "%s" opens "%s"', async (buttonName, screenTitle, card) => {
    await renderCard(card);

    await pressButton(buttonName);

    expect(
      await screen.findByRole('heading', { name: screenTitle }),
    ).toBeOnTheScreen();
  });

  test('of a kind from a later release asks for an update', async () => {
    await renderCard({ kind: 'car_ready' });

    expect(screen.getByText(/Update Corsia/)).toBeOnTheScreen();
  });
});

test('marks replies as read while the thread is open', async () => {
  const { services } = await renderChat({
    thread: buildThread({ customerUnreadCount: 2 }),
    operations: { markRepliesRead: () => null },
  });

  await waitFor(() =>
    expect(services.api.callOperation).toHaveBeenCalledWith(
      'markRepliesRead',
      {},
    ),
  );
});

test('shows the number of unread replies on the tab', async () => {
  await renderChat({
    tab: 'Bookings',
    thread: buildThread({ customerUnreadCount: 2 }),
  });

  expect(
    await screen.findByRole('tab', { name: 'Chat, 2 new' }),
  ).toBeOnTheScreen();
});
