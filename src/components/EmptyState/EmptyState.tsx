import type { IllustrationKey } from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { VehicleImage } from '../VehicleImage/VehicleImage';
import { useStyles } from './styles';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  illustrationKey?: IllustrationKey;
  action?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustrationKey,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {illustrationKey && (
        <View style={styles.artwork}>
          <View style={styles.artworkCircle} />
          <VehicleImage illustrationKey={illustrationKey} />
        </View>
      )}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={44} color="primary" />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}
