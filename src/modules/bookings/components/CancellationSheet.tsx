import {
  type Booking,
  calculateCancellationFee,
  calculateReturnedPoints,
  FREE_CANCELLATION_HOURS,
  getPayableCents,
  hasErrorCode,
  LATE_CANCELLATION_PERCENT,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  Card,
  ConfirmSheet,
  Divider,
  showToast,
  Text,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { useServerClock } from '@/hooks/useServerClock';

import { useCacheBooking } from '../hooks/useBooking';
import { usePaymentMethodLabel } from '../hooks/usePaymentMethodLabel';

function CancellationAmounts({
  booking,
  feeCents,
}: {
  booking: Booking;
  feeCents: number;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatAmount, formatInteger } = useFormatters();
  const method = usePaymentMethodLabel(booking);
  const payableCents = getPayableCents(booking);
  const returnedPoints = calculateReturnedPoints(booking, feeCents);

  return (
    <Card>
      <AmountRow
        label={t('cancellation.total')}
        value={formatAmount(payableCents)}
      />
      <AmountRow
        label={
          feeCents > 0
            ? t('cancellation.lateFee', { percent: LATE_CANCELLATION_PERCENT })
            : t('chargeReason.cancellation_fee')
        }
        value={formatAmount(feeCents)}
      />
      <Divider />
      {booking.tripPaymentId ? (
        <AmountRow
          variant="total"
          label={t('cancellation.backTo', { method })}
          value={formatAmount(payableCents - feeCents)}
        />
      ) : (
        <AmountRow
          variant="total"
          label={t('cancellation.toPay')}
          value={formatAmount(feeCents)}
        />
      )}
      {returnedPoints > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('cancellation.pointsBack', {
            count: returnedPoints,
            points: formatInteger(returnedPoints),
          })}
        </Text>
      )}
    </Card>
  );
}

interface CancellationSheetProps {
  booking: Booking;
  isVisible: boolean;
  onClose: () => void;
}

export function CancellationSheet({
  booking,
  isVisible,
  onClose,
}: CancellationSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatAmount } = useFormatters();
  const clock = useServerClock();
  const cacheBooking = useCacheBooking();
  const cancellation = useOperation('submitCancellation');
  // Fixed while the sheet is open, so that a tap never accepts a fee that the customer has not seen.
  const [feeCents, setFeeCents] = useState(() =>
    calculateCancellationFee(booking, clock.getNowMs()),
  );

  function refreshFee(): void {
    cancellation.reset();
    setFeeCents(calculateCancellationFee(booking, clock.getNowMs()));
  }

  function confirmCancellation(): void {
    cancellation.mutate(
      { bookingId: booking.id, expectedFeeCents: feeCents },
      {
        onSuccess: cancelledBooking => {
          cacheBooking(cancelledBooking);
          onClose();
          showToast(t('cancellation.done'), 'success');
        },
        onError: error => {
          if (hasErrorCode(error, 'cancellation_fee_changed')) {
            setFeeCents(Number(error.details.feeCents));
          }
        },
      },
    );
  }

  return (
    <ConfirmSheet
      destructive
      isVisible={isVisible}
      title={t(
        booking.type === 'rental'
          ? 'cancellation.rentalTitle'
          : 'cancellation.transferTitle',
      )}
      message={
        feeCents > 0
          ? t('cancellation.lateMessage', {
              hourCount: FREE_CANCELLATION_HOURS,
            })
          : t('cancellation.freeMessage')
      }
      confirmLabel={
        feeCents > 0
          ? t('cancellation.confirmWithFee', { amount: formatAmount(feeCents) })
          : t('cancellation.confirmFree')
      }
      cancelLabel={t('cancellation.keep')}
      busy={cancellation.isPending}
      error={cancellation.error}
      onShow={refreshFee}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <CancellationAmounts booking={booking} feeCents={feeCents} />
    </ConfirmSheet>
  );
}
