import type { Address, Coordinates } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { loadGeography } from './addresses/geography';
import { nameLocation } from './addresses/nameAddress';

export async function describeLocation(
  _context: ServerContext,
  point: Coordinates,
): Promise<Address> {
  return nameLocation(await loadGeography(), point);
}
