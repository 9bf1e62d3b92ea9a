import { type Booking, SECOND_MS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

export function PaymentDeadlineBanner({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatCountdown } = useFormatters();
  const remainingMs = (booking.paymentExpiresAt ?? 0) - useNow(SECOND_MS);

  return (
    <Banner
      tone="warning"
      message={
        remainingMs > 0
          ? t('paymentDeadline.open', {
              countdown: formatCountdown(remainingMs),
            })
          : t('paymentDeadline.expired')
      }
    />
  );
}
