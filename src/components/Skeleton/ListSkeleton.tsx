import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../ListGroup/ListGroup';
import { Skeleton } from './Skeleton';
import { useStyles } from './styles';

export function ListSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyles();

  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width="62%" height={14} />
            <Skeleton width="40%" height={11} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
