import type { RentalBooking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, showToast, Text } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { spacing } from '@/theme';

import { BookingStops } from './BookingStops';

/** The pickup and return, with the way to the branch that the customer needs next. */
export function RentalBranchCard({
  booking,
}: {
  booking: RentalBooking;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { externalApps } = useDevice();
  const branch = booking.handover ? booking.returnBranch : booking.pickupBranch;

  function reportOpenFailure(): void {
    showToast(t('detail.openFailed'), 'error');
  }

  return (
    <Card style={styles.card}>
      <BookingStops booking={booking} />
      {booking.isActive && (
        <>
          <Divider />
          <View>
            <Text variant="overline" color="textSecondary">
              {t(
                booking.handover
                  ? 'detail.returnAddress'
                  : 'detail.pickupAddress',
              )}
            </Text>
            <Text selectable>{branch.address}</Text>
          </View>
          <View style={styles.actions}>
            <Button
              variant="tonal"
              size="small"
              icon="navigate-outline"
              label={t('detail.directions')}
              style={styles.action}
              onPress={() =>
                void externalApps
                  .openDirections(branch)
                  .catch(reportOpenFailure)
              }
            />
            <Button
              variant="tonal"
              size="small"
              icon="call-outline"
              label={t('detail.call')}
              style={styles.action}
              onPress={() =>
                void externalApps
                  .openDialer(branch.phone)
                  .catch(reportOpenFailure)
              }
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
