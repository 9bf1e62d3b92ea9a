import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import type { MapMarker } from '../map';
import { useStyles } from './styles';

/** A whole number of seconds: react-native-maps truncates the duration to seconds on iOS. */
export const DRIVER_ANIMATION_MS = 1000;

function MarkerSymbol({
  kind,
  branchCount,
  isSelected,
}: MapMarker): ReactElement {
  const styles = useStyles();
  const branchColor = isSelected ? 'onPrimary' : 'primary';

  switch (kind) {
    case 'origin':
      return <View style={styles.origin} />;
    case 'destination':
      return <View style={styles.destination} />;
    case 'driver':
      return (
        <View style={styles.driver}>
          <View style={styles.halo} />
          <View style={[styles.disc, styles.filledDisc]}>
            <Icon name="car" size={19} color="onPrimary" />
          </View>
        </View>
      );
    case 'branch':
      return (
        <View
          style={[
            styles.disc,
            isSelected ? styles.filledDisc : styles.outlinedDisc,
          ]}
        >
          {branchCount === undefined ? (
            <Icon name="key" size={15} color={branchColor} />
          ) : (
            <Text
              variant="bodyStrong"
              color={branchColor}
              allowFontScaling={false}
            >
              {branchCount}
            </Text>
          )}
        </View>
      );
    case 'pin':
      return (
        <View style={styles.pin}>
          <Icon name="location" size={40} color="primary" />
        </View>
      );
  }
}

/** The view's centre is the marker's position, which is the default anchor of Apple Maps. */
export function MapMarkerView({ marker }: { marker: MapMarker }): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.marker,
        marker.label !== undefined && styles.labelledMarker,
      ]}
    >
      {marker.label !== undefined && (
        <View style={styles.label}>
          <Text variant="label" numberOfLines={1} allowFontScaling={false}>
            {marker.label}
          </Text>
        </View>
      )}
      <MarkerSymbol {...marker} />
    </View>
  );
}
