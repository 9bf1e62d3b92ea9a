import { NOW_MS } from './time';

/** A 4 × 4 green JPEG. */
export const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAEAAQDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCIAJT/2Q==';

export function buildMessage(overrides = {}) {
  return {
    id: 'message-1',
    userId: 'customer-1',
    author: 'user',
    body: 'Where do I meet the driver?',
    imageFileId: null,
    bookingId: null,
    bookingReference: null,
    card: null,
    sentAt: NOW_MS,
    state: 'sent',
    ...overrides,
  };
}

export function buildThread(overrides = {}) {
  return {
    id: 'customer-1',
    userId: 'customer-1',
    customerName: 'Giulia Rossi',
    customerEmail: 'giulia@example.com',
    status: 'answered',
    lastMessage: {
      author: 'agent',
      preview: 'In the Arrivals hall.',
      hasPhoto: false,
    },
    lastMessageAt: NOW_MS,
    agentUnreadCount: 0,
    customerUnreadCount: 0,
    ...overrides,
  };
}
