import './chat.css';

import type { ChatThread } from '@corsia/domain';
import { MessagesSquare, MousePointerClick } from 'lucide-react';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/Page';
import { ListContent } from '../../components/QueryContent';
import { QueueLink, SplitView } from '../../components/SplitView';
import { mergeLiveLists, useLiveList } from '../../hooks/useLiveList';
import { useQueueTimeFormatter } from '../../hooks/useQueueTimeFormatter';
import { createThreadsQuery } from './queries';
import { ThreadView } from './ThreadView';

function ThreadLinks({ threads }: { threads: ChatThread[] }): ReactElement[] {
  const { t } = useTranslation();
  const formatQueueTime = useQueueTimeFormatter();

  function getSummary({ lastMessage }: ChatThread): string {
    const text = lastMessage?.preview ? lastMessage.preview : t('chat.photo');
    return lastMessage?.author === 'agent' ? `Corsia: ${text}` : text;
  }

  return threads.map(thread => (
    <QueueLink
      key={thread.id}
      path={`/chat/${thread.userId}`}
      title={thread.customerName || thread.customerEmail}
      timeText={
        thread.lastMessageAt === null
          ? ''
          : formatQueueTime(thread.lastMessageAt)
      }
      summary={getSummary(thread)}
      badge={
        thread.status === 'unanswered' && (
          <Badge tone="warning">
            {thread.agentUnreadCount > 0
              ? t('chat.unread', { count: thread.agentUnreadCount })
              : t('chat.unanswered')}
          </Badge>
        )
      }
    />
  ));
}

export function ChatPage(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useParams();
  const inbox = mergeLiveLists([
    useLiveList(createThreadsQuery('unanswered')),
    useLiveList(createThreadsQuery('answered')),
  ]);

  return (
    <>
      <PageHeader title={t('chat.title')} />
      <SplitView
        listLabel={t('chat.inbox')}
        list={
          <ListContent
            list={inbox}
            empty={
              <EmptyState
                icon={MessagesSquare}
                title={t('chat.empty.title')}
                description={t('chat.empty.description')}
              />
            }
          >
            {threads => <ThreadLinks threads={threads} />}
          </ListContent>
        }
      >
        {userId ? (
          <ThreadView key={userId} userId={userId} />
        ) : (
          <EmptyState
            icon={MousePointerClick}
            title={t('chat.select.title')}
            description={t('chat.select.description')}
          />
        )}
      </SplitView>
    </>
  );
}
