import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { BookingContent } from '@/modules/bookings/components/BookingContent';
import { useBooking } from '@/modules/bookings/hooks/useBooking';
import type { RootScreenProps } from '@/navigation/types';

import { RepeatedTripOffer } from '../components/RepeatedTripOffer';

export function BookAgainScreen({
  route,
}: RootScreenProps<'BookAgain'>): ReactElement {
  const { t } = useTranslation('bookAgain');
  const bookingQuery = useBooking(route.params.bookingId);

  if (bookingQuery.data) {
    return <RepeatedTripOffer booking={bookingQuery.data} />;
  }
  return (
    <Screen title={t('title')}>
      <BookingContent query={bookingQuery}>{() => null}</BookingContent>
    </Screen>
  );
}
