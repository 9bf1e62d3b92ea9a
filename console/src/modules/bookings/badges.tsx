import type { BookingStatus } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../components/Badge';
import type { BookingAlert } from './alerts';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending_payment: 'warning',
  confirmed: 'success',
  driver_assigned: 'success',
  en_route: 'info',
  arrived: 'info',
  in_progress: 'info',
  completed: 'neutral',
  cancelled: 'neutral',
  no_show: 'error',
};

export const ALERT_TONES: Record<BookingAlert, Tone> = {
  payment_step_failed: 'error',
  refund_failed: 'error',
  flight_cancelled: 'error',
  no_driver: 'warning',
  return_overdue: 'error',
  pickup_overdue: 'warning',
  flight_late: 'warning',
  unpaid_fee: 'warning',
};

export function BookingStatusBadge({
  status,
}: {
  status: BookingStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]}>
      {t(`bookings.statuses.${status}`)}
    </Badge>
  );
}

export function AlertBadge({ alert }: { alert: BookingAlert }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone={ALERT_TONES[alert]}>
      {t(`bookings.alerts.${alert}.label`)}
    </Badge>
  );
}
