import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

import { FieldError } from '../FieldError/FieldError';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';
import { useScrollAboveKeyboard } from './useScrollAboveKeyboard';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers only, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useScrollAboveKeyboard(isFocused);
  const hasError = error !== undefined;

  return (
    <View ref={fieldRef} style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="captionMedium" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          hasError && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !hasError && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
