import type { chatOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { markMessageSent } from './markMessageSent';
import { markMessagesRead } from './markMessagesRead';
import { markThreadAnswered } from './markThreadAnswered';
import { replyToCustomer } from './replyToCustomer';

export const chatFeature: Feature<typeof chatOperations> = {
  handlers: {
    markRepliesRead: ({ database, user }) =>
      markMessagesRead(database, user.id, 'agent'),
    markThreadRead: ({ database }, { userId }) =>
      markMessagesRead(database, userId, 'user'),
    markThreadAnswered,
    replyToCustomer,
  },
  triggers: {
    onMessageCreated: { collection: 'messages', onCreated: markMessageSent },
  },
};
