import type { Booking } from '@corsia/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../../components/Badge';
import { TwoLineText } from '../../../components/DataTable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useChargeLabels } from '../useChargeLabels';

const STATE_TONES = {
  authorized: 'info',
  charge: 'success',
  refund: 'neutral',
  pending: 'warning',
  failed: 'error',
  owed: 'warning',
} satisfies Record<string, Tone>;

interface Movement {
  state: keyof typeof STATE_TONES;
  title: string;
  amountCents: number;
  occurredAt?: number;
}

/** What is held on the card, what has moved, and what is still to move. */
export function MoneyMovementList({
  booking,
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatters();
  const { joinReasons } = useChargeLabels();

  const movements: Movement[] = [
    ...booking.payments
      .filter(({ status }) => status === 'authorized')
      .map(({ purpose, amountCents }): Movement => ({
        state: 'authorized',
        title: t(`bookings.money.purposes.${purpose}`),
        amountCents,
      })),
    ...booking.settlements.map(({ kind, items, amountCents, settledAt }) => ({
      state: kind,
      title: joinReasons(items),
      amountCents: kind === 'refund' ? -amountCents : amountCents,
      occurredAt: settledAt,
    })),
    ...booking.refunds.flatMap(({ status, items, amountCents, requestedAt }) =>
      status === 'completed'
        ? []
        : [
            {
              state: status,
              title: joinReasons(items),
              amountCents: -amountCents,
              occurredAt: requestedAt,
            },
          ],
    ),
    ...booking.owedItems.map((item): Movement => ({
      state: 'owed',
      title: joinReasons([item]),
      amountCents: item.amountCents,
    })),
  ];

  return (
    movements.length > 0 && (
      <ul className="item-list" aria-label={t('bookings.money.movements')}>
        {movements.map(({ state, title, amountCents, occurredAt }, index) => (
          <li key={index}>
            <TwoLineText
              primary={title}
              secondary={occurredAt && formatDateTime(occurredAt)}
            />
            <Badge tone={STATE_TONES[state]}>
              {t(`bookings.money.states.${state}`)}
            </Badge>
            <span className="item-amount">{formatAmount(amountCents)}</span>
          </li>
        ))}
      </ul>
    )
  );
}
