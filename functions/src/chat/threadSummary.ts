import {
  type ChatMessage,
  type ChatThread,
  formatFullName,
  type User,
} from '@corsia/domain';

const MAX_PREVIEW_LENGTH = 120;

/** The count that a message raises, by its author. */
export const UNREAD_COUNT_FIELDS = {
  user: 'agentUnreadCount',
  agent: 'customerUnreadCount',
} as const;

const EMPTY_SUMMARY = {
  status: 'cards_only',
  lastMessage: null,
  lastMessageAt: null,
  agentUnreadCount: 0,
  customerUnreadCount: 0,
} as const;

/** Returns the thread after `message`. Triggers run in no fixed order, so `message` may be an older one. */
export function addMessageToThread(
  previous: ChatThread | undefined,
  message: ChatMessage,
  user: User,
): ChatThread {
  const thread: ChatThread = {
    ...(previous ?? EMPTY_SUMMARY),
    id: user.id,
    userId: user.id,
    customerName: formatFullName(user),
    customerEmail: user.email,
  };
  thread[UNREAD_COUNT_FIELDS[message.author]] += 1;

  if (message.card || message.sentAt < (thread.lastMessageAt ?? 0)) {
    return thread;
  }
  return {
    ...thread,
    status: message.author === 'user' ? 'unanswered' : 'answered',
    lastMessage: {
      author: message.author,
      // Cut by code point, so that no surrogate pair is split.
      preview: Array.from(message.body).slice(0, MAX_PREVIEW_LENGTH).join(''),
      hasPhoto: message.imageFileId !== null,
    },
    lastMessageAt: message.sentAt,
  };
}
