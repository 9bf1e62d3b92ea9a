import './Panel.css';

import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';

export interface AmountLine {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

export function AmountList({ lines }: { lines: AmountLine[] }): ReactElement {
  const { formatAmount } = useFormatters();
  return (
    <dl className="amount-list">
      {lines.map(({ label, amountCents, isTotal }, index) => (
        <div key={index} className={clsx(isTotal && 'amount-total')}>
          <dt>{label}</dt>
          <dd>{Number.isNaN(amountCents) ? '–' : formatAmount(amountCents)}</dd>
        </div>
      ))}
    </dl>
  );
}

export function AmountTotal({
  label,
  amountCents,
}: Omit<AmountLine, 'isTotal'>): ReactElement {
  return <AmountList lines={[{ label, amountCents, isTotal: true }]} />;
}
