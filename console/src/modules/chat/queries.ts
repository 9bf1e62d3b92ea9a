import type { ListQuery } from '../../services/firestore.service';

/** `unanswered` sorts after `answered`, so the descending order puts it first. */
export const INBOX_QUERY: ListQuery<'chatThreads'> = {
  collection: 'chatThreads',
  filters: [['status', 'in', ['unanswered', 'answered']]],
  order: [
    ['status', 'desc'],
    ['lastMessageAt', 'desc'],
  ],
};

export const UNANSWERED_THREADS_QUERY: ListQuery<'chatThreads'> = {
  collection: 'chatThreads',
  filters: [['status', '==', 'unanswered']],
};

export function createMessagesQuery(userId: string): ListQuery<'messages'> {
  return {
    collection: 'messages',
    filters: [['userId', '==', userId]],
    order: [['sentAt', 'desc']],
  };
}
