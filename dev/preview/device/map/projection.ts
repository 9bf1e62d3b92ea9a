import type { Coordinates } from '@corsia/domain';
import { geoMercator } from 'd3-geo';

export type Point = [x: number, y: number];

/** World units: one unit is one degree of longitude. A zoom transform turns them into pixels. */
export function createProjection(): ReturnType<typeof geoMercator> {
  return geoMercator()
    .scale(180 / Math.PI)
    .translate([0, 0]);
}

const projection = createProjection();

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return projection([lng, lat]) ?? [NaN, NaN];
}

export function unprojectPoint(point: Point): Coordinates {
  const [lng, lat] = projection.invert?.(point) ?? [NaN, NaN];
  return { lat, lng };
}

export const WORLD_EXTENT: [Point, Point] = [
  projectCoordinates({ lat: 56, lng: 0 }),
  projectCoordinates({ lat: 24, lng: 25 }),
];
