import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface CardProps {
  variant?: 'outlined' | 'inverse' | 'elevated';
  padded?: boolean;
  selected?: boolean;
  /** Makes the whole card one control, so `children` must hold no other control. */
  onPress?: () => void;
  disabled?: boolean;
  role?: 'button' | 'radio';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  padded = true,
  selected = false,
  onPress,
  disabled = false,
  role = 'button',
  'aria-label': ariaLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    padded && styles.padded,
    selected && styles.selected,
    disabled && styles.disabled,
    style,
  ];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }

  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'radio' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}
