import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { Badge, type BadgeProps } from '../Badge/Badge';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { ListRowAccessory, type AccessoryType } from './ListRowAccessory';
import { useStyles } from './styles';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconVariant?: 'plain' | 'tile';
  iconColor?: ColorName;
  leading?: ReactNode;
  value?: string;
  badge?: BadgeProps;
  /** May hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** `switch`, `radio` and `checkbox` give the whole row that role, with the state `checked`. */
  accessory?: AccessoryType;
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconVariant = 'plain',
  iconColor = 'primary',
  leading,
  value,
  badge,
  trailing,
  onPress,
  destructive = false,
  accessory = onPress && !destructive ? 'chevron' : 'none',
  checked = false,
  disabled = false,
  busy = false,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCheckable = accessory !== 'chevron' && accessory !== 'none';

  const content = (
    <>
      {leading}
      {icon && iconVariant === 'tile' && <IconTile name={icon} />}
      {icon && iconVariant === 'plain' && (
        <Icon name={icon} size={22} color={destructive ? 'error' : iconColor} />
      )}
      <View style={styles.texts}>
        <Text
          variant={iconVariant === 'tile' ? 'bodyStrong' : 'bodyMedium'}
          color={destructive ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {badge && <Badge {...badge} />}
      {trailing}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <ListRowAccessory type={accessory} checked={checked} />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Touchable
      role={isCheckable ? accessory : 'button'}
      aria-label={[title, subtitle, value, badge?.label]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isCheckable ? checked : undefined}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}
