import { ApiError, type PhotoPurpose, type StoredFile } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { encodeChanges, requireOwnedData } from '../core/database';

interface Attachment {
  userId: string;
  purpose: PhotoPurpose;
  fileIds: string[];
}

/** Cancels the expiry of uploads. Throws `not_found` unless each is `userId`'s upload for `purpose`. */
export async function attachPhotos(
  { database }: ServerContext,
  { userId, purpose, fileIds }: Attachment,
): Promise<void> {
  const batch = database.firestore.batch();
  for (const fileId of fileIds) {
    const reference = database.getReference('files', fileId);
    const file = requireOwnedData(await reference.get(), userId);
    if (file.purpose !== purpose) {
      throw new ApiError(
        'not_found',
        `file ${fileId} has purpose ${file.purpose}, expected ${purpose}`,
      );
    }
    batch.update(reference, encodeChanges<StoredFile>({ expiresAt: null }));
  }
  await batch.commit();
}
