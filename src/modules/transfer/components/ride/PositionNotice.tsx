import { MINUTE_MS, SECOND_MS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner, StaleDataBanner } from '@/components';
import { useDataAge } from '@/hooks/useDataAge';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { useRide } from '../../hooks/useRide';

const STALE_POSITION_MS = 2 * MINUTE_MS;
const AGE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

function PositionAge({
  updatedAt,
}: {
  updatedAt: number;
}): ReactElement | null {
  const { t } = useTranslation('transfer');
  const age = useDataAge(updatedAt);
  const isStale =
    useNow(AGE_CHECK_INTERVAL_MS) - updatedAt >= STALE_POSITION_MS;

  return isStale ? (
    <Banner tone="warning" message={t('ride.lastKnownPosition', { age })} />
  ) : null;
}

/** Says when the marker is missing or may be outdated. */
export function PositionNotice({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const isOnline = useIsOnline();
  const rideQuery = useRide(bookingId);
  const ride = rideQuery.data;

  if (!ride || ride.driverLat === null) {
    if (!isOnline) {
      return <OfflineBanner />;
    }
    return rideQuery.isStale ? (
      <Banner tone="error" message={t('ride.positionUnavailable')} />
    ) : (
      <Banner icon="navigate-outline" message={t('ride.waitingForPosition')} />
    );
  }
  return rideQuery.isStale ? (
    <StaleDataBanner query={{ ...rideQuery, updatedAt: ride.updatedAt }} />
  ) : (
    <PositionAge updatedAt={ride.updatedAt} />
  );
}
