import {
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '@/device';
import { createRouteArc } from '@/device/mapParts/createRouteArc';
import { useTheme } from '@/theme';
import { getDrawingContext } from '../canvas';
import { createStreetTile } from './createStreetTile';
import { drawBaseMap } from './drawBaseMap';
import { PreviewMapMarker } from './PreviewMapMarker';
import { projectCoordinates, unprojectPoint } from './projection';
import { type MapSize, useMapCamera } from './useMapCamera';

const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  overflow: 'clip',
  isolation: 'isolate',
};

function MapSurface({
  size,
  ...props
}: MapViewProps & { size: MapSize }): ReactElement {
  const { markers, route = [], accessibilityLabel, onPress } = props;
  const { colors, map: palette } = useTheme();
  const surfaceRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const transform = useMapCamera(surfaceRef, size, props);
  const streetTile = useMemo(() => createStreetTile(palette), [palette]);
  const routePoints = createRouteArc(route).map(point =>
    transform.apply(projectCoordinates(point)),
  );

  useLayoutEffect(() => {
    if (canvasRef.current) {
      const context = getDrawingContext(canvasRef.current);
      const markerPoints = markers.map(marker =>
        transform.apply(projectCoordinates(marker.coordinates)),
      );
      context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
      drawBaseMap(context, {
        ...size,
        transform,
        palette,
        streetTile,
        markerPoints,
      });
    }
  }, [size, transform, palette, streetTile, markers]);

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.(
      unprojectPoint(transform.invert([clientX - left, clientY - top])),
    );
  }

  return (
    <div
      ref={surfaceRef}
      role="group"
      aria-label={accessibilityLabel}
      style={LAYER_STYLE}
      onClick={handleClick}
    >
      <canvas
        ref={canvasRef}
        width={size.width * devicePixelRatio}
        height={size.height * devicePixelRatio}
        style={LAYER_STYLE}
      />
      <svg aria-hidden style={LAYER_STYLE}>
        <polyline
          points={routePoints.join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1 10"
        />
      </svg>
      {markers.map(marker => (
        <PreviewMapMarker
          key={marker.id}
          marker={marker}
          transform={transform}
        />
      ))}
    </div>
  );
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize>();

  return (
    <View
      style={props.style}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <MapSurface {...props} size={size} />}
    </View>
  );
}
