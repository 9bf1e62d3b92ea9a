import { formatFullName } from '@corsia/domain';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Button } from '../../components/Button';
import { CustomerPanel } from '../../components/CustomerPanel';
import { DocumentContent } from '../../components/QueryContent';
import { DetailHeader } from '../../components/SplitView';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useOperation } from '../../hooks/useOperation';
import { CustomerBookingsPanel } from './CustomerBookingsPanel';
import { MessageLog } from './MessageLog';
import { ReplyForm } from './ReplyForm';
import { useReadReceipts } from './useReadReceipts';

export function ThreadView({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessage();
  const userQuery = useLiveDocument('users', userId);
  const { data: thread } = useLiveDocument('chatThreads', userId);
  const markAnswered = useOperation('markThreadAnswered');
  useReadReceipts(userId, thread?.agentUnreadCount ?? 0);

  return (
    <DocumentContent query={userQuery}>
      {user => (
        <div className="thread-view">
          <div className="thread">
            <DetailHeader
              title={formatFullName(user) || user.email}
              subtitle={t('common.customer.readsLanguage', {
                language: t(`common.languages.${user.language}`),
              })}
              actions={
                thread?.status === 'unanswered' && (
                  <Button
                    icon={Check}
                    isBusy={markAnswered.isPending}
                    onClick={() =>
                      markAnswered.mutate(
                        { userId },
                        {
                          onError: error => toast.error(getErrorMessage(error)),
                        },
                      )
                    }
                  >
                    {t('chat.markAnswered')}
                  </Button>
                )
              }
            />
            <MessageLog userId={userId} />
            <ReplyForm userId={userId} />
          </div>
          <aside
            className="thread-context"
            aria-label={t('chat.customerContext')}
          >
            <CustomerPanel userId={userId} hasChatLink={false} />
            <CustomerBookingsPanel userId={userId} />
          </aside>
        </div>
      )}
    </DocumentContent>
  );
}
