import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { useStyles } from './styles';

export function LicencePlate({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={t('licencePlate', { plate })}
      style={styles.plate}
    >
      <View style={styles.band} />
      <Text variant="bodyStrong" color="plateText" style={styles.number}>
        {plate}
      </Text>
      <View style={styles.band} />
    </View>
  );
}
