import { select } from 'd3-selection';
import {
  type D3ZoomEvent,
  zoom,
  zoomIdentity,
  type ZoomTransform,
} from 'd3-zoom';
import { type RefObject, useEffect, useMemo, useState } from 'react';
import type { MapViewProps } from '@/device';
import {
  getViewportBounds,
  NO_INSETS,
  VIEWPORT_PADDING,
} from '@/device/mapParts/getViewportBounds';
import { projectCoordinates, WORLD_EXTENT } from './projection';

export interface MapSize {
  width: number;
  height: number;
}

const MIN_SCALE = 22;
const MAX_SCALE = 60_000;
const MIN_FRAME_PIXELS = 40;

function frameViewport(
  { viewport, insets = NO_INSETS }: MapViewProps,
  size: MapSize,
): ZoomTransform {
  const bounds = getViewportBounds(viewport);
  const [left, top] = projectCoordinates({
    lat: bounds.north,
    lng: bounds.west,
  });
  const [right, bottom] = projectCoordinates({
    lat: bounds.south,
    lng: bounds.east,
  });
  const frameTop = insets.top + VIEWPORT_PADDING.top;
  const frameBottom = size.height - insets.bottom - VIEWPORT_PADDING.bottom;
  const frameWidth =
    size.width - VIEWPORT_PADDING.left - VIEWPORT_PADDING.right;

  return zoomIdentity
    .translate(size.width / 2, (frameTop + frameBottom) / 2)
    .scale(
      Math.min(
        Math.max(MIN_FRAME_PIXELS, frameWidth) / (right - left),
        Math.max(MIN_FRAME_PIXELS, frameBottom - frameTop) / (bottom - top),
      ),
    )
    .translate(-(left + right) / 2, -(top + bottom) / 2);
}

/** The transform from world units to pixels: the viewport, and then the customer's pans and zooms. */
export function useMapCamera(
  elementRef: RefObject<HTMLDivElement | null>,
  size: MapSize,
  props: MapViewProps,
): ZoomTransform {
  const { viewportRevision, isInteractive = true } = props;
  const framedTransform = frameViewport(props, size);
  const { x, y, k } = framedTransform;
  const [transform, setTransform] = useState(framedTransform);
  const zoomBehavior = useMemo(
    () =>
      zoom<HTMLDivElement, unknown>()
        .scaleExtent([MIN_SCALE, MAX_SCALE])
        .translateExtent(WORLD_EXTENT)
        .clickDistance(6)
        .on('zoom', (event: D3ZoomEvent<HTMLDivElement, unknown>) =>
          setTransform(event.transform),
        ),
    [],
  );

  useEffect(() => {
    if (!elementRef.current) {
      return undefined;
    }
    const selection = select(elementRef.current);
    if (isInteractive) {
      zoomBehavior(selection);
    }
    zoomBehavior.transform(selection, zoomIdentity.translate(x, y).scale(k));
    return () => {
      selection.on('.zoom', null);
    };
  }, [elementRef, zoomBehavior, isInteractive, viewportRevision, x, y, k]);

  return transform;
}
