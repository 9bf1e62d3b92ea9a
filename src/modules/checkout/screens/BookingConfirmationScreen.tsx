import { type Booking, getPayableCents } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountRow,
  Button,
  Card,
  Divider,
  HeroHeader,
  IconButton,
  Screen,
  Text,
  VehicleImage,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { BookingContent } from '@/modules/bookings/components/BookingContent';
import { BookingStops } from '@/modules/bookings/components/BookingStops';
import { useBooking } from '@/modules/bookings/hooks/useBooking';
import { useBookingDescription } from '@/modules/bookings/hooks/useBookingDescription';
import { usePaymentMethodLabel } from '@/modules/bookings/hooks/usePaymentMethodLabel';
import { BookingNextSteps } from '@/modules/documents/components/BookingNextSteps';
import { DepositCardNotice } from '@/modules/wallet/components/DepositCardNotice';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { ConfirmationTick } from '../components/ConfirmationTick';

const CARD_OVERLAP = 80;

function ConfirmedTripCard({ booking }: { booking: Booking }): ReactElement {
  const { formatAmount } = useFormatters();
  const { artwork } = useBookingDescription(booking);
  const methodLabel = usePaymentMethodLabel(booking);

  return (
    <Card variant="elevated" padded={false}>
      <VehicleImage {...artwork} showGradient style={styles.image} />
      <View style={styles.details}>
        <BookingStops booking={booking} />
        <Divider />
        <AmountRow
          variant="total"
          label={methodLabel}
          value={formatAmount(getPayableCents(booking))}
        />
      </View>
    </Card>
  );
}

export function BookingConfirmationScreen({
  navigation,
  route,
}: RootScreenProps<'BookingConfirmation'>): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { bookingId } = route.params;
  const query = useBooking(bookingId);

  const hero = (
    <HeroHeader overlap={CARD_OVERLAP} style={styles.hero}>
      <View style={styles.closeButton}>
        <IconButton
          variant="onHeader"
          icon="close"
          label={t('common:actions.close')}
          onPress={() => navigation.popTo('Tabs')}
        />
      </View>
      <ConfirmationTick />
      <View>
        <Text role="heading" variant="display" color="onInverse" align="center">
          {t('confirmation.title')}
        </Text>
        {query.data && (
          <Text color="onInverseSecondary" align="center" selectable>
            {t('confirmation.reference', { reference: query.data.reference })}
          </Text>
        )}
      </View>
    </HeroHeader>
  );

  return (
    <Screen
      hero={hero}
      footer={
        <Button
          label={t('confirmation.viewBooking')}
          onPress={() => navigation.replace('BookingOverview', { bookingId })}
        />
      }
    >
      <BookingContent query={query}>
        {booking => (
          <>
            <ConfirmedTripCard booking={booking} />
            <DepositCardNotice booking={booking} />
            <BookingNextSteps booking={booking} />
          </>
        )}
      </BookingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingTop: spacing.gutter,
    paddingBottom: spacing.md,
  },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.gutter },
  image: { height: 132, padding: spacing.md },
  details: { gap: spacing.md, padding: spacing.lg },
});
