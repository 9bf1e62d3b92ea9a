import type { ChatMessage } from '@corsia/domain';
import { where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface ChatService {
  subscribeToMessages: (userId: string) => Subscription<ChatMessage[]>;
}

export function createChatService({
  firestore,
}: FirebaseConnection): ChatService {
  return {
    subscribeToMessages: userId =>
      subscribeToQuery(firestore, 'messages', where('userId', '==', userId)),
  };
}
