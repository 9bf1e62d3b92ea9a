import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { styles } from './styles';

interface AmountRowProps {
  label: string;
  /** The formatted amount. */
  value: string;
  variant?: 'regular' | 'total' | 'discount';
}

export function AmountRow({
  label,
  value,
  variant = 'regular',
}: AmountRowProps): ReactElement {
  const isTotal = variant === 'total';

  return (
    <View accessible style={styles.row}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'bodyStrong' : 'bodyMedium'}
        color={variant === 'discount' ? 'primary' : 'text'}
        align="right"
        tabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}
