import { HOUR_MS, MIN_LEAD_HOURS } from '@corsia/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section } from '@/components';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import {
  checkoutActions,
  type CheckoutTrip,
  selectCheckoutTrip,
} from '@/store/checkout.slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { getTripPeriod } from '../checkoutTrip';
import { useCheckoutBooking } from '../hooks/useCheckoutBooking';
import { useOpenCheckout } from '../hooks/useStartCheckout';
import { useTripSummary } from '../hooks/useTripSummary';
import { TripSummaryCard } from './TripSummaryCard';

function ResumableTrip({ trip }: { trip: CheckoutTrip }): ReactElement | null {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const openCheckout = useOpenCheckout();
  const summary = useTripSummary(trip);
  const hasBookingDeadlinePassed = useHasElapsed(
    getTripPeriod(trip).pickupAt - MIN_LEAD_HOURS * HOUR_MS,
  );
  const isBooked = useCheckoutBooking() !== undefined;
  const isFocused = useIsFocused();

  // Home stays mounted beneath Checkout, which needs its trip until it has opened the booking.
  useEffect(() => {
    if (isBooked && isFocused) {
      dispatch(checkoutActions.clearCheckout());
    }
  }, [dispatch, isBooked, isFocused]);

  if (hasBookingDeadlinePassed) {
    return null;
  }
  return (
    <Section
      title={t('resume.title')}
      action={{
        label: t('resume.discard'),
        onPress: () => dispatch(checkoutActions.clearCheckout()),
      }}
    >
      <TripSummaryCard {...summary} />
      <Button
        variant="tonal"
        label={t('resume.action')}
        onPress={() => openCheckout(trip)}
      />
    </Section>
  );
}

export function ResumeCheckoutCard(): ReactElement | null {
  const trip = useAppSelector(selectCheckoutTrip);
  return trip && <ResumableTrip trip={trip} />;
}
