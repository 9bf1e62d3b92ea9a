import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useOperation } from '../../hooks/useOperation';

function subscribeToVisibility(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Marks the customer's messages as read, unless the browser tab is in the background. */
export function useReadReceipts(userId: string, unreadCount: number): void {
  const { mutate: markThreadRead } = useOperation('markThreadRead');
  const isVisible = useSyncExternalStore(subscribeToVisibility, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (isVisible && unreadCount > 0) {
      markThreadRead({ userId });
    }
  }, [isVisible, markThreadRead, unreadCount, userId]);
}
