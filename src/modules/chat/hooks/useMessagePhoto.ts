import { skipToken, useQuery } from '@tanstack/react-query';

import { type StoredFileQuery, useStoredFile } from '@/hooks/useStoredFile';
import { useUserSession } from '@/hooks/useUserSession';

import { getQueuedPhotoPath } from '../queue/queuedMessage';
import type { PhotoSource } from '../threadRows';

/** The local URI of a message's photo, which is in the queue until the server has the message. */
export function useMessagePhoto(source: PhotoSource): StoredFileQuery {
  const storage = useUserSession()?.storage;
  const storedFile = useStoredFile(
    source.kind === 'stored' ? source.fileId : null,
    'jpg',
  );
  const queuedPath =
    source.kind === 'queued' ? getQueuedPhotoPath(source.messageId) : null;
  const { data: queuedUri } = useQuery({
    queryKey: ['queuedPhoto', queuedPath],
    queryFn:
      storage && queuedPath ? () => storage.getUri(queuedPath) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  return { ...storedFile, data: storedFile.data ?? queuedUri ?? undefined };
}
