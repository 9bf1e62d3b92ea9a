import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { type MapPressEvent, Polyline } from 'react-native-maps';
import { useReduceMotion, useTheme } from '@/theme';
import type { MapViewProps } from '../map';
import { createRouteArc } from '../mapParts/createRouteArc';
import {
  getViewportBounds,
  NO_INSETS,
  VIEWPORT_PADDING,
} from '../mapParts/getViewportBounds';
import { convertToLatLng, convertToRegion } from './mapCoordinates';
import { NativeMapMarker } from './NativeMapMarker';

const ROUTE_WIDTH = 4;
// Apple Maps measures the pattern in points, and Google Maps in pixels.
const ROUTE_DOT_PATTERN = Platform.select({ ios: [1, 10], default: [1, 20] });

function ThemedMapView({
  viewport,
  viewportRevision,
  markers,
  accessibilityLabel,
  route,
  insets = NO_INSETS,
  isInteractive = true,
  onPress,
  style,
}: MapViewProps): ReactElement {
  const { scheme, colors } = useTheme();
  const shouldReduceMotion = useReduceMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const bounds = getViewportBounds(viewport);
  const { south, west, north, east } = bounds;

  useEffect(() => {
    if (isReady) {
      mapRef.current?.fitToCoordinates(
        [
          { latitude: south, longitude: west },
          { latitude: north, longitude: east },
        ],
        { edgePadding: VIEWPORT_PADDING, animated: !shouldReduceMotion },
      );
    }
  }, [
    isReady,
    shouldReduceMotion,
    viewportRevision,
    insets.top,
    insets.bottom,
    south,
    west,
    north,
    east,
  ]);

  function handlePress({
    nativeEvent: { action, coordinate },
  }: MapPressEvent): void {
    // Android reports a press on a marker to the map as well.
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={style}
      accessibilityLabel={accessibilityLabel}
      userInterfaceStyle={scheme}
      initialRegion={convertToRegion(bounds)}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
    >
      {route && (
        <Polyline
          coordinates={createRouteArc(route).map(convertToLatLng)}
          strokeColor={colors.primary}
          strokeWidth={ROUTE_WIDTH}
          lineCap="round"
          lineDashPattern={ROUTE_DOT_PATTERN}
        />
      )}
      {markers.map(marker => (
        <NativeMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

/** Apple Maps on iOS and Google Maps on Android, which reads its colour scheme only on mount. */
export function NativeMapView(props: MapViewProps): ReactElement {
  return <ThemedMapView key={useTheme().scheme} {...props} />;
}
