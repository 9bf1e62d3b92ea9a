import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { BookingContent } from '@/modules/bookings/components/BookingContent';
import { useBooking } from '@/modules/bookings/hooks/useBooking';
import type { RootScreenProps } from '@/navigation/types';

import { CheckoutSkeleton } from '../components/CheckoutSkeleton';
import { PaymentRetryForm } from '../components/PaymentRetryForm';

/** Follows the booking document, which alone says whether the payment succeeded. */
export function BookingPaymentScreen({
  navigation,
  route,
}: RootScreenProps<'BookingPayment'>): ReactElement {
  const { t } = useTranslation('checkout');
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const booking = query.data;
  const isExpired = useHasElapsed(booking?.paymentExpiresAt ?? null);
  const isConfirmed =
    booking?.isActive === true && booking.status !== 'pending_payment';

  useEffect(() => {
    if (isConfirmed) {
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: 'BookingConfirmation', params: { bookingId } },
        ],
      });
    }
  }, [bookingId, isConfirmed, navigation]);

  if (booking?.status === 'pending_payment' && !isExpired) {
    return <PaymentRetryForm booking={booking} />;
  }

  return (
    <Screen title={t('title')}>
      <BookingContent query={query}>
        {() =>
          isConfirmed ? (
            <CheckoutSkeleton />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('expired.title')}
              message={t('expired.message')}
              action={{
                label: t('expired.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
              }}
            />
          )
        }
      </BookingContent>
    </Screen>
  );
}
