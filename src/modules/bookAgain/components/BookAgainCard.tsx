import { type Booking, HOUR_MS } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, Section, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { usePastBookings } from '@/modules/bookings/hooks/useBookingLists';

import { useRepeatedTripDescription } from '../hooks/useRepeatedTripDescription';
import { proposeStartTime } from '../utils/repeatedTrip';

function ProposedTrip({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookAgain');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { title, subtitle, artwork } = useRepeatedTripDescription(booking);
  const schedule = formatDateTime(proposeStartTime(booking, useNow(HOUR_MS)));

  return (
    <Section title={t('title')}>
      <ListGroup>
        <ListRow
          leading={<VehicleImage {...artwork} style={styles.image} />}
          title={title}
          subtitle={`${subtitle}\n${schedule}`}
          onPress={() =>
            navigation.navigate('BookAgain', { bookingId: booking.id })
          }
        />
      </ListGroup>
    </Section>
  );
}

/** Proposes the latest completed trip. Renders nothing when there is none. */
export function BookAgainCard(): ReactElement | null {
  const booking = usePastBookings().data?.find(
    ({ status }) => status === 'completed',
  );
  return booking ? <ProposedTrip booking={booking} /> : null;
}

const styles = StyleSheet.create({ image: { width: 80 } });
