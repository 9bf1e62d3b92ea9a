import { type Booking, formatCardLabel } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

export function usePaymentMethodLabel({
  card,
  paymentMethod,
}: Booking): string {
  const { t } = useTranslation('bookings');
  return card && paymentMethod === 'card'
    ? formatCardLabel(card)
    : t(`paymentMethod.${paymentMethod}`);
}
