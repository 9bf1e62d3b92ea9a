import type { CSSProperties, ReactElement } from 'react';
import type { ZoomTransform } from 'd3-zoom';
import type { MapMarker } from '@/device';
import {
  DRIVER_ANIMATION_MS,
  MapMarkerView,
} from '@/device/mapParts/MapMarkerView';
import { useReduceMotion } from '@/theme';
import { projectCoordinates } from './projection';

import './marker.css';

interface PreviewMapMarkerProps {
  marker: MapMarker;
  transform: ZoomTransform;
}

export function PreviewMapMarker({
  marker,
  transform,
}: PreviewMapMarkerProps): ReactElement {
  const isAnimated = !useReduceMotion() && marker.kind === 'driver';
  const [x, y] = projectCoordinates(marker.coordinates);
  const style = {
    '--world-x': x,
    '--world-y': y,
    left: `calc(var(--world-x) * ${transform.k}px + ${transform.x}px)`,
    top: `calc(var(--world-y) * ${transform.k}px + ${transform.y}px)`,
    zIndex: marker.kind === 'driver' || marker.isSelected ? 1 : 0,
    transitionDuration: `${isAnimated ? DRIVER_ANIMATION_MS : 0}ms`,
  } as CSSProperties;
  const props = {
    className: 'map-marker',
    'aria-label': marker.accessibilityLabel,
    style,
  };
  const view = <MapMarkerView marker={marker} />;

  return marker.onPress ? (
    <button
      {...props}
      type="button"
      onClick={event => {
        event.stopPropagation();
        marker.onPress?.();
      }}
    >
      {view}
    </button>
  ) : (
    <div {...props} role="img">
      {view}
    </div>
  );
}
