import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '@/theme';

import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface ProgressStepsProps {
  steps: readonly string[];
  currentIndex: number;
}

export function ProgressSteps({
  steps,
  currentIndex,
}: ProgressStepsProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progressStep', {
        step: currentIndex + 1,
        stepCount: steps.length,
        label: steps[currentIndex],
      })}
      style={styles.row}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && styles.reachedBar]}
          />
          <Text
            variant="micro"
            color={index === currentIndex ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}
