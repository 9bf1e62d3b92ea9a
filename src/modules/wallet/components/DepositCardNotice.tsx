import { type Booking, findChargeableCard } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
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
    <Banner
      tone="warning"
      icon="card-outline"
      title={t('deposit.title')}
      message={t('deposit.message', {
        deposit: formatPrice(booking.vehicle.depositCents),
      })}
      action={{
        label: t('addCard'),
        onPress: () => navigation.navigate('SavedCards'),
      }}
    />
  );
}
