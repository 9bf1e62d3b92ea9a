import { FLIGHT_STATES, SECOND_MS } from '@corsia/domain';
import * as z from 'zod';

import type { FlightProvider } from './flightProvider';

export interface FlightFeedSettings {
  /** Receives `flightNumber` and `date` as query parameters. Empty when the operator has no feed. */
  feedUrl: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const HTTP_NOT_FOUND = 404;

const isoInstantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text));

const feedStatusSchema = z.object({
  scheduledArr: isoInstantSchema,
  estimatedArr: isoInstantSchema.nullable().default(null),
  status: z.enum(FLIGHT_STATES),
  terminal: z.string().nullable().default(null),
});

/** Without a feed every flight is unknown, and agents record flight statuses in the console. */
export function createHttpFlightProvider({
  feedUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: FlightFeedSettings): FlightProvider {
  return {
    async getStatus(flightNumber, date) {
      if (!feedUrl) {
        return null;
      }
      const url = new URL(feedUrl);
      url.searchParams.set('flightNumber', flightNumber);
      url.searchParams.set('date', date);

      const response = await fetch(url, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === HTTP_NOT_FOUND) {
        return null;
      }
      if (!response.ok) {
        throw new Error(
          `flight feed returned HTTP ${response.status} for ${flightNumber} on ${date}`,
        );
      }
      return {
        flightNumber,
        date,
        ...feedStatusSchema.parse(await response.json()),
      };
    },
  };
}
