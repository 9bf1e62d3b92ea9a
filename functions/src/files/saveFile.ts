import { MAX_FILE_BYTES, type StoredFile } from '@corsia/domain';

import type { ServerContext } from '../core/context';

export type NewFile = Omit<StoredFile, 'createdAt' | 'expiresAt'>;

/** Stores a file with no expiry, and replaces any file with the same id. */
export async function saveFile(
  { clock, database }: ServerContext,
  file: NewFile,
): Promise<void> {
  if (file.bytes.length > MAX_FILE_BYTES) {
    throw new RangeError(
      `file ${file.id} must have at most ${MAX_FILE_BYTES} bytes, received ${file.bytes.length}`,
    );
  }
  await database
    .getReference('files', file.id)
    .set({ ...file, createdAt: clock.getNowMs(), expiresAt: null });
}
