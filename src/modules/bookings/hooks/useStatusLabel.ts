import type { Booking, BookingStatus } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a status in the words that fit `booking`. */
export function useStatusLabel(
  booking: Booking,
): (status: BookingStatus) => string {
  const { t } = useTranslation('bookings');

  return status => {
    if (
      status === 'cancelled' &&
      booking.cancellationReason === 'payment_expired'
    ) {
      return t('status.expired');
    }
    if (
      booking.type === 'rental' &&
      (status === 'in_progress' || status === 'completed')
    ) {
      return t(`rentalStatus.${status}`);
    }
    return t(`status.${status}`);
  };
}
