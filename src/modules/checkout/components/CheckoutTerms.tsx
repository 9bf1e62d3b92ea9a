import {
  estimateChargeTime,
  getFreeCancellationEndsAt,
  LATE_CANCELLATION_PERCENT,
  MINUTE_MS,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { CheckoutTrip } from '@/store/checkout.slice';

import { getTripPeriod } from '../checkoutTrip';

interface CheckoutTermsProps {
  trip: CheckoutTrip;
  isPaidInPerson: boolean;
}

/** When the customer is charged, and what cancelling costs. */
export function CheckoutTerms({
  trip,
  isPaidInPerson,
}: CheckoutTermsProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatShortDate, formatTime } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const { pickupAt, endAt } = getTripPeriod(trip);
  const chargeTime = estimateChargeTime(endAt, nowMs);
  const chargeAt =
    chargeTime.kind === 'at_completion' ? endAt : chargeTime.chargeAt;
  const deadlineAt = getFreeCancellationEndsAt(pickupAt);

  const chargeText = isPaidInPerson
    ? t('terms.paidInPerson')
    : t('terms.charged', { date: formatShortDate(chargeAt) });
  const cancellationText =
    nowMs <= deadlineAt
      ? t('terms.freeCancellation', {
          date: formatShortDate(deadlineAt),
          time: formatTime(deadlineAt),
        })
      : t('terms.lateCancellation', { percent: LATE_CANCELLATION_PERCENT });

  return (
    <Text variant="caption" color="textSecondary" align="center">
      {chargeText} · {cancellationText}
    </Text>
  );
}
