import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type MapMarker as LibraryMarker, Marker } from 'react-native-maps';
import { useReduceMotion } from '@/theme';
import type { MapMarker } from '../map';
import { DRIVER_ANIMATION_MS, MapMarkerView } from '../mapParts/MapMarkerView';
import { convertToLatLng } from './mapCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapMarker({
  marker,
}: {
  marker: MapMarker;
}): ReactElement {
  const markerRef = useRef<LibraryMarker>(null);
  const shouldReduceMotion = useReduceMotion();
  const isDriver = marker.kind === 'driver';
  const { lat, lng } = marker.coordinates;
  // A driver's `coordinate` prop stays at its first value: a new one would skip the animation.
  const [initialCoordinates] = useState(marker.coordinates);

  useEffect(() => {
    if (isDriver) {
      markerRef.current?.animateMarkerToCoordinate(
        convertToLatLng({ lat, lng }),
        shouldReduceMotion ? 0 : DRIVER_ANIMATION_MS,
      );
    }
  }, [isDriver, shouldReduceMotion, lat, lng]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={convertToLatLng(
        isDriver ? initialCoordinates : marker.coordinates,
      )}
      anchor={CENTER_ANCHOR}
      zIndex={isDriver || marker.isSelected ? 1 : 0}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={marker.onPress}
    >
      <MapMarkerView marker={marker} />
    </Marker>
  );
}
