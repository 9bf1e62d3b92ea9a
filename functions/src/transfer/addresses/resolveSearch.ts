import {
  type GroupRequestReason,
  MAX_INSTANT_QUOTE_PASSENGERS,
  type TransferSearch,
} from '@corsia/domain';

import { type Geography, loadGeography } from './geography';
import { nameAddress } from './nameAddress';
import { findTerritory } from './territory';

export interface ResolvedSearch {
  /** With both addresses named from their coordinates. */
  search: TransferSearch;
  /** `null` when the trip has an instant price. */
  groupReason: GroupRequestReason | null;
}

function findGroupReason(
  geography: Geography,
  search: TransferSearch,
): GroupRequestReason | null {
  const territories = new Set(
    [search.pickup, search.dropOff].map(point =>
      findTerritory(geography, point),
    ),
  );
  if (territories.has('abroad')) {
    return 'abroad';
  }
  if (territories.has('car_free_venice')) {
    return 'car_free_venice';
  }
  // No vehicle is based on a minor island, so a trip within one needs a crossing too.
  if (territories.size > 1 || territories.has('minor_island')) {
    return 'sea_crossing';
  }
  return search.passengers > MAX_INSTANT_QUOTE_PASSENGERS
    ? 'large_group'
    : null;
}

export async function resolveSearch(
  search: TransferSearch,
): Promise<ResolvedSearch> {
  const geography = await loadGeography();
  return {
    search: {
      ...search,
      pickup: nameAddress(geography, search.pickup),
      dropOff: nameAddress(geography, search.dropOff),
    },
    groupReason: findGroupReason(geography, search),
  };
}
