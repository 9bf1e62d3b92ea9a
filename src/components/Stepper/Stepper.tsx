import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
          onPress={() => onChange(value - 1)}
        />
        <Text aria-live="polite" variant="headline" tabular>
          {value}
        </Text>
        <IconButton
          icon="add"
          variant="tonal"
          label={t('stepper.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FormCell>
  );
}
