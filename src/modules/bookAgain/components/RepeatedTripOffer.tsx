import { type Booking, sumAmounts } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  OfflineBanner,
  Screen,
  Skeleton,
  Text,
  TimeSlotRow,
  VehicleImage,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerClock } from '@/hooks/useServerClock';
import { listTripPriceLines } from '@/modules/checkout/checkoutTrip';
import { useStartCheckout } from '@/modules/checkout/hooks/useStartCheckout';
import { radii, spacing } from '@/theme';

import { useRepeatedTrip } from '../hooks/useRepeatedTrip';
import { useRepeatedTripDescription } from '../hooks/useRepeatedTripDescription';
import { listStartTimes, proposeStartTime } from '../utils/repeatedTrip';
import { RepeatedTripPrice } from './RepeatedTripPrice';
import { RepeatedTripSchedule } from './RepeatedTripSchedule';

export function RepeatedTripOffer({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation(['bookAgain', 'common']);
  const { formatDay, formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const startCheckout = useStartCheckout();
  const { title, subtitle, artwork } = useRepeatedTripDescription(booking);
  const [openedAt] = useState(useServerClock().getNowMs);
  const [startAt, setStartAt] = useState(() =>
    proposeStartTime(booking, openedAt),
  );
  const {
    data: trip,
    error,
    isLoading,
    refetch,
  } = useRepeatedTrip(booking, startAt);
  const startTimes = listStartTimes(booking, openedAt);

  function selectDay(day: string): void {
    setStartAt(startTimes.find(time => formatDay(time) === day) ?? startAt);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <OfflineBanner />
          {isOnline && error && !trip && (
            <Banner
              tone="error"
              message={getErrorMessage(error)}
              action={{
                label: t('common:actions.retry'),
                onPress: () => void refetch(),
              }}
            />
          )}
          {trip === null && (
            <Banner
              tone="warning"
              message={t(
                booking.type === 'rental' ? 'soldOut' : 'noInstantPrice',
              )}
            />
          )}
          <Button
            label={
              trip
                ? t('continue', {
                    price: formatPrice(sumAmounts(listTripPriceLines(trip))),
                  })
                : t('common:actions.continue')
            }
            busy={isLoading}
            disabled={!isOnline || !trip}
            onPress={() => trip && startCheckout(trip)}
          />
        </>
      }
    >
      <Card padded={false}>
        <VehicleImage {...artwork} showGradient style={styles.image} />
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Card>
      <View style={styles.dates}>
        <TimeSlotRow
          label={t('date')}
          slots={startTimes.map(formatDay)}
          value={formatDay(startAt)}
          onChange={selectDay}
        />
      </View>
      <RepeatedTripSchedule booking={booking} startAt={startAt} />
      {isLoading && <Skeleton height={96} radius={radii.card} />}
      {trip && <RepeatedTripPrice trip={trip} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { height: 132, padding: spacing.sm },
  texts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dates: { marginHorizontal: -spacing.gutter, marginTop: spacing.xs },
});
