import type { Vehicle } from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components';
import { spacing } from '@/theme';

const FUEL_ICONS = {
  petrol: 'water-outline',
  diesel: 'water-outline',
  hybrid: 'leaf-outline',
  ev: 'flash-outline',
} as const;

interface VehicleFeaturesProps {
  vehicle: Vehicle;
  /** Further labels for the same row. */
  children?: ReactNode;
}

export function VehicleFeatures({
  vehicle,
  children,
}: VehicleFeaturesProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <View style={styles.row}>
      <IconLabel
        icon="people-outline"
        label={t('vehicle.seats', { count: vehicle.seats })}
      />
      <IconLabel
        icon="git-network-outline"
        label={t(`vehicle.transmission.${vehicle.transmission}`)}
      />
      <IconLabel
        icon={FUEL_ICONS[vehicle.fuel]}
        label={t(`vehicle.fuel.${vehicle.fuel}`)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    rowGap: spacing.xs,
  },
});
