import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useRide } from '../../hooks/useRide';

export function RideEta({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const etaMin = useRide(bookingId).data?.etaMin;

  if (!etaMin) {
    return null;
  }
  return (
    <View
      accessible
      role="timer"
      aria-label={t('ride.eta', { minuteCount: etaMin })}
      style={styles.tile}
    >
      <Text variant="title" color="onPrimary" tabular>
        {etaMin}
      </Text>
      <Text variant="label" color="onPrimary">
        {t('ride.minuteUnit')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
}));
