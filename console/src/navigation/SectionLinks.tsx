import {
  CalendarDays,
  CarFront,
  Inbox,
  type LucideIcon,
  MessagesSquare,
  ReceiptText,
  ShieldCheck,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { moveRowFocus } from '../components/moveRowFocus';
import { QueueCount } from '../components/QueueCount';
import { type LiveList, useLiveList } from '../hooks/useLiveList';
import { useBookingsNeedingAttention } from '../modules/bookings/list/useBookingsNeedingAttention';
import { createThreadsQuery } from '../modules/chat/queries';
import { createChecksQuery } from '../modules/identity/queries';
import { WAITING_INVOICES_QUERY } from '../modules/invoices/queries';
import { createRequestsQuery } from '../modules/requests/queries';

interface SectionLinkProps {
  section:
    'bookings' | 'chat' | 'identity' | 'requests' | 'catalogue' | 'invoices';
  icon: LucideIcon;
  /** The work that waits in this section. */
  queues: LiveList<unknown>[];
}

function SectionLink({
  section,
  icon: Icon,
  queues,
}: SectionLinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NavLink className="section-link row-link" to={`/${section}`}>
      <Icon />
      {t(`${section}.title`)}
      <QueueCount queues={queues} />
    </NavLink>
  );
}

export function SectionLinks(): ReactElement {
  const { t } = useTranslation();
  const bookings = useBookingsNeedingAttention();
  const threads = useLiveList(createThreadsQuery('unanswered'));
  const checks = useLiveList(createChecksQuery('pending'));
  const groupRequests = useLiveList(
    createRequestsQuery('groupRequests', 'requested'),
  );
  const subscriptionRequests = useLiveList(
    createRequestsQuery('subscriptionRequests', 'requested'),
  );
  const invoices = useLiveList(WAITING_INVOICES_QUERY);

  return (
    <nav
      className="section-links"
      aria-label={t('common.sections')}
      onKeyDown={moveRowFocus}
    >
      <SectionLink section="bookings" icon={CalendarDays} queues={[bookings]} />
      <SectionLink section="chat" icon={MessagesSquare} queues={[threads]} />
      <SectionLink section="identity" icon={ShieldCheck} queues={[checks]} />
      <SectionLink
        section="requests"
        icon={Inbox}
        queues={[groupRequests, subscriptionRequests]}
      />
      <SectionLink section="invoices" icon={ReceiptText} queues={[invoices]} />
      <SectionLink section="catalogue" icon={CarFront} queues={[]} />
    </nav>
  );
}
