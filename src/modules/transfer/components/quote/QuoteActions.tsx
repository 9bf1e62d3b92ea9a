import type { ClassOffer, Quote } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OfflineBanner } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartCheckout } from '@/modules/checkout/hooks/useStartCheckout';

import { RequoteButton } from './RequoteButton';

interface QuoteActionsProps {
  quote: Quote;
  offer: ClassOffer;
  isExpired: boolean;
  onRequote: (quote: Quote) => void;
}

export function QuoteActions({
  quote,
  offer,
  isExpired,
  onRequote,
}: QuoteActionsProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const startCheckout = useStartCheckout();
  const isOnline = useIsOnline();
  const { bookingId } = quote;
  const { vehicleClass, totalCents } = offer;

  if (bookingId) {
    return (
      <Button
        label={t('quote.viewBooking')}
        onPress={() => navigation.navigate('BookingOverview', { bookingId })}
      />
    );
  }
  if (isExpired) {
    return <RequoteButton quote={quote} onRequote={onRequote} />;
  }
  return (
    <>
      <OfflineBanner />
      <Button
        label={t('quote.continue', {
          vehicleClass: t(`classes.${vehicleClass}`),
          price: formatPrice(totalCents),
        })}
        disabled={!isOnline}
        onPress={() => startCheckout({ type: 'transfer', quote, vehicleClass })}
      />
    </>
  );
}
