import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageQueue } from '../queue/createMessageQueue';
import type { ThreadRow } from '../threadRows';
import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import { MessageStatus } from './MessageStatus';
import { NotificationCard } from './NotificationCard';
import { RefusalActions } from './RefusalActions';

interface MessageRowProps {
  row: ThreadRow;
  messageQueue: MessageQueue;
}

export const MessageRow = memo(function MessageRow({
  row: { message, separatorAt },
  messageQueue,
}: MessageRowProps): ReactElement {
  return (
    <View style={[styles.row, message.isOwn && styles.ownRow]}>
      {separatorAt !== null && <DaySeparator epochMs={separatorAt} />}
      {message.card ? (
        <NotificationCard card={message.card} />
      ) : (
        <MessageBubble message={message} />
      )}
      {message.refusalCode ? (
        <RefusalActions
          messageId={message.id}
          refusalCode={message.refusalCode}
          messageQueue={messageQueue}
        />
      ) : (
        <MessageStatus message={message} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 6, paddingBottom: 10 },
  ownRow: { alignItems: 'flex-end' },
});
