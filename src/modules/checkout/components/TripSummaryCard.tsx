import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text, VehicleImage } from '@/components';
import type { BookingDescription } from '@/modules/bookings/hooks/useBookingDescription';
import { radii, spacing } from '@/theme';

export interface TripSummary extends Omit<BookingDescription, 'icon'> {
  schedule: string;
}

export function TripSummaryCard({
  title,
  subtitle,
  schedule,
  artwork,
}: TripSummary): ReactElement {
  return (
    <Card style={styles.card}>
      <VehicleImage {...artwork} showGradient style={styles.image} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {schedule}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  image: {
    width: '31%',
    height: 62,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
