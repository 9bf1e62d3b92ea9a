import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { FileType } from '@/storage/fileCache';

import { useUserId } from './useUserId';
import { getUserQueryKey } from './useUserLiveQuery';
import { useUserSession } from './useUserSession';

export interface StoredFileQuery {
  /** The local URI, for `Image`, the PDF viewer or sharing. */
  data: string | undefined;
  error: Error | null;
  refetch: () => void;
  /** Discards the phone's copy and downloads it again, for a file that a viewer could not open. */
  reload: () => void;
}

/** Downloads a server file once, and afterwards reads it from the phone, also offline. */
export function useStoredFile(
  fileId: string | null,
  fileType: FileType,
): StoredFileQuery {
  const queryClient = useQueryClient();
  const fileCache = useUserSession()?.fileCache;
  const queryKey = getUserQueryKey(useUserId(), ['storedFile', fileId]);

  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn:
      fileCache && fileId
        ? () => fileCache.loadUri(fileId, fileType)
        : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    // The cache may evict a file that nothing shows, so its URI is not kept.
    gcTime: 0,
  });

  async function reloadFile(): Promise<void> {
    if (fileCache && fileId) {
      await fileCache.removeFile(fileId, fileType);
      await queryClient.resetQueries({ queryKey });
    }
  }

  return {
    data,
    error,
    refetch: () => void refetch(),
    reload: () => void reloadFile(),
  };
}
