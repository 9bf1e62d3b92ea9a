import { ApiError, type ErrorCode, HOUR_MS, MINUTE_MS } from '@corsia/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from './context';
import { computeKeyedHash } from './signing';

export interface HourlyLimit {
  name: string;
  maxRequestCount: number;
  errorCode: ErrorCode;
}

/**
 * Counts one request of `subject` in the current clock hour, and refuses it past the limit. The
 * increment precedes the read, so parallel requests cannot exceed the limit and take no lock.
 */
export async function consumeHourlyLimit(
  { clock, database, settings }: ServerContext,
  limit: HourlyLimit,
  subject: string,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const expiresAt = (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  const counterId = computeKeyedHash(
    settings.signingSecret,
    `rate-limit:${limit.name}:${subject}:${expiresAt}`,
  );
  const reference = database.getReference('rateLimits', counterId);

  await reference.set(
    { requestCount: FieldValue.increment(1), expiresAt },
    { merge: true },
  );
  const requestCount = (await reference.get()).data()?.requestCount ?? 0;

  if (requestCount > limit.maxRequestCount) {
    throw new ApiError(
      limit.errorCode,
      `${limit.name} allows ${limit.maxRequestCount} requests an hour`,
      {
        limit: limit.maxRequestCount,
        retryMinutes: Math.ceil((expiresAt - nowMs) / MINUTE_MS),
      },
    );
  }
}
