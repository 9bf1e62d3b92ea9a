import { formatPlate, type TransferBooking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, LicencePlate, Text } from '@/components';
import { spacing } from '@/theme';

export function TransferDriverRow({
  driver,
}: {
  driver: NonNullable<TransferBooking['driver']>;
}): ReactElement {
  const { t } = useTranslation('transfer');

  return (
    <View style={styles.row}>
      <Avatar name={driver.firstName} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{driver.firstName}</Text>
        <Text variant="caption" color="textSecondary">
          {t('ride.yourChauffeur')}
        </Text>
      </View>
      <LicencePlate plate={formatPlate(driver.plate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
