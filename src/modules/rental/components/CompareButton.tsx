import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, showToast, useBottomInset } from '@/components';
import {
  MIN_COMPARED_VEHICLES,
  selectComparedVehicleIds,
} from '@/store/comparison.slice';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

export function CompareButton(): ReactElement | null {
  const { t } = useTranslation('rental');
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const vehicleCount = useAppSelector(selectComparedVehicleIds).length;

  if (vehicleCount === 0) {
    return null;
  }

  return (
    <Button
      variant="floating"
      icon="git-compare-outline"
      label={t('results.compareButton', { count: vehicleCount })}
      onPress={() =>
        vehicleCount < MIN_COMPARED_VEHICLES
          ? showToast(t('results.compareNeedsAnother'), 'info')
          : navigation.navigate('RentalCompare')
      }
      style={[styles.button, { bottom: bottomInset + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignSelf: 'center' },
});
