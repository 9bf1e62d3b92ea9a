import { ApiError, type ErrorCode, SECOND_MS } from '@corsia/domain';

import { createQueueStore, type QueueStore } from './createQueueStore';
import { deliverMessage, type DeliveryDependencies } from './deliverMessage';
import {
  getQueuedPhotoPath,
  type MessageDraft,
  type QueuedMessage,
} from './queuedMessage';

export const MAX_QUEUED_MESSAGE_COUNT = 100;

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** A call goes out unauthenticated when the network fails during a token refresh. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'server_unreachable',
  'unauthenticated',
];

/** Sends a customer's messages in order, once each. A message stays stored until the server has it. */
export interface MessageQueue extends Pick<
  QueueStore,
  'restoration' | 'getMessages' | 'subscribe'
> {
  /** Resolves once the draft is stored. */
  enqueueMessage: (draft: MessageDraft) => Promise<void>;
  retryMessage: (messageId: string) => Promise<void>;
  deleteMessage: (messageId: string) => Promise<void>;
  /** The queue starts paused. Resuming sends at once, whatever the backoff. */
  setPaused: (isPaused: boolean) => void;
}

export function createMessageQueue(
  dependencies: DeliveryDependencies,
): MessageQueue {
  const { services, storage } = dependencies;
  const { updateMessages, ...store } = createQueueStore(storage);
  let isPaused = true;
  let isSending = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function deleteMessage(messageId: string): Promise<void> {
    await updateMessages(messages =>
      messages.filter(({ id }) => id !== messageId),
    );
    await storage.removePath(getQueuedPhotoPath(messageId));
  }

  function setRefusalCode(
    messageId: string,
    refusalCode: ErrorCode | null,
  ): Promise<void> {
    return updateMessages(messages =>
      messages.map(message =>
        message.id === messageId ? { ...message, refusalCode } : message,
      ),
    );
  }

  function findNextMessage(): QueuedMessage | undefined {
    return isPaused
      ? undefined
      : store.getMessages().find(({ refusalCode }) => refusalCode === null);
  }

  /** Rejects only after a transient failure. */
  async function sendMessage(message: QueuedMessage): Promise<void> {
    try {
      await deliverMessage(dependencies, message);
      await deleteMessage(message.id);
    } catch (error) {
      if (
        !(error instanceof ApiError) ||
        TRANSIENT_ERROR_CODES.includes(error.code)
      ) {
        throw error;
      }
      await setRefusalCode(message.id, error.code);
    }
  }

  function scheduleRetry(): void {
    if (!isPaused) {
      retryTimeoutId = setTimeout(() => void sendMessages(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function sendMessages(): Promise<void> {
    clearTimeout(retryTimeoutId);
    if (isSending) {
      return;
    }
    isSending = true;
    try {
      await store.restoration;
      for (
        let message = findNextMessage();
        message;
        message = findNextMessage()
      ) {
        await sendMessage(message);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  async function enqueueMessage({
    body,
    booking,
    photoBase64,
  }: MessageDraft): Promise<void> {
    const id = services.chat.createMessageId();
    if (photoBase64 !== null) {
      await storage.writeBase64(getQueuedPhotoPath(id), photoBase64);
    }
    await updateMessages(messages => [
      ...messages,
      { id, body, booking, hasPhoto: photoBase64 !== null, refusalCode: null },
    ]);
    void sendMessages();
  }

  return {
    ...store,
    enqueueMessage,
    deleteMessage,
    retryMessage: async messageId => {
      await setRefusalCode(messageId, null);
      void sendMessages();
    },
    setPaused: shouldPause => {
      isPaused = shouldPause;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      void sendMessages();
    },
  };
}
