import type { AgentAction } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useLiveDocument } from '../hooks/useLiveDocument';
import { useLiveList } from '../hooks/useLiveList';
import { Panel } from './Panel';
import { ListContent } from './QueryContent';

const ACTIVITY_PAGE_SIZE = 10;

export function AgentName({ agentId }: { agentId: string }): string {
  const { t } = useTranslation();
  const { data: agent } = useLiveDocument('agents', agentId);
  return agent === null ? t('activity.formerAgent') : (agent?.email ?? '…');
}

function ActivityItem({
  action: { agentId, createdAt, operation },
}: {
  action: AgentAction;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <li>
      {t(`activity.operations.${operation}`, { defaultValue: operation })}
      <p className="caption">
        {formatDateTime(createdAt)} · <AgentName agentId={agentId} />
      </p>
    </li>
  );
}

interface ActivityPanelProps {
  /** The name that the operations' inputs give to the document's id. Each has an index on `agentActions`. */
  targetField:
    'bookingId' | 'checkId' | 'groupRequestId' | 'subscriptionRequestId';
  targetId: string;
}

/** Which agent did what to one document, newest first. */
export function ActivityPanel({
  targetField,
  targetId,
}: ActivityPanelProps): ReactElement {
  const { t } = useTranslation();
  const actions = useLiveList(
    {
      collection: 'agentActions',
      filters: [[`targetIds.${targetField}`, '==', targetId]],
      order: [['createdAt', 'desc']],
    },
    ACTIVITY_PAGE_SIZE,
  );

  return (
    <Panel title={t('activity.title')}>
      <ListContent
        list={actions}
        empty={<p className="panel-note">{t('activity.empty')}</p>}
      >
        {items => (
          <ol className="timeline">
            {items.map(action => (
              <ActivityItem key={action.id} action={action} />
            ))}
          </ol>
        )}
      </ListContent>
    </Panel>
  );
}
