import {
  calculateDelayMinutes,
  calculatePickupAfterLanding,
  type FlightStatus,
  getExpectedArrival,
  isRideLive,
  type TrackedFlight,
  type TransferBooking,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { type ColorName, spacing } from '@/theme';

import { useFlight } from '../../hooks/useFlight';

interface FlightCardProps {
  booking: TransferBooking;
  trackedFlight: TrackedFlight;
}

/** A booking can be stored or delivered without its flight, and its moved pickup then gives the delay. */
function inferFlightStatus(
  { pickupAt }: TransferBooking,
  { flightNumber, date, scheduledArrivalAt }: TrackedFlight,
): FlightStatus | null {
  const shiftMs = pickupAt - calculatePickupAfterLanding(scheduledArrivalAt);
  if (shiftMs === 0) {
    return null;
  }
  return {
    flightNumber,
    date,
    scheduledArr: scheduledArrivalAt,
    estimatedArr: scheduledArrivalAt + shiftMs,
    status: shiftMs > 0 ? 'delayed' : 'scheduled',
    terminal: null,
  };
}

export function FlightCard({
  booking,
  trackedFlight,
}: FlightCardProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatPrice, formatTime } = useFormatters();
  const flight =
    useFlight(trackedFlight.id).data ??
    inferFlightStatus(booking, trackedFlight);
  const { flightNumber, scheduledArrivalAt } = trackedFlight;
  const isCancelled = booking.isFlightCancelled;
  const hasNewArrival =
    flight && !isCancelled && calculateDelayMinutes(flight) !== 0;
  const hasNewPickup =
    booking.pickupAt !== calculatePickupAfterLanding(scheduledArrivalAt);

  function describeStatus(status: FlightStatus): string {
    const delayMinutes = calculateDelayMinutes(status);
    if (status.status === 'landed' || delayMinutes === 0) {
      return t(`flight.states.${status.status}`);
    }
    return t(delayMinutes > 0 ? 'flight.late' : 'flight.early', {
      minuteCount: Math.abs(delayMinutes),
    });
  }

  function describeConsequence(): string {
    if (isCancelled) {
      return t(
        isRideLive(booking)
          ? 'flight.cancelledUnderWayNote'
          : 'flight.cancelledNote',
      );
    }
    return hasNewPickup
      ? t('flight.movedNote', { price: formatPrice(booking.totalCents) })
      : t('flight.trackingNote');
  }

  return (
    <Card variant="inverse">
      <View style={styles.heading}>
        <Icon name="airplane" size={18} color="onInverse" />
        <Text
          role="heading"
          variant="bodyStrong"
          color="onInverse"
          style={styles.title}
        >
          {flight?.terminal
            ? t('flight.titleWithTerminal', {
                flightNumber,
                terminal: flight.terminal,
              })
            : flightNumber}
        </Text>
        {isCancelled ? (
          <Badge tone="error" label={t('flight.states.cancelled')} />
        ) : (
          <Badge
            tone="accent"
            label={flight ? describeStatus(flight) : t('flight.tracked')}
          />
        )}
      </View>
      <View style={styles.times}>
        <FlightTime
          label={t('flight.scheduled')}
          time={formatTime(flight?.scheduledArr ?? scheduledArrivalAt)}
          isObsolete={isCancelled || Boolean(hasNewArrival)}
        />
        {hasNewArrival && (
          <FlightTime
            label={t(
              flight.status === 'landed'
                ? 'flight.states.landed'
                : 'flight.expected',
            )}
            time={formatTime(getExpectedArrival(flight))}
          />
        )}
        {!isCancelled && (
          <FlightTime
            label={t(hasNewPickup ? 'flight.newPickup' : 'flight.pickup')}
            time={formatTime(booking.pickupAt)}
            color="accent"
          />
        )}
      </View>
      {booking.isActive && (
        <Text aria-live="polite" variant="caption" color="onInverseSecondary">
          {describeConsequence()}
        </Text>
      )}
    </Card>
  );
}

interface FlightTimeProps {
  label: string;
  time: string;
  color?: ColorName;
  isObsolete?: boolean;
}

function FlightTime({
  label,
  time,
  color = 'onInverse',
  isObsolete = false,
}: FlightTimeProps): ReactElement {
  return (
    <View accessible>
      <Text variant="overline" color="onInverseSecondary">
        {label}
      </Text>
      <Text
        variant="headline"
        tabular
        color={isObsolete ? 'onInverseSecondary' : color}
        style={isObsolete && styles.obsolete}
      >
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    marginVertical: spacing.xs,
  },
  obsolete: { textDecorationLine: 'line-through' },
});
