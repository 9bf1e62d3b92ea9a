import {
  calculateSchedule,
  FREE_CANCELLATION_HOURS,
  getFreeCancellationEndsAt,
  getScheduledAt,
  type TransferBooking,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  Banner,
  Button,
  Card,
  Divider,
  ListGroup,
  RequestNotice,
  Screen,
  showToast,
  Skeleton,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOperation } from '@/hooks/useOperation';
import { useServerClock } from '@/hooks/useServerClock';
import { useCacheBooking } from '@/modules/bookings/hooks/useBooking';
import type { RootScreenProps } from '@/navigation/types';
import { radii } from '@/theme';

import { TransferBookingLoader } from '../components/booking/TransferBookingLoader';
import { FlightNumberField } from '../components/form/FlightNumberField';
import { ScheduleFields } from '../components/form/ScheduleFields';
import { useSchedule } from '../hooks/useSchedule';

export function TransferTimeChangeScreen({
  route,
}: RootScreenProps<'TransferTimeChange'>): ReactElement {
  const { t } = useTranslation('transfer');

  return (
    <TransferBookingLoader
      bookingId={route.params.bookingId}
      title={t('timeChange.title')}
      skeleton={<Skeleton height={120} radius={radii.card} />}
    >
      {booking => <TimeChangeForm booking={booking} />}
    </TransferBookingLoader>
  );
}

function TimeChangeForm({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement {
  const { trip } = booking;
  const { t } = useTranslation('transfer');
  const { formatDateTime, formatPrice } = useFormatters();
  const navigation = useNavigation();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const cacheBooking = useCacheBooking();
  const timeChange = useOperation('changeTransferTime');
  const [choice, setChoice] = useState({
    scheduledAt: getScheduledAt(booking),
    flightNumber: trip.flightNumber,
  });
  const schedule = useSchedule({
    ...choice,
    isArrival: trip.scheduledArrivalAt !== null,
  });

  const { scheduledAt, flightNumber } = schedule;
  const { pickupAt } = calculateSchedule(schedule, schedule.isArrival);
  const isChanged =
    scheduledAt !== getScheduledAt(booking) ||
    flightNumber !== trip.flightNumber;
  const isValid = !schedule.timeError && !schedule.flightError;

  function saveChange(): void {
    timeChange.mutate(
      { bookingId: booking.id, scheduledAt, flightNumber },
      {
        onSuccess: changedBooking => {
          cacheBooking(changedBooking);
          showToast(
            t('timeChange.saved', {
              pickup: formatDateTime(changedBooking.pickupAt),
            }),
            'success',
          );
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title={t(
        booking.isFlightCancelled
          ? 'timeChange.flightTitle'
          : 'timeChange.title',
      )}
      footer={
        <>
          <RequestNotice error={timeChange.error} />
          <Button
            label={t('timeChange.save')}
            busy={timeChange.isPending || schedule.isLookingUpFlight}
            disabled={!isChanged || !isValid || !isOnline}
            onPress={saveChange}
          />
        </>
      }
    >
      <ListGroup>
        <ScheduleFields
          schedule={schedule}
          onChange={changedAt =>
            setChoice({ ...choice, scheduledAt: changedAt })
          }
        />
        {trip.airportCode && (
          <FlightNumberField
            schedule={schedule}
            onChange={changedNumber =>
              setChoice({ ...choice, flightNumber: changedNumber })
            }
          />
        )}
      </ListGroup>
      <Card>
        <AmountRow
          label={t('timeChange.currentPickup')}
          value={formatDateTime(booking.pickupAt)}
        />
        {isChanged && (
          <>
            <Divider />
            <AmountRow
              variant="total"
              label={t('timeChange.newPickup')}
              value={formatDateTime(pickupAt)}
            />
          </>
        )}
      </Card>
      <Banner
        tone="success"
        message={t('timeChange.free', {
          price: formatPrice(booking.totalCents),
        })}
      />
      {isChanged && getFreeCancellationEndsAt(pickupAt) < clock.getNowMs() && (
        <Banner
          tone="warning"
          message={t('timeChange.lastChange', {
            hourCount: FREE_CANCELLATION_HOURS,
          })}
        />
      )}
    </Screen>
  );
}
