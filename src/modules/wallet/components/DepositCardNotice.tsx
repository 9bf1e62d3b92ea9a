import { type Booking, findChargeableCard } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { useSavedCards } from '../hooks/useSavedCards';

/** Shown before the handover of a rental, when no saved card will be valid at pickup. */
export function DepositCardNotice({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const cards = useSavedCards().data;

  if (
    booking.type !== 'rental' ||
    booking.status !== 'confirmed' ||
    !cards ||
    findChargeableCard(cards, booking.pickupAt)
  ) {
    return null;
  }

  return (
    <ListGroup>
      <ListRow
        icon="card-outline"
        iconVariant="tile"
        title={t('deposit.title')}
        subtitle={t('deposit.message', {
          deposit: formatPrice(booking.vehicle.depositCents),
        })}
        onPress={() => navigation.navigate('SavedCards')}
      />
    </ListGroup>
  );
}
