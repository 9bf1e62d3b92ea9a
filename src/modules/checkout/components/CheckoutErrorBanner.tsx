import type { ApiError } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { CheckoutTrip } from '@/store/checkout.slice';
import { homeActions } from '@/store/home.slice';
import { useAppDispatch } from '@/store/hooks';
import { rentalSearchActions } from '@/store/rentalSearch.slice';

type Recovery = 'otherCars' | 'changeSearch' | 'bookings';

/** The refusals that another Confirm cannot resolve. */
const RECOVERY_BY_ERROR_CODE: Partial<Record<ApiError['code'], Recovery>> = {
  sold_out: 'otherCars',
  pickup_too_soon: 'changeSearch',
  branch_closed: 'changeSearch',
  too_many_pending_bookings: 'bookings',
  quote_already_used: 'bookings',
};

interface CheckoutErrorBannerProps {
  trip: CheckoutTrip;
  error: ApiError;
}

/** Says why Confirm was refused, with the way forward when trying again cannot help. */
export function CheckoutErrorBanner({
  trip,
  error,
}: CheckoutErrorBannerProps): ReactElement {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const recovery = RECOVERY_BY_ERROR_CODE[error.code];

  function startRecovery(): void {
    if (recovery === 'bookings') {
      navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true });
      return;
    }
    // A resumed or repeated rental can differ from the search that Home and the results show.
    if (trip.type === 'rental') {
      dispatch(rentalSearchActions.submitSearch(trip.search));
      dispatch(homeActions.setSegment('rent'));
    }
    if (recovery === 'otherCars') {
      navigation.navigate('RentalResults', undefined, { pop: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={
        recovery && { label: t(`recovery.${recovery}`), onPress: startRecovery }
      }
    />
  );
}
