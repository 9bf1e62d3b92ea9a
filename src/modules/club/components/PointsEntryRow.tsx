import type { PointsEntry } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListRow, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

const ENTRY_ICONS = {
  trip: 'car-sport-outline',
  referral: 'people-outline',
  checkout: 'wallet-outline',
  reward: 'gift-outline',
  returned: 'arrow-undo-outline',
  reversed: 'arrow-undo-outline',
} satisfies Record<string, IconName>;

function getEntryKind({
  reason,
  delta,
  bookingId,
}: PointsEntry): keyof typeof ENTRY_ICONS {
  switch (reason) {
    case 'trip':
    case 'referral':
      return reason;
    case 'redeem':
      return bookingId ? 'checkout' : 'reward';
    case 'reversal':
      return delta > 0 ? 'returned' : 'reversed';
  }
}

export function PointsEntryRow({
  entry,
}: {
  entry: PointsEntry;
}): ReactElement {
  const { t } = useTranslation('club');
  const { formatInteger, formatRelativeDay } = useFormatters();
  const kind = getEntryKind(entry);
  const isCredit = entry.delta > 0;

  return (
    <ListRow
      icon={ENTRY_ICONS[kind]}
      title={t(`history.kinds.${kind}`)}
      subtitle={[formatRelativeDay(entry.createdAt), entry.bookingReference]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Text
          variant="bodyStrong"
          color={isCredit ? 'primary' : 'text'}
          tabular
        >
          {`${isCredit ? '+' : '−'}${formatInteger(Math.abs(entry.delta))}`}
        </Text>
      }
    />
  );
}
