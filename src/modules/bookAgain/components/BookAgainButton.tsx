import type { Booking } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

export function BookAgainButton({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('bookAgain');
  const navigation = useNavigation();

  return (
    <Button
      icon="repeat"
      label={t('title')}
      onPress={() =>
        navigation.navigate('BookAgain', { bookingId: booking.id })
      }
    />
  );
}
