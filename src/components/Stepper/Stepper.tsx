import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { FormCell } from '../FormCard/FormCard';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation('common');

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    // VoiceOver ignores `aria-live`.
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <FormCell>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          variant="tonal"
          label={t('stepper.decrease', { label })}
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="headline" tabular>
          {value}
        </Text>
        <IconButton
          icon="add"
          variant="tonal"
          label={t('stepper.increase', { label })}
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </FormCell>
  );
}
