import type { ReactElement } from 'react';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'textSecondary',
  primary: 'onPrimary',
  tonal: 'primary',
  onHeader: 'onInverse',
} satisfies Record<string, ColorName>;

export type IconButtonVariant = keyof typeof ICON_COLORS;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} size={21} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
