import type { Circle, Coordinates, Polygon } from '@corsia/domain';

import { NOTABLE_TOWNS, type NotableTown } from './notableTowns';

export interface Town extends Circle, NotableTown {
  name: string;
  province: string;
  region: string;
}

export interface Geography {
  towns: Town[];
  italy: Polygon[];
  neighbours: Polygon[];
}

type TownRow = [
  name: string,
  province: string,
  region: string,
  lat: number,
  lng: number,
];

const ORDINARY_TOWN: NotableTown = { rank: 1, radiusKm: 0, aliases: [] };

let geography: Promise<Geography> | undefined;

async function readGeography(): Promise<Geography> {
  const [{ default: towns }, { default: borders }] = await Promise.all([
    import('./data/towns.json'),
    import('./data/borders.json'),
  ]);
  return {
    towns: (towns.rows as TownRow[]).map(
      ([name, province, region, lat, lng]) => ({
        name,
        province,
        region,
        lat,
        lng,
        ...(NOTABLE_TOWNS[`${name} ${province}`] ?? ORDINARY_TOWN),
      }),
    ),
    italy: borders.italy as Polygon[],
    neighbours: borders.neighbours as Polygon[],
  };
}

/** Loads on first use, so that functions that handle no address start without the data. */
export function loadGeography(): Promise<Geography> {
  return (geography ??= readGeography());
}

/** Compares on a flat projection, which ranks nearby points correctly at a fraction of the cost. */
export function findNearestTown(
  { towns }: Geography,
  point: Coordinates,
): Town {
  const longitudeScale = Math.cos((point.lat * Math.PI) / 180);
  const measureOffset = (town: Town): number =>
    (town.lat - point.lat) ** 2 +
    ((town.lng - point.lng) * longitudeScale) ** 2;
  return towns.reduce((nearest, town) =>
    measureOffset(town) < measureOffset(nearest) ? town : nearest,
  );
}
