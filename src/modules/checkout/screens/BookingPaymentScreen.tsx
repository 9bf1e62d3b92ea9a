import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { BookingContent } from '@/modules/bookings/components/BookingContent';
import { useBooking } from '@/modules/bookings/hooks/useBooking';
import { PaymentPageSheet } from '@/modules/wallet/components/PaymentPageSheet';
import type { RootScreenProps } from '@/navigation/types';

import { CheckoutSkeleton } from '../components/CheckoutSkeleton';
import { PaymentRetryForm } from '../components/PaymentRetryForm';
import { useOpenCheckoutResult } from '../hooks/useOpenCheckoutResult';

/** Follows the booking document, which alone says whether the payment succeeded. */
export function BookingPaymentScreen({
  navigation,
  route,
}: RootScreenProps<'BookingPayment'>): ReactElement {
  const { t } = useTranslation('checkout');
  const openResult = useOpenCheckoutResult();
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  const [dismissedPageUrl, setDismissedPageUrl] = useState<string | null>(null);
  const [isSheetPresented, setIsSheetPresented] = useState(false);
  const hasDeadlinePassed = useHasElapsed(booking?.paymentExpiresAt ?? null);

  const isPending = booking?.status === 'pending_payment';
  const isExpired = isPending
    ? hasDeadlinePassed
    : booking?.cancellationReason === 'payment_expired';
  const isPayable = isPending && !isExpired;
  const pageUrl = isPayable ? booking.paymentPageUrl : null;

  // iOS cannot replace a screen that is presenting a modal, so the sheet closes first.
  useEffect(() => {
    if (booking && !isPending && !isExpired && !isSheetPresented) {
      openResult(booking);
    }
  }, [booking, isPending, isExpired, isSheetPresented, openResult]);

  const expiredState = (
    <EmptyState
      icon="time-outline"
      title={t('expired.title')}
      message={t('expired.message')}
      action={{
        label: t('expired.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );

  return (
    <>
      {isPayable ? (
        <PaymentRetryForm
          booking={booking}
          onReopenPage={() => setDismissedPageUrl(null)}
        />
      ) : (
        <Screen title={t('title')}>
          <BookingContent query={query}>
            {() => (isExpired ? expiredState : <CheckoutSkeleton />)}
          </BookingContent>
        </Screen>
      )}
      <PaymentPageSheet
        url={pageUrl === dismissedPageUrl ? null : pageUrl}
        onClose={() => setDismissedPageUrl(pageUrl)}
        onShow={() => setIsSheetPresented(true)}
        onHidden={() => setIsSheetPresented(false)}
      />
    </>
  );
}
