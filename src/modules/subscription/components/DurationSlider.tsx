import {
  MAX_DURATION_DISCOUNT_PERCENT,
  MAX_SUBSCRIPTION_MONTHS,
  MIN_SUBSCRIPTION_MONTHS,
} from '@corsia/domain';
import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { sizes, spacing, useTheme } from '@/theme';

interface DurationSliderProps {
  months: number;
  onChange: (months: number) => void;
}

export function DurationSlider({
  months,
  onChange,
}: DurationSliderProps): ReactElement {
  const { t } = useTranslation('subscription');
  const { colors } = useTheme();
  // `value` is held during a drag, because a late update would pull the native thumb back.
  const [dragStartMonths, setDragStartMonths] = useState<number | null>(null);
  const durationText = t('months', { count: months });

  return (
    <View>
      <View style={styles.row}>
        <Text variant="overline" color="textSecondary">
          {t('form.duration')}
        </Text>
        <Text variant="bodyStrong" tabular>
          {durationText}
        </Text>
      </View>
      <Slider
        aria-label={t('form.duration')}
        aria-valuemin={MIN_SUBSCRIPTION_MONTHS}
        aria-valuemax={MAX_SUBSCRIPTION_MONTHS}
        aria-valuenow={months}
        aria-valuetext={durationText}
        minimumValue={MIN_SUBSCRIPTION_MONTHS}
        maximumValue={MAX_SUBSCRIPTION_MONTHS}
        step={1}
        value={dragStartMonths ?? months}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.primary}
        onSlidingStart={() => setDragStartMonths(months)}
        onValueChange={onChange}
        onSlidingComplete={() => setDragStartMonths(null)}
        style={styles.slider}
      />
      <View aria-hidden style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {MIN_SUBSCRIPTION_MONTHS}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('form.longestDuration', {
            months: MAX_SUBSCRIPTION_MONTHS,
            percent: MAX_DURATION_DISCOUNT_PERCENT,
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  slider: { height: sizes.touchTarget },
});
