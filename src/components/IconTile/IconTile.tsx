import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon/Icon';
import { useStyles } from './styles';

export function IconTile({ name }: { name: IconName }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Icon name={name} color="primary" />
    </View>
  );
}
