import { ApiError } from '@corsia/domain';

import type { FileStorage } from '@/device';
import type { Services } from '@/services';
import type { FileCache } from '@/storage/fileCache';

import { getQueuedPhotoPath, type QueuedMessage } from './queuedMessage';

export interface DeliveryDependencies {
  userId: string;
  storage: FileStorage;
  fileCache: FileCache;
  services: Pick<Services, 'api' | 'chat'>;
}

async function uploadQueuedPhoto(
  { storage, fileCache, services }: DeliveryDependencies,
  messageId: string,
): Promise<string> {
  const base64 = await storage.readBase64(getQueuedPhotoPath(messageId));
  if (base64 === null) {
    throw new ApiError(
      'photo_invalid',
      `the photo of message ${messageId} is missing from storage`,
    );
  }
  const { fileId } = await services.api.callOperation('uploadPhoto', {
    requestId: messageId,
    purpose: 'chat_photo',
    base64,
  });
  await fileCache.savePhoto(fileId, base64);
  return fileId;
}

/** Uploads the photo, then creates the message. Both steps are idempotent on `message.id`. */
export async function deliverMessage(
  dependencies: DeliveryDependencies,
  message: QueuedMessage,
): Promise<void> {
  const imageFileId = message.hasPhoto
    ? await uploadQueuedPhoto(dependencies, message.id)
    : null;
  await dependencies.services.chat.sendMessage({
    id: message.id,
    userId: dependencies.userId,
    body: message.body,
    imageFileId,
    bookingId: message.booking?.bookingId ?? null,
    bookingReference: message.booking?.reference ?? null,
  });
}
