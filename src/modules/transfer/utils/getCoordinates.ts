import type { Coordinates } from '@corsia/domain';

/** Drops the other fields of an address, which a map or a query key must not depend on. */
export function getCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}
