import type { ChatCard } from './chatCard';

export interface ChatMessage {
  id: string;
  userId: string;
  author: 'user' | 'agent';
  body: string;
  imageFileId: string | null;
  bookingId: string | null;
  card: ChatCard | null;
  sentAt: number;
  state: 'queued' | 'sent' | 'read';
}

export interface ChatCollections {
  messages: ChatMessage;
}
