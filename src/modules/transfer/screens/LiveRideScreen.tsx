import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Skeleton } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { radii } from '@/theme';

import { TransferBookingLoader } from '../components/booking/TransferBookingLoader';
import { RideMap } from '../components/ride/RideMap';
import { RidePanel } from '../components/ride/RidePanel';

export function LiveRideScreen({
  route,
}: RootScreenProps<'LiveRide'>): ReactElement {
  const { t } = useTranslation('transfer');

  return (
    <TransferBookingLoader
      bookingId={route.params.bookingId}
      title={t('ride.title')}
      skeleton={
        <>
          <Skeleton height={340} radius={radii.card} />
          <Skeleton width="60%" height={28} />
          <Skeleton height={120} radius={radii.card} />
        </>
      }
    >
      {booking => (
        <Screen scrollable={false} padded={false}>
          <RideMap booking={booking} />
          <RidePanel booking={booking} />
        </Screen>
      )}
    </TransferBookingLoader>
  );
}
