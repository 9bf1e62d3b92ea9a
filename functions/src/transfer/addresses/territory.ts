import {
  calculateGreatCircleKm,
  type Circle,
  type Coordinates,
  isInsideCircle,
  isInsidePolygon,
  type Polygon,
} from '@corsia/domain';

import { findNearestTown, type Geography } from './geography';

/** Two points are joined by road only within `mainland`, `sicily` or `sardinia`. */
export type Territory =
  | 'mainland'
  | 'sicily'
  | 'sardinia'
  | 'minor_island'
  | 'car_free_venice'
  | 'abroad';

// The outlines are accurate to about a kilometre, so the distance to a town corrects them.
const BORDER_TOLERANCE_KM = 0.5;
const COAST_TOLERANCE_KM = 8;

/** The historic centre, Giudecca, Murano and Burano. Piazzale Roma and the cruise terminal lie outside. */
// prettier-ignore
const CAR_FREE_VENICE: Polygon = [
  [12.312, 45.42], [12.312, 45.43], [12.3203, 45.4335], [12.3203, 45.4395], [12.316, 45.444],
  [12.316, 45.452], [12.35, 45.468], [12.41, 45.505], [12.43, 45.5], [12.425, 45.478],
  [12.37, 45.44], [12.366, 45.422],
];

// prettier-ignore
const MINOR_ISLANDS: (Circle & { name: string })[] = [
  { name: 'Capri', lat: 40.55, lng: 14.23, radiusKm: 4.5 },
  { name: 'Ischia', lat: 40.73, lng: 13.9, radiusKm: 7 },
  { name: 'Procida', lat: 40.757, lng: 14.015, radiusKm: 2.6 },
  { name: 'Pontine Islands', lat: 40.87, lng: 13.15, radiusKm: 30 },
  { name: 'Elba', lat: 42.76, lng: 10.27, radiusKm: 19 },
  { name: 'Giglio', lat: 42.355, lng: 10.9, radiusKm: 6 },
  { name: 'Capraia', lat: 43.04, lng: 9.82, radiusKm: 6 },
  { name: 'Tremiti', lat: 42.12, lng: 15.5, radiusKm: 5 },
  { name: 'Aeolian Islands', lat: 38.68, lng: 14.83, radiusKm: 46 },
  { name: 'Ustica', lat: 38.705, lng: 13.18, radiusKm: 4 },
  { name: 'Egadi', lat: 37.96, lng: 12.21, radiusKm: 17 },
  { name: 'Pantelleria', lat: 36.79, lng: 11.99, radiusKm: 10 },
  { name: 'Pelagie', lat: 35.68, lng: 12.72, radiusKm: 30 },
  { name: 'La Maddalena', lat: 41.24, lng: 9.43, radiusKm: 5 },
  { name: 'San Pietro', lat: 39.14, lng: 8.27, radiusKm: 5.5 },
  { name: 'Monte Isola', lat: 45.708, lng: 10.085, radiusKm: 1.4 },
  { name: 'Lido di Venezia', lat: 45.405, lng: 12.365, radiusKm: 3.5 },
  { name: 'Malamocco', lat: 45.36, lng: 12.33, radiusKm: 3.5 },
  { name: 'Pellestrina', lat: 45.29, lng: 12.305, radiusKm: 4.5 },
];

const ISLAND_REGIONS: Record<string, Territory> = {
  Sicilia: 'sicily',
  Sardegna: 'sardinia',
};

function isInItaly(
  { italy, neighbours }: Geography,
  point: Coordinates,
  townDistanceKm: number,
): boolean {
  if (townDistanceKm <= BORDER_TOLERANCE_KM) {
    return true;
  }
  if (neighbours.some(outline => isInsidePolygon(point, outline))) {
    return false;
  }
  return (
    townDistanceKm <= COAST_TOLERANCE_KM ||
    italy.some(outline => isInsidePolygon(point, outline))
  );
}

export function findTerritory(
  geography: Geography,
  point: Coordinates,
): Territory {
  if (isInsidePolygon(point, CAR_FREE_VENICE)) {
    return 'car_free_venice';
  }
  if (MINOR_ISLANDS.some(island => isInsideCircle(point, island))) {
    return 'minor_island';
  }
  const town = findNearestTown(geography, point);
  if (!isInItaly(geography, point, calculateGreatCircleKm(point, town))) {
    return 'abroad';
  }
  return ISLAND_REGIONS[town.region] ?? 'mainland';
}
