import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './styles';

const TONE_COLORS = {
  success: { content: 'primary', background: 'primaryContainer' },
  warning: { content: 'warning', background: 'warningContainer' },
  error: { content: 'error', background: 'errorContainer' },
  neutral: { content: 'textSecondary', background: 'surfaceMuted' },
  accent: { content: 'accent', background: 'accentContainer' },
  surface: { content: 'text', background: 'surface' },
} satisfies Record<string, { content: ColorName; background: ColorName }>;

export type BadgeTone = keyof typeof TONE_COLORS;

export interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'success',
  icon,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, background } = TONE_COLORS[tone];

  // The row keeps the pill at its content width inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={content} />}
        <Text variant="label" color={content} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}
