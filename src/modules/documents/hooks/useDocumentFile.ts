import { useState } from 'react';

import { type StoredFileQuery, useStoredFile } from '@/hooks/useStoredFile';

export interface DocumentFileQuery extends StoredFileQuery {
  /** `data`, unless the viewer failed to open it. Only this URI can be shared or signed. */
  readableUri: string | undefined;
  markUnreadable: () => void;
}

/** A stored PDF, and whether the viewer can open it. */
export function useDocumentFile(fileId: string | null): DocumentFileQuery {
  const file = useStoredFile(fileId, 'pdf');
  const [unreadableUri, setUnreadableUri] = useState<string>();

  // A reload gives the same URI, so the failure is cleared while `data` is absent.
  if (unreadableUri !== undefined && unreadableUri !== file.data) {
    setUnreadableUri(undefined);
  }

  return {
    ...file,
    readableUri: file.data === unreadableUri ? undefined : file.data,
    markUnreadable: () => setUnreadableUri(file.data),
  };
}
