import type { ChatMessage } from '@corsia/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { createIfAbsent } from '../core/createIfAbsent';
import type { Database } from '../core/database';

type AgentMessage = Pick<ChatMessage, 'id' | 'userId'> &
  Partial<Pick<ChatMessage, 'body' | 'imageFileId' | 'card'>>;

/** Resolves to false when a message with this id already exists. */
export function postAgentMessage(
  database: Database,
  message: AgentMessage,
): Promise<boolean> {
  return createIfAbsent(database.getReference('messages', message.id), {
    author: 'agent',
    body: '',
    imageFileId: null,
    bookingId: null,
    bookingReference: null,
    card: null,
    sentAt: FieldValue.serverTimestamp(),
    state: 'queued',
    ...message,
  });
}
