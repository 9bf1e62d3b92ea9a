import type { Circle, Coordinates, Polygon } from '@corsia/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { NOTABLE_TOWNS, type NotableTown } from './notableTowns';

export interface Town extends Circle, NotableTown {
  name: string;
  province: string;
  region: string;
}

export interface Geography {
  towns: Town[];
  /** A spatial index whose ids are indexes of `towns`. */
  townIndex: KDBush;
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

function buildTownIndex(towns: Town[]): KDBush {
  const townIndex = new KDBush(towns.length);
  towns.forEach(({ lng, lat }) => townIndex.add(lng, lat));
  return townIndex.finish();
}

async function readGeography(): Promise<Geography> {
  const [{ default: townData }, { default: borders }] = await Promise.all([
    import('./data/towns.json'),
    import('./data/borders.json'),
  ]);
  const towns = (townData.rows as TownRow[]).map(
    ([name, province, region, lat, lng]) => ({
      name,
      province,
      region,
      lat,
      lng,
      ...(NOTABLE_TOWNS[`${name} ${province}`] ?? ORDINARY_TOWN),
    }),
  );
  return {
    towns,
    townIndex: buildTownIndex(towns),
    italy: borders.italy as Polygon[],
    neighbours: borders.neighbours as Polygon[],
  };
}

/** Loads on first use, so that functions that handle no address start without the data. */
export function loadGeography(): Promise<Geography> {
  return (geography ??= readGeography());
}

export function findNearestTown(
  { towns, townIndex }: Geography,
  { lat, lng }: Coordinates,
): Town {
  const [nearestTown] = around(townIndex, lng, lat, 1).map(
    index => towns[index],
  );
  if (!nearestTown) {
    throw new Error('towns must not be empty');
  }
  return nearestTown;
}
