import type { Coordinates } from '@corsia/domain';
import type { MapInsets, MapViewport } from '../map';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Points that stay free around the bounds, so that a marker at the edge keeps its label visible. */
export const VIEWPORT_PADDING = { top: 52, right: 64, bottom: 28, left: 64 };
export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

const KM_PER_LATITUDE_DEGREE = 111.2;
const MIN_FIT_RADIUS_KM = 0.3;
const ITALY_BOUNDS: MapBounds = {
  south: 36.6,
  west: 6.6,
  north: 47.1,
  east: 18.5,
};

function getBoundsAround(points: Coordinates[], radiusKm: number): MapBounds {
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const south = Math.min(...latitudes);
  const latRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos((south * Math.PI) / 180);

  return {
    south: south - latRadius,
    west: Math.min(...longitudes) - lngRadius,
    north: Math.max(...latitudes) + latRadius,
    east: Math.max(...longitudes) + lngRadius,
  };
}

export function getViewportBounds(viewport: MapViewport): MapBounds {
  if (viewport.kind === 'center') {
    return getBoundsAround([viewport.center], viewport.radiusKm);
  }
  return viewport.coordinates.length === 0
    ? ITALY_BOUNDS
    : getBoundsAround(viewport.coordinates, MIN_FIT_RADIUS_KM);
}
