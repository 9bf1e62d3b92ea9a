import type { ReactElement } from 'react';

import { Screen } from '@/components';
import { BookAgainCard } from '@/modules/bookAgain/components/BookAgainCard';
import { NextTripCard } from '@/modules/bookings/components/NextTripCard';
import { ResumeCheckoutCard } from '@/modules/checkout/components/ResumeCheckoutCard';
import { RentalSearchForm } from '@/modules/rental/components/RentalSearchForm';
import { SubscriptionForm } from '@/modules/subscription/components/SubscriptionForm';
import { TransferForm } from '@/modules/transfer/components/TransferForm';
import { selectHomeSegment } from '@/store/home.slice';
import { useAppSelector } from '@/store/hooks';

import { FleetSection } from '../components/FleetSection';
import { HomeHeader } from '../components/HomeHeader';

export function HomeScreen(): ReactElement {
  const segment = useAppSelector(selectHomeSegment);

  return (
    <Screen hero={<HomeHeader />}>
      {segment === 'rent' && <RentalSearchForm />}
      {(segment === 'chauffeur' || segment === 'minibus') && (
        <TransferForm key={segment} mode={segment} />
      )}
      {segment === 'subscription' && <SubscriptionForm />}
      <NextTripCard />
      <ResumeCheckoutCard />
      <BookAgainCard />
      {segment === 'rent' && <FleetSection />}
    </Screen>
  );
}
