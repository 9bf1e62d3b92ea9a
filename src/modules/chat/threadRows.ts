import {
  type ChatCard,
  type ChatMessage,
  countRomeCalendarDays,
  type ErrorCode,
} from '@corsia/domain';

import type { AttachedBooking, QueuedMessage } from './queue/queuedMessage';

export type PhotoSource =
  { kind: 'stored'; fileId: string } | { kind: 'queued'; messageId: string };

/** A message from the server or from the phone's queue, in one shape. */
export interface ThreadMessage {
  id: string;
  isOwn: boolean;
  body: string;
  photo: PhotoSource | null;
  booking: AttachedBooking | null;
  card: ChatCard | null;
  /** `null` until the server has the message. */
  sentAt: number | null;
  state: ChatMessage['state'];
  refusalCode: ErrorCode | null;
}

export interface ThreadRow {
  message: ThreadMessage;
  /** Set on the first message of each Rome date, which has a day separator above it. */
  separatorAt: number | null;
}

function convertServerMessage(message: ChatMessage): ThreadMessage {
  const { bookingId, bookingReference, imageFileId } = message;
  return {
    id: message.id,
    isOwn: message.author === 'user',
    body: message.body,
    photo: imageFileId ? { kind: 'stored', fileId: imageFileId } : null,
    booking:
      bookingId && bookingReference
        ? { bookingId, reference: bookingReference }
        : null,
    card: message.card,
    sentAt: message.sentAt,
    state: message.state,
    refusalCode: null,
  };
}

function convertQueuedMessage({
  hasPhoto,
  ...message
}: QueuedMessage): ThreadMessage {
  return {
    ...message,
    isOwn: true,
    photo: hasPhoto ? { kind: 'queued', messageId: message.id } : null,
    card: null,
    sentAt: null,
    state: 'queued',
  };
}

/** Newest first, like `serverMessages`. A queued message that the server already has appears once. */
export function buildThreadRows(
  serverMessages: ChatMessage[],
  queuedMessages: QueuedMessage[],
  nowMs: number,
): ThreadRow[] {
  const serverIds = new Set(serverMessages.map(({ id }) => id));
  const messages = [
    ...queuedMessages
      .filter(({ id }) => !serverIds.has(id))
      .map(convertQueuedMessage)
      .reverse(),
    ...serverMessages.map(convertServerMessage),
  ];

  return messages.map((message, index) => {
    const shownAt = message.sentAt ?? nowMs;
    const olderMessage = messages[index + 1];
    const startsDay =
      !olderMessage ||
      countRomeCalendarDays(olderMessage.sentAt ?? nowMs, shownAt) > 0;
    return { message, separatorAt: startsDay ? shownAt : null };
  });
}
