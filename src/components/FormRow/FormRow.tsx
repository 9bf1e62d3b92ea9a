import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../FieldError/FieldError';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface FormRowProps {
  label: string;
  value: string | undefined;
  onPress: () => void;
  icon?: IconName;
  /** A second line under `value`. */
  detail?: string;
  placeholder?: string;
  error?: string;
  showChevron?: boolean;
  /** A separate control that replaces the chevron. */
  trailing?: ReactNode;
}

/** A field whose value is chosen on another screen or in a sheet. */
export function FormRow({
  label,
  value,
  onPress,
  icon,
  detail,
  placeholder,
  error,
  showChevron = true,
  trailing,
}: FormRowProps): ReactElement {
  const displayedValue = value ?? placeholder;
  const hasError = error !== undefined;

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={[label, displayedValue, detail]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onPress()}
          style={styles.field}
        >
          {icon && <Icon name={icon} color={hasError ? 'error' : 'primary'} />}
          <View style={styles.texts}>
            <Text
              variant="overline"
              color={hasError ? 'error' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
            <Text
              variant={value === undefined ? 'body' : 'bodyStrong'}
              color={value === undefined ? 'textSecondary' : 'text'}
              numberOfLines={2}
            >
              {displayedValue}
            </Text>
            {detail !== undefined && (
              <Text color="textSecondary">{detail}</Text>
            )}
          </View>
          {showChevron && !trailing && (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </Touchable>
        {trailing}
      </View>
      {hasError && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
