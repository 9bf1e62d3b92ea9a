import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { useStyles } from './styles';

export interface RouteStop {
  title: string;
  subtitle?: string;
}

interface RouteStopsProps {
  origin: RouteStop;
  destination: RouteStop;
}

export function RouteStops({
  origin,
  destination,
}: RouteStopsProps): ReactElement {
  const styles = useStyles();

  return (
    <View>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <View style={styles.originMarker} />
          <View style={styles.line} />
        </View>
        <View style={[styles.texts, styles.originTexts]}>
          <StopTexts {...origin} />
        </View>
      </View>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <View style={styles.destinationMarker} />
        </View>
        <View style={styles.texts}>
          <StopTexts {...destination} />
        </View>
      </View>
    </View>
  );
}

function StopTexts({ title, subtitle }: RouteStop): ReactElement {
  return (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );
}
