import { type Booking, canCustomerCancel } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasElapsed } from '@/hooks/useHasElapsed';

import { CancellationSheet } from './CancellationSheet';

interface BookingActionsProps {
  booking: Booking;
  onOpenChat: () => void;
}

export function BookingActions({
  booking,
  onOpenChat,
}: BookingActionsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatDateTime } = useFormatters();
  const [isCancelling, setIsCancelling] = useState(false);
  const isPastFreeCancellation = useHasElapsed(booking.freeCancellationEndsAt);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('detail.chat')}
          onPress={onOpenChat}
        />
        {canCustomerCancel(booking) && (
          <ListRow
            destructive
            icon="close-circle-outline"
            title={t('cancellation.open')}
            subtitle={
              isPastFreeCancellation
                ? undefined
                : t('cancellation.freeUntil', {
                    time: formatDateTime(booking.freeCancellationEndsAt),
                  })
            }
            onPress={() => setIsCancelling(true)}
          />
        )}
      </ListGroup>
      <CancellationSheet
        booking={booking}
        isVisible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
