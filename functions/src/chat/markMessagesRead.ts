import type { ChatMessage, ChatThread, MessageAuthor } from '@corsia/domain';

import { type Database, encodeChanges } from '../core/database';
import { UNREAD_COUNT_FIELDS } from './threadSummary';

const PAGE_SIZE = 200;

/** Marks every sent message of `author` as read, and lowers the other side's unread count. */
export async function markMessagesRead(
  database: Database,
  userId: string,
  author: MessageAuthor,
): Promise<null> {
  const threadReference = database.getReference('chatThreads', userId);
  const countField = UNREAD_COUNT_FIELDS[author];
  const unreadQuery = database
    .getCollection('messages')
    .where('userId', '==', userId)
    .where('author', '==', author)
    .where('state', '==', 'sent')
    .limit(PAGE_SIZE);

  let hasNextPage: boolean;
  do {
    hasNextPage = await database.runTransaction(async transaction => {
      const thread = (await transaction.get(threadReference)).data();
      if (!thread || thread[countField] === 0) {
        return false;
      }
      const page = await transaction.get(unreadQuery);
      const isFullPage = page.size === PAGE_SIZE;
      for (const { ref } of page.docs) {
        transaction.update(ref, encodeChanges<ChatMessage>({ state: 'read' }));
      }
      transaction.update(
        threadReference,
        encodeChanges<ChatThread>({
          [countField]: isFullPage ? thread[countField] - PAGE_SIZE : 0,
        }),
      );
      return isFullPage;
    });
  } while (hasNextPage);
  return null;
}
