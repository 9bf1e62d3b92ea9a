import type { ListQuery } from '../../services/firestore.service';

export function createThreadsQuery(
  status: 'unanswered' | 'answered',
): ListQuery<'chatThreads'> {
  return {
    collection: 'chatThreads',
    filters: [['status', '==', status]],
    order: [['lastMessageAt', 'desc']],
  };
}

export function createMessagesQuery(userId: string): ListQuery<'messages'> {
  return {
    collection: 'messages',
    filters: [['userId', '==', userId]],
    order: [['sentAt', 'desc']],
  };
}
