import {
  type Booking,
  type BookingStatus,
  MINUTE_MS,
  SECOND_MS,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components';
import { useNow } from '@/hooks/useNow';

import { useStatusLabel } from '../hooks/useStatusLabel';

const TONE_BY_STATUS: Partial<Record<BookingStatus, BadgeTone>> = {
  pending_payment: 'warning',
  completed: 'neutral',
  cancelled: 'error',
  no_show: 'error',
};

function PaymentDeadlineBadge({
  expiresAt,
}: {
  expiresAt: number;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const minuteCount = Math.ceil(
    (expiresAt - useNow(5 * SECOND_MS)) / MINUTE_MS,
  );
  return (
    <Badge
      tone="warning"
      label={
        minuteCount > 0 ? t('payWithin', { minuteCount }) : t('status.expired')
      }
    />
  );
}

export function BookingStatusBadge({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const getStatusLabel = useStatusLabel(booking);

  if (
    booking.status === 'pending_payment' &&
    booking.paymentExpiresAt !== null
  ) {
    return <PaymentDeadlineBadge expiresAt={booking.paymentExpiresAt} />;
  }
  return (
    <Badge
      tone={TONE_BY_STATUS[booking.status] ?? 'success'}
      label={getStatusLabel(booking.status)}
    />
  );
}
