import type { ChatCard } from './chatCard';

export const MAX_MESSAGE_LENGTH = 4000;

export type MessageAuthor = 'user' | 'agent';

/** Every message is created as `queued`; the `onMessageCreated` trigger marks it `sent`. */
export interface ChatMessage {
  id: string;
  userId: string;
  author: MessageAuthor;
  /** Empty for a card, and for a photo without a caption. */
  body: string;
  imageFileId: string | null;
  bookingId: string | null;
  bookingReference: string | null;
  card: ChatCard | null;
  /** Always Firestore's server timestamp, so that one clock orders the thread. */
  sentAt: number;
  state: 'queued' | 'sent' | 'read';
}

/** The summary of one customer's messages, written only by the server. `id` is the customer's id. */
export interface ChatThread {
  id: string;
  userId: string;
  customerName: string;
  customerEmail: string;
  /** A card answers nothing, so a thread that holds only cards stays `cards_only`. */
  status: 'unanswered' | 'answered' | 'cards_only';
  /** The newest message that is not a card. */
  lastMessage: {
    author: MessageAuthor;
    preview: string;
    hasPhoto: boolean;
  } | null;
  lastMessageAt: number | null;
  agentUnreadCount: number;
  customerUnreadCount: number;
}

export interface ChatCollections {
  messages: ChatMessage;
  chatThreads: ChatThread;
}
