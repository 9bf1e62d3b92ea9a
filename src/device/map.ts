import type { Coordinates } from '@corsia/domain';
import type { StyleProp, ViewStyle } from 'react-native';

export type MapMarkerKind =
  'branch' | 'origin' | 'destination' | 'driver' | 'pin';

export interface MapMarker {
  id: string;
  /** A `driver` marker animates to new coordinates, unless Reduce Motion is on. */
  kind: MapMarkerKind;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Text that is drawn beside the marker. */
  label?: string;
  /** Drawn in a `branch` marker that stands for several branches. */
  branchCount?: number;
  isSelected?: boolean;
  onPress?: () => void;
}

export type MapViewport =
  | { kind: 'fit'; coordinates: Coordinates[] }
  | { kind: 'center'; center: Coordinates; radiusKm: number };

export interface MapInsets {
  top: number;
  bottom: number;
}

/** The map follows the app's light or dark theme. */
export interface MapViewProps {
  /** Compared by value: the camera moves only when it changes, so a customer's pan is kept. */
  viewport: MapViewport;
  /** A new value moves the camera back to `viewport`, for a "recentre" button. */
  viewportRevision?: number;
  markers: MapMarker[];
  accessibilityLabel: string;
  /** Drawn as a dotted arc from each point to the next. */
  route?: Coordinates[];
  /** Points that a header or a panel covers. The viewport is framed in the remainder. */
  insets?: MapInsets;
  /** False disables panning and zooming, for a map inside a scrolling screen. Defaults to true. */
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}
