import type { Booking } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Section, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { useBookingDescription } from '../hooks/useBookingDescription';
import { useUpcomingBookings } from '../hooks/useBookingLists';
import { useStatusLabel } from '../hooks/useStatusLabel';

function TripCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const { title, subtitle, icon, artwork } = useBookingDescription(booking);
  const getStatusLabel = useStatusLabel(booking);
  const isAwaitingPickup =
    booking.status === 'confirmed' || booking.status === 'driver_assigned';

  return (
    <Card
      variant="inverse"
      onPress={() =>
        navigation.navigate('BookingOverview', { bookingId: booking.id })
      }
    >
      <VehicleImage {...artwork} style={styles.image} />
      <Badge
        tone="accent"
        icon={icon}
        label={
          isAwaitingPickup
            ? formatRelativeDateTime(booking.pickupAt)
            : getStatusLabel(booking.status)
        }
        style={styles.badge}
      />
      <View>
        <Text variant="headline" color="onInverse">
          {title}
        </Text>
        <Text
          variant="caption"
          color="onInverseSecondary"
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      </View>
      <View style={styles.link}>
        <Text variant="bodyStrong" color="onInverse">
          {t('nextTrip.view')}
        </Text>
        <Icon name="chevron-forward" size={16} color="onInverse" />
      </View>
    </Card>
  );
}

export function NextTripCard(): ReactElement | null {
  const { t } = useTranslation('bookings');
  const booking = useUpcomingBookings().data?.[0];

  if (!booking) {
    return null;
  }
  return (
    <Section
      title={t(
        booking.status === 'in_progress'
          ? 'nextTrip.currentTitle'
          : 'nextTrip.title',
      )}
    >
      <TripCard booking={booking} />
    </Section>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', right: -28, bottom: 0, width: 172 },
  badge: { alignSelf: 'flex-start' },
  subtitle: { maxWidth: '60%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
