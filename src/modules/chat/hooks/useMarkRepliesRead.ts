import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useOperation } from '@/hooks/useOperation';
import {
  isConnectable,
  subscribeToConnectivity,
} from '@/providers/connectivity';

import { useUnreadReplyCount } from './useUnreadReplyCount';

/** Marks the replies as read while the thread is on screen. After a failure the next visit or reply tries again. */
export function useMarkRepliesRead(isThreadLoaded: boolean): void {
  const unreadCount = useUnreadReplyCount();
  const isFocused = useIsFocused();
  const canConnect = useSyncExternalStore(
    subscribeToConnectivity,
    isConnectable,
  );
  const { mutate: markRepliesRead } = useOperation('markRepliesRead');
  const isReading = isThreadLoaded && isFocused && canConnect;

  useEffect(() => {
    if (isReading && unreadCount > 0) {
      markRepliesRead({});
    }
  }, [isReading, markRepliesRead, unreadCount]);
}
