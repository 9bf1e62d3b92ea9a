import {
  ApiError,
  type ErrorCode,
  HOUR_MS,
  MINUTE_MS,
  type RateLimitCounter,
} from '@corsia/domain';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
} from 'firebase-admin/firestore';

import type { ServerContext } from './context';
import { computeKeyedHash } from './signing';

export interface HourlyLimit {
  name: string;
  maxRequestCount: number;
  errorCode: ErrorCode;
}

/** The counter of `subject` for the current clock hour. */
export function locateCounter(
  { clock, database, settings }: ServerContext,
  limit: HourlyLimit,
  subject: string,
): { reference: DocumentReference<RateLimitCounter>; expiresAt: number } {
  const expiresAt = (Math.floor(clock.getNowMs() / HOUR_MS) + 1) * HOUR_MS;
  const counterId = computeKeyedHash(
    settings.signingSecret,
    `rate-limit:${limit.name}:${subject}:${expiresAt}`,
  );
  return {
    reference: database.getReference('rateLimits', counterId),
    expiresAt,
  };
}

/**
 * Counts one request of `subject`, and refuses it past the limit. The increment precedes the read,
 * so parallel requests cannot exceed the limit and take no lock. Resolves to the counter.
 */
export async function consumeHourlyLimit(
  context: ServerContext,
  limit: HourlyLimit,
  subject: string,
): Promise<DocumentSnapshot<RateLimitCounter>> {
  const { reference, expiresAt } = locateCounter(context, limit, subject);
  await reference.set(
    { requestCount: FieldValue.increment(1), expiresAt },
    { merge: true },
  );
  const snapshot = await reference.get();

  if ((snapshot.data()?.requestCount ?? 0) > limit.maxRequestCount) {
    throw new ApiError(
      limit.errorCode,
      `${limit.name} allows ${limit.maxRequestCount} requests an hour`,
      {
        limit: limit.maxRequestCount,
        retryMinutes: Math.ceil(
          (expiresAt - context.clock.getNowMs()) / MINUTE_MS,
        ),
      },
    );
  }
  return snapshot;
}
