import type { ChatMessage } from '@corsia/domain';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import type { PagedLiveQuery } from '@/hooks/usePagedLiveQuery';
import { spacing, useTheme } from '@/theme';

import type { MessageQueue } from '../queue/createMessageQueue';
import type { ThreadRow } from '../threadRows';
import { MessageRow } from './MessageRow';

/** A new message scrolls into view only when the customer is already near the end of the thread. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  ref: Ref<FlatList<ThreadRow>>;
  rows: ThreadRow[];
  query: PagedLiveQuery<ChatMessage>;
  messageQueue: MessageQueue;
}

export function MessageList({
  ref,
  rows,
  query,
  messageQueue,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const canLoadMore = query.hasMore && !query.isStale;

  return (
    <FlatList
      ref={ref}
      inverted
      role="log"
      aria-label={t('messages')}
      tabIndex={0}
      data={rows}
      keyExtractor={row => row.message.id}
      renderItem={({ item }) => (
        <MessageRow row={item} messageQueue={messageQueue} />
      )}
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      ListFooterComponent={
        canLoadMore ? (
          <ActivityIndicator
            aria-label={t('loadingOlder')}
            color={colors.textSecondary}
            style={styles.spinner}
          />
        ) : null
      }
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  spinner: { padding: spacing.md },
});
