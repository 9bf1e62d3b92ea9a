import type { DriverAccess, ParsedInput, Ride } from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { requireData } from '../../core/database';
import type { Settings } from '../../core/settings';
import { computeKeyedHash } from '../../core/signing';

export function computeDriverToken(
  { signingSecret }: Settings,
  ride: Ride,
): string {
  return computeKeyedHash(
    signingSecret,
    `driver-position:${ride.id}:${ride.assignmentId}`,
  );
}

export async function getDriverAccess(
  { database, settings }: ServerContext,
  { bookingId }: ParsedInput<'getDriverAccess'>,
): Promise<DriverAccess> {
  const ride = requireData(
    await database.getReference('rides', bookingId).get(),
  );
  return {
    url: `${settings.functionsOrigin}/driverPosition`,
    token: computeDriverToken(settings, ride),
  };
}
