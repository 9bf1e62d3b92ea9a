import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'tonal' | 'primary';
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = 44,
  variant = 'tonal',
}: AvatarProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[styles.circle, styles[variant], { width: size, height: size }]}
    >
      <Text
        variant={size > 48 ? 'title' : 'bodyStrong'}
        color={variant === 'tonal' ? 'primary' : 'onPrimary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
