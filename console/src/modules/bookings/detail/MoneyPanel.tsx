import {
  type Booking,
  formatCardLabel,
  getPayableCents,
  type PriceLine,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AmountLine, AmountList } from '../../../components/AmountList';
import { Panel } from '../../../components/Panel';
import { useFormatters } from '../../../hooks/useFormatters';
import { MoneyMovementList } from './MoneyMovementList';

export function MoneyPanel({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, language } = useFormatters();
  const { card, declineReason, discountCents } = booking;

  function describePriceLine(line: PriceLine): AmountLine {
    const name =
      line.kind === 'extra'
        ? line.name[language]
        : t(`bookings.money.priceLines.${line.kind}`);
    return {
      label:
        line.quantity > 1
          ? `${name} · ${line.quantity} × ${formatAmount(line.unitCents)}`
          : name,
      amountCents: line.amountCents,
    };
  }

  const paymentParts = [
    card
      ? formatCardLabel(card)
      : t(`bookings.money.methods.${booking.paymentMethod}`),
    declineReason
      ? t(`bookings.money.declineReasons.${declineReason}`)
      : t(`bookings.money.statuses.${booking.paymentStatus}`),
  ];

  return (
    <Panel
      title={t('bookings.money.title')}
      accessory={<span className="secondary">{paymentParts.join(' · ')}</span>}
    >
      <AmountList
        lines={[
          ...booking.priceLines.map(describePriceLine),
          ...(discountCents > 0
            ? [
                {
                  label: t('bookings.money.discount'),
                  amountCents: -discountCents,
                },
              ]
            : []),
          {
            label: t('bookings.money.payable'),
            amountCents: getPayableCents(booking),
            isTotal: true,
          },
        ]}
      />
      <MoneyMovementList booking={booking} />
    </Panel>
  );
}
