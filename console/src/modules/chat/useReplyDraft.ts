import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

export interface ReplyDraft {
  /** Stays the same until the draft changes, so that resending it after a timeout posts it once. */
  requestId: string;
  body: string;
  photoBase64: string | null;
}

function createEmptyDraft(): ReplyDraft {
  return { requestId: crypto.randomUUID(), body: '', photoBase64: null };
}

/** A copy lives in the query cache, so that the draft outlasts a visit to a booking and ends with the session. */
export function useReplyDraft(userId: string): {
  draft: ReplyDraft;
  updateDraft: (changes: Partial<ReplyDraft>) => void;
  resetDraft: () => void;
} {
  const queryClient = useQueryClient();
  const queryKey = ['replyDraft', userId];
  const { data: storedDraft } = useQuery<ReplyDraft>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  // The cache notifies asynchronously, which would move the caret of a controlled text area.
  const [draft, setDraft] = useState(storedDraft ?? createEmptyDraft);

  function replaceDraft(nextDraft: ReplyDraft): void {
    setDraft(nextDraft);
    queryClient.setQueryData(queryKey, nextDraft);
  }

  return {
    draft,
    updateDraft: changes =>
      replaceDraft({ ...draft, ...changes, requestId: crypto.randomUUID() }),
    resetDraft: () => replaceDraft(createEmptyDraft()),
  };
}
