import {
  type DriverPosition,
  driverPositionSchema,
  estimateRoute,
  getRideTarget,
  isRideLive,
  MINUTE_MS,
} from '@corsia/domain';
import * as z from 'zod';

import type { ServerContext } from '../../core/context';
import type { HttpEndpoint } from '../../core/feature';
import { isSameSecret } from '../../core/signing';
import { computeDriverToken } from './getDriverAccess';

/** A position dated further ahead would make every correct one look out of order. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

const HTTP_STATUS_BY_OUTCOME = {
  stored: 200,
  out_of_order: 200,
  invalid_position: 400,
  recorded_in_future: 400,
  unauthenticated: 401,
  method_not_allowed: 405,
  ride_not_live: 409,
};
type Outcome = keyof typeof HTTP_STATUS_BY_OUTCOME;

async function storePosition(
  { clock, database, settings }: ServerContext,
  position: DriverPosition,
  authorization: string,
): Promise<Outcome> {
  const rideReference = database.getReference('rides', position.bookingId);
  // Read outside the transaction, so that frequent positions never lock the booking.
  const booking = (
    await database.getReference('bookings', position.bookingId).get()
  ).data();

  return database.runTransaction<Outcome>(async transaction => {
    const ride = (await transaction.get(rideReference)).data();
    if (
      !ride ||
      !isSameSecret(
        authorization,
        `Bearer ${computeDriverToken(settings, ride)}`,
      )
    ) {
      return 'unauthenticated';
    }
    if (!booking || booking.type === 'rental' || !isRideLive(booking)) {
      return 'ride_not_live';
    }
    if (position.recordedAt > clock.getNowMs() + MAX_CLOCK_SKEW_MS) {
      return 'recorded_in_future';
    }
    if (ride.driverLat !== null && position.recordedAt <= ride.updatedAt) {
      return 'out_of_order';
    }
    transaction.set(rideReference, {
      ...ride,
      driverLat: position.lat,
      driverLng: position.lng,
      etaMin:
        booking.status === 'arrived'
          ? null
          : estimateRoute(position, getRideTarget(booking)).durationMin,
      updatedAt: position.recordedAt,
    });
    return 'stored';
  });
}

/** Takes a POST of a `DriverPosition`, with the ride's token as a bearer token, and replies `{outcome}`. */
export const receiveDriverPosition: HttpEndpoint = async (
  context,
  request,
  response,
) => {
  function sendOutcome(outcome: Outcome, message?: string): void {
    response.status(HTTP_STATUS_BY_OUTCOME[outcome]).json({ outcome, message });
  }

  const parsed = driverPositionSchema.safeParse(request.body);
  if (request.method !== 'POST') {
    sendOutcome('method_not_allowed');
  } else if (parsed.success) {
    sendOutcome(
      await storePosition(
        context,
        parsed.data,
        request.get('authorization') ?? '',
      ),
    );
  } else {
    sendOutcome('invalid_position', z.prettifyError(parsed.error));
  }
};
