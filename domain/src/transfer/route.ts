import type { Coordinates } from '../geo';
import { type Circle, isInsideCircle } from './areas';
import { calculateOverlandKm } from './waterBarriers';

export interface RouteEstimate {
  distanceKm: number;
  durationMin: number;
}

interface Terrain {
  /** Road distance divided by great-circle distance. */
  detourFactor: number;
  /** Multiplies the time that a road kilometre takes. */
  timeFactor: number;
  /** The great-circle length, from the end inside the zone, to which both factors apply. */
  reachKm: number;
}

const PLAIN_TERRAIN: Terrain = {
  detourFactor: 1.25,
  timeFactor: 1,
  reachKm: 0,
};

/** Regions where roads wind or follow a shore. */
const DETOUR_ZONES: (Circle & Terrain & { name: string })[] = [
  {
    name: 'Sorrento and Amalfi coasts',
    lat: 40.6,
    lng: 14.5,
    radiusKm: 14,
    detourFactor: 1.8,
    timeFactor: 1.35,
    reachKm: 35,
  },
  {
    name: 'Venice lagoon',
    lat: 45.44,
    lng: 12.36,
    radiusKm: 5,
    detourFactor: 1.7,
    timeFactor: 0.85,
    reachKm: 10,
  },
  {
    name: 'Cinque Terre',
    lat: 44.125,
    lng: 9.7,
    radiusKm: 6,
    detourFactor: 2,
    timeFactor: 1.3,
    reachKm: 15,
  },
  {
    name: 'Lake Como',
    lat: 46.02,
    lng: 9.25,
    radiusKm: 16,
    detourFactor: 1.45,
    timeFactor: 1.3,
    reachKm: 30,
  },
  {
    name: 'Upper Lake Garda',
    lat: 45.78,
    lng: 10.79,
    radiusKm: 15,
    detourFactor: 1.5,
    timeFactor: 1.25,
    reachKm: 30,
  },
  {
    name: 'Dolomites',
    lat: 46.5,
    lng: 11.95,
    radiusKm: 30,
    detourFactor: 1.7,
    timeFactor: 1.3,
    reachKm: 60,
  },
  {
    name: 'Upper Valtellina',
    lat: 46.42,
    lng: 10.35,
    radiusKm: 30,
    detourFactor: 1.65,
    timeFactor: 1.4,
    reachKm: 70,
  },
  {
    name: 'Aosta Valley',
    lat: 45.78,
    lng: 7.4,
    radiusKm: 35,
    detourFactor: 1.6,
    timeFactor: 1.05,
    reachKm: 70,
  },
  {
    name: 'Gargano',
    lat: 41.85,
    lng: 16.05,
    radiusKm: 20,
    detourFactor: 1.9,
    timeFactor: 1.2,
    reachKm: 60,
  },
];

/** Every trip starts in town traffic, continues on main roads, and only then reaches a motorway. */
const SPEED_BANDS = [
  { fromKm: 0, toKm: 6, speedKmh: 20 },
  { fromKm: 6, toKm: 36, speedKmh: 65 },
  { fromKm: 36, toKm: Infinity, speedKmh: 105 },
];

const MINUTES_PER_HOUR = 60;

function findMaxDetourTerrain(points: Coordinates[]): Terrain {
  return DETOUR_ZONES.filter(zone =>
    points.some(point => isInsideCircle(point, zone)),
  ).reduce<Terrain>(
    (maxTerrain, zone) =>
      zone.detourFactor > maxTerrain.detourFactor ? zone : maxTerrain,
    PLAIN_TERRAIN,
  );
}

function calculateDrivingMinutes(roadKm: number): number {
  return SPEED_BANDS.reduce((minutes, { fromKm, toKm, speedKmh }) => {
    const bandKm = Math.max(0, Math.min(roadKm, toKm) - fromKm);
    return minutes + (bandKm / speedKmh) * MINUTES_PER_HOUR;
  }, 0);
}

/** Estimates the road distance and the driving time, in whole units and at least 1 of each. */
export function estimateRoute(
  origin: Coordinates,
  destination: Coordinates,
): RouteEstimate {
  const overlandKm = calculateOverlandKm(origin, destination);
  const terrain = findMaxDetourTerrain([origin, destination]);
  const zoneKm = Math.min(overlandKm, terrain.reachKm);
  const zoneRoadKm = zoneKm * terrain.detourFactor;
  const roadKm =
    zoneRoadKm + (overlandKm - zoneKm) * PLAIN_TERRAIN.detourFactor;
  const minutes =
    calculateDrivingMinutes(roadKm) +
    calculateDrivingMinutes(zoneRoadKm) * (terrain.timeFactor - 1);

  return {
    distanceKm: Math.max(1, Math.round(roadKm)),
    durationMin: Math.max(1, Math.round(minutes)),
  };
}
