import { ApiError, type ChatMessage, type ChatThread } from '@corsia/domain';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import {
  subscribeToDocument,
  subscribeToQuery,
  type Subscription,
} from './subscriptions';

export type CustomerMessage = Omit<
  ChatMessage,
  'author' | 'card' | 'sentAt' | 'state'
>;

export interface ChatService {
  /** Newest first. */
  subscribeToMessages: (
    userId: string,
    maxCount: number,
  ) => Subscription<ChatMessage[]>;
  subscribeToThread: (userId: string) => Subscription<ChatThread | null>;
  createMessageId: () => string;
  /** Succeeds when the message already exists. Rejects with `forbidden` when the rules refuse it. */
  sendMessage: (message: CustomerMessage) => Promise<void>;
}

export function createChatService({
  firestore,
}: FirebaseConnection): ChatService {
  async function sendMessage({
    id,
    ...fields
  }: CustomerMessage): Promise<void> {
    const reference = doc(firestore, 'messages', id);
    try {
      // Unlike `setDoc`, a transaction fails when offline, so the app's queue is the only one.
      await runTransaction(
        firestore,
        async transaction => {
          if (!(await transaction.get(reference)).exists()) {
            transaction.set(reference, {
              ...fields,
              author: 'user',
              card: null,
              sentAt: serverTimestamp(),
              state: 'queued',
            });
          }
        },
        { maxAttempts: 1 },
      );
    } catch (error) {
      const isRefused =
        error instanceof FirebaseError && error.code === 'permission-denied';
      throw isRefused
        ? new ApiError('forbidden', `the rules refused message ${id}`)
        : error;
    }
    // This read shares the listeners' stream, so the thread has the message before the queue drops it.
    await getDocFromServer(reference);
  }

  return {
    subscribeToMessages: (userId, maxCount) =>
      subscribeToQuery(
        firestore,
        'messages',
        where('userId', '==', userId),
        orderBy('sentAt', 'desc'),
        limit(maxCount),
      ),
    subscribeToThread: userId =>
      subscribeToDocument(firestore, 'chatThreads', userId),
    createMessageId: () => doc(collection(firestore, 'messages')).id,
    sendMessage,
  };
}
