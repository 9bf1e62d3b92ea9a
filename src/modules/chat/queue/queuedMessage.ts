import type { ErrorCode } from '@corsia/domain';

export interface AttachedBooking {
  bookingId: string;
  reference: string;
}

export interface MessageDraft {
  body: string;
  photoBase64: string | null;
  booking: AttachedBooking | null;
}

export interface QueuedMessage {
  /** Also the id of the message's document, which is why a repeated attempt adds nothing. */
  id: string;
  body: string;
  hasPhoto: boolean;
  booking: AttachedBooking | null;
  /** Set once the server has refused the message, which then waits for Retry or Delete. */
  refusalCode: ErrorCode | null;
}

export function getQueuedPhotoPath(messageId: string): string {
  return `queue/${messageId}.jpg`;
}
