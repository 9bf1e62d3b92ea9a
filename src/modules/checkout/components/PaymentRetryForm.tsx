import { type Booking, getPayableCents } from '@corsia/domain';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Screen } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { BookingTotalRows } from '@/modules/bookings/components/BookingTotalRows';
import { PaymentDeadlineBanner } from '@/modules/bookings/components/PaymentDeadlineBanner';
import { useCacheBooking } from '@/modules/bookings/hooks/useBooking';
import { useBookingDescription } from '@/modules/bookings/hooks/useBookingDescription';
import { PaymentPageSheet } from '@/modules/wallet/components/PaymentPageSheet';
import { useSavedCards } from '@/modules/wallet/hooks/useSavedCards';

import { usePaymentChoice } from '../hooks/usePaymentChoice';
import { CheckoutErrorBanner } from './CheckoutErrorBanner';
import { ConfirmPaymentButton } from './ConfirmPaymentButton';
import { PaymentMethodList } from './PaymentMethodList';
import { TripSummaryCard } from './TripSummaryCard';

/** A booking in `pending_payment`: its open payment page, or the reason for a decline and another try. */
export function PaymentRetryForm({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatDateTime } = useFormatters();
  const description = useBookingDescription(booking);
  const cacheBooking = useCacheBooking();
  const payment = usePaymentChoice(useSavedCards().data ?? []);
  const retry = useOperation('retryPayment');
  const [dismissedPageUrl, setDismissedPageUrl] = useState<string | null>(null);
  const { declineReason, paymentPageUrl } = booking;

  function retryPayment(): void {
    retry.mutate(
      {
        requestId: `retry-${nanoid()}`,
        bookingId: booking.id,
        payment: payment.choice,
      },
      { onSuccess: cacheBooking },
    );
  }

  const footer = (
    <>
      {retry.error && <CheckoutErrorBanner error={retry.error} />}
      <ConfirmPaymentButton
        choice={payment.choice}
        payableCents={getPayableCents(booking)}
        busy={retry.isPending}
        onConfirm={retryPayment}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {declineReason && (
        <Banner
          tone="error"
          title={t('declined.title')}
          message={t(`declined.${declineReason}`)}
        />
      )}
      {!declineReason && paymentPageUrl && (
        <Banner
          message={t('pending.unfinished')}
          action={{
            label: t('pending.reopen'),
            onPress: () => setDismissedPageUrl(null),
          }}
        />
      )}
      {!declineReason && !paymentPageUrl && (
        <Banner icon="hourglass-outline" message={t('pending.processing')} />
      )}
      <PaymentDeadlineBanner booking={booking} />
      <TripSummaryCard
        {...description}
        schedule={formatDateTime(booking.pickupAt)}
      />
      <PaymentMethodList
        {...payment}
        canPayInPerson={booking.type !== 'rental'}
      />
      <Card>
        <BookingTotalRows price={booking} />
      </Card>
      <PaymentPageSheet
        url={paymentPageUrl === dismissedPageUrl ? null : paymentPageUrl}
        onClose={() => setDismissedPageUrl(paymentPageUrl)}
      />
    </Screen>
  );
}
