import { type ApiError, hasErrorCode } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Says why Confirm was refused, with the way forward when trying again cannot help. */
export function CheckoutErrorBanner({
  error,
}: {
  error: ApiError;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const message = useErrorMessage()(error);

  if (hasErrorCode(error, 'sold_out')) {
    return (
      <Banner
        tone="error"
        message={message}
        action={{
          label: t('recovery.otherCars'),
          onPress: () =>
            navigation.navigate('RentalResults', undefined, { pop: true }),
        }}
      />
    );
  }
  if (hasErrorCode(error, 'pickup_too_soon', 'branch_closed')) {
    return (
      <Banner
        tone="error"
        message={message}
        action={{
          label: t('recovery.changeSearch'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
        }}
      />
    );
  }
  if (hasErrorCode(error, 'too_many_pending_bookings', 'quote_already_used')) {
    return (
      <Banner
        tone="error"
        message={message}
        action={{
          label: t('recovery.bookings'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true }),
        }}
      />
    );
  }
  return <Banner tone="error" message={message} />;
}
