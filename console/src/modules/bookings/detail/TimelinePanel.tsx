import type { Booking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentName } from '../../../components/ActivityPanel';
import { Panel } from '../../../components/Panel';
import { useFormatters } from '../../../hooks/useFormatters';

export function TimelinePanel({
  booking: { statusHistory, cancellationReason },
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Panel title={t('bookings.timeline.title')}>
      <ol className="timeline">
        {statusHistory.toReversed().map(({ status, changedAt, actor }) => (
          <li key={status}>
            {status === 'cancelled' && cancellationReason
              ? t(`bookings.timeline.cancellations.${cancellationReason}`)
              : t(`bookings.statuses.${status}`)}
            <p className="caption">
              {formatDateTime(changedAt)} ·{' '}
              {actor.role === 'agent' ? (
                <AgentName agentId={actor.agentId} />
              ) : (
                t(`bookings.timeline.actors.${actor.role}`)
              )}
            </p>
          </li>
        ))}
      </ol>
    </Panel>
  );
}
