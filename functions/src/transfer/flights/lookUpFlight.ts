import type { FlightStatus, ParsedInput } from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import type { PublicContext } from '../../core/context';
import { redactError } from '../../core/redactError';
import { consumeHourlyLimit, type HourlyLimit } from '../../core/rateLimit';

const LOOKUP_LIMIT: HourlyLimit = {
  name: 'lookUpFlight',
  maxRequestCount: 300,
  errorCode: 'flight_lookup_limit_reached',
};

/** A failing provider counts as an unknown flight, since the customer can enter the landing time. */
export async function lookUpFlight(
  context: PublicContext,
  { flightNumber, date }: ParsedInput<'lookUpFlight'>,
): Promise<FlightStatus | null> {
  await consumeHourlyLimit(
    context,
    LOOKUP_LIMIT,
    context.userId ?? context.clientAddress,
  );
  try {
    return await context.flightProvider.getStatus(flightNumber, date);
  } catch (error) {
    logger.warn('flight lookup failed', redactError(error));
    return null;
  }
}
