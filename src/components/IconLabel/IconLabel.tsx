import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
