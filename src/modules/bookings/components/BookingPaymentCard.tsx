import {
  type Booking,
  type ChargeItem,
  EXTRA_KM_CENTS,
  getBookingChargeTime,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Card, Divider, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { usePaymentMethodLabel } from '../hooks/usePaymentMethodLabel';
import { BookingTotalRows } from './BookingTotalRows';

function MovementRows({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatAmount, formatShortDate } = useFormatters();
  const getReasonLabel = ({ reason }: ChargeItem): string =>
    t(`chargeReason.${reason}`);

  return (
    <>
      {booking.settlements.flatMap(
        ({ id, kind, items, amountCents, settledAt }) =>
          kind === 'refund' ? (
            <AmountRow
              key={id}
              variant="discount"
              label={t('price.refunded', { date: formatShortDate(settledAt) })}
              value={formatAmount(-amountCents)}
            />
          ) : (
            items.map((item, index) => (
              <AmountRow
                key={`${id}-${index}`}
                label={t('price.paid', {
                  reason: getReasonLabel(item),
                  date: formatShortDate(settledAt),
                })}
                value={formatAmount(item.amountCents)}
              />
            ))
          ),
      )}
      {booking.refunds
        .filter(refund => refund.status !== 'completed')
        .map(refund => (
          <AmountRow
            key={refund.id}
            variant="discount"
            label={t('price.refundPending')}
            value={formatAmount(-refund.amountCents)}
          />
        ))}
      {booking.owedItems.map((item, index) => (
        <AmountRow
          key={index}
          variant="total"
          label={t('price.owed', { reason: getReasonLabel(item) })}
          value={formatAmount(item.amountCents)}
        />
      ))}
    </>
  );
}

function usePaymentStateLabel(booking: Booking): string {
  const { t } = useTranslation('bookings');
  const { formatShortDate } = useFormatters();
  const chargeTime = getBookingChargeTime(booking);

  if (chargeTime) {
    return chargeTime.kind === 'at_completion'
      ? t('price.chargedAtCompletion')
      : t('price.chargedOn', { date: formatShortDate(chargeTime.chargeAt) });
  }
  if (booking.isCancelledForFree && booking.settlements.length === 0) {
    return t('price.notCharged');
  }
  return t(`paymentStatus.${booking.paymentStatus}`);
}

export function BookingPaymentCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatAmount, formatInteger } = useFormatters();
  const methodLabel = usePaymentMethodLabel(booking);
  const stateLabel = usePaymentStateLabel(booking);
  const hasMovements =
    booking.settlements.length + booking.owedItems.length > 0;

  return (
    <Card>
      <BookingTotalRows price={booking} />
      {booking.type === 'rental' && booking.isActive && (
        <>
          <Divider />
          <AmountRow
            label={t(booking.handover ? 'price.depositHeld' : 'price.deposit')}
            value={formatAmount(booking.vehicle.depositCents)}
          />
          <AmountRow
            label={t('price.extraKm', {
              km: formatInteger(booking.includedKm),
            })}
            value={t('price.perKm', { amount: formatAmount(EXTRA_KM_CENTS) })}
          />
        </>
      )}
      <Divider />
      {hasMovements && <MovementRows booking={booking} />}
      <Text variant="caption" color="textSecondary">
        {methodLabel} · {stateLabel}
      </Text>
      {booking.pointsEarned > 0 && (
        <Text variant="captionMedium" color="primary">
          {t('price.pointsEarned', {
            count: booking.pointsEarned,
            points: formatInteger(booking.pointsEarned),
          })}
        </Text>
      )}
    </Card>
  );
}
