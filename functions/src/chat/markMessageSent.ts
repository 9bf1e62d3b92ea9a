import type { ChatMessage, StoredFile } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { encodeChanges } from '../core/database';
import { addMessageToThread } from './threadSummary';

/** Marks a new message as sent, keeps its photo and updates the thread's summary, all exactly once. */
export function markMessageSent(
  { database }: ServerContext,
  messageId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const messageReference = database.getReference('messages', messageId);
    const message = (await transaction.get(messageReference)).data();
    if (message?.state !== 'queued') {
      return;
    }
    // Read outside the transaction, so that a message never waits on a checkout's lock.
    const user = (
      await database.getReference('users', message.userId).get()
    ).data();
    if (!user) {
      // The account was deleted while this message was being written.
      transaction.delete(messageReference);
      return;
    }
    const threadReference = database.getReference('chatThreads', user.id);
    const thread = (await transaction.get(threadReference)).data();
    const photo = message.imageFileId
      ? await transaction.get(
          database.getReference('files', message.imageFileId),
        )
      : null;

    transaction.update(
      messageReference,
      encodeChanges<ChatMessage>({ state: 'sent' }),
    );
    transaction.set(threadReference, addMessageToThread(thread, message, user));
    if (photo?.data()?.purpose === 'chat_photo') {
      transaction.update(
        photo.ref,
        encodeChanges<StoredFile>({ expiresAt: null }),
      );
    }
  });
}
