import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useAnnouncement } from '../useAnnouncement';
import { styles } from './styles';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
