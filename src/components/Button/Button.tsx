import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  plain: 'primary',
  destructive: 'error',
  floating: 'onInverse',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner in place of `icon` and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = disabled ? 'textSecondary' : CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!busy && icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
