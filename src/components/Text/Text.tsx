import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '@/theme';

import { styles } from './styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses equal-width digits, for prices and countdowns. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}
