import { type Booking, getPayableCents } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, RequestError, Screen } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { createRequestId } from '@/hooks/useRequestId';
import { BookingTotalRows } from '@/modules/bookings/components/BookingTotalRows';
import { PaymentDeadlineBanner } from '@/modules/bookings/components/PaymentDeadlineBanner';
import { useCacheBooking } from '@/modules/bookings/hooks/useBooking';
import { useBookingDescription } from '@/modules/bookings/hooks/useBookingDescription';
import { useSavedCards } from '@/modules/wallet/hooks/useSavedCards';

import { usePaymentChoice } from '../hooks/usePaymentChoice';
import { ConfirmPaymentButton } from './ConfirmPaymentButton';
import { PaymentMethodList } from './PaymentMethodList';
import { TripSummaryCard } from './TripSummaryCard';

interface PaymentRetryFormProps {
  booking: Booking;
  onReopenPage: () => void;
}

/** A booking in `pending_payment`: the state of its latest attempt, and another try. */
export function PaymentRetryForm({
  booking,
  onReopenPage,
}: PaymentRetryFormProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatDateTime } = useFormatters();
  const description = useBookingDescription(booking);
  const cacheBooking = useCacheBooking();
  const payment = usePaymentChoice(useSavedCards().data ?? []);
  const retry = useOperation('retryPayment');
  const { declineReason, paymentPageUrl } = booking;

  function retryPayment(): void {
    retry.mutate(
      {
        requestId: createRequestId(),
        bookingId: booking.id,
        payment: payment.choice,
      },
      { onSuccess: cacheBooking },
    );
  }

  const footer = (
    <>
      <RequestError error={retry.error} />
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
            onPress: onReopenPage,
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
    </Screen>
  );
}
