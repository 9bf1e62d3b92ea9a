import isPointInPolygon from 'point-in-polygon';

import { calculateGreatCircleKm, type Coordinates } from '../geo';

export interface Circle extends Coordinates {
  radiusKm: number;
}

/** In GeoJSON order. */
export type Polygon = [lng: number, lat: number][];

export function isInsideCircle(point: Coordinates, circle: Circle): boolean {
  return calculateGreatCircleKm(point, circle) <= circle.radiusKm;
}

export function isInsidePolygon(point: Coordinates, polygon: Polygon): boolean {
  return isPointInPolygon([point.lng, point.lat], polygon);
}
