import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import {
  commitBatch,
  isWriteConflict,
  requireUpdateTime,
} from './conditionalWrites';
import type { ServerContext } from './context';
import { requireData } from './database';
import {
  consumeHourlyLimit,
  type HourlyLimit,
  locateCounter,
} from './rateLimit';

interface CounterVersion {
  requestCount: number;
  updateTime: Timestamp;
}

interface NewDocument<Model> {
  reference: DocumentReference<Model>;
  model: Model;
}

const MAX_KNOWN_COUNTER_COUNT = 10_000;

/** Each counter as this instance last saw it. An outdated or missing entry fails a precondition, so it admits nothing. */
const knownCounters = new Map<string, CounterVersion>();

function storeKnownCounter(counterId: string, version: CounterVersion): void {
  if (knownCounters.size >= MAX_KNOWN_COUNTER_COUNT) {
    knownCounters.clear();
  }
  knownCounters.set(counterId, version);
}

/** Resolves to false, and writes nothing, when the counter is at the limit or is not as last seen. */
async function commitWithKnownCounter<Model>(
  context: ServerContext,
  limit: HourlyLimit,
  subject: string,
  document: NewDocument<Model>,
): Promise<boolean> {
  const { reference, expiresAt } = locateCounter(context, limit, subject);
  const knownVersion = knownCounters.get(reference.id);
  const requestCount = (knownVersion?.requestCount ?? 0) + 1;
  if (requestCount > limit.maxRequestCount) {
    return false;
  }

  const batch = context.database.firestore.batch();
  batch.set(document.reference, document.model);
  if (knownVersion) {
    batch.update(
      reference,
      { requestCount },
      { lastUpdateTime: knownVersion.updateTime },
    );
  } else {
    batch.create(reference, { id: reference.id, requestCount, expiresAt });
  }

  try {
    const updateTime = await commitBatch(batch);
    storeKnownCounter(reference.id, {
      requestCount,
      updateTime,
    });
    return true;
  } catch (error) {
    if (isWriteConflict(error)) {
      return false;
    }
    throw error;
  }
}

/**
 * `consumeHourlyLimit` followed by the write of `document`. The two share one round trip for the
 * first request of the hour, and for each one that follows a request to the same instance.
 */
export async function saveWithinHourlyLimit<Model>(
  context: ServerContext,
  limit: HourlyLimit,
  subject: string,
  document: NewDocument<Model>,
): Promise<void> {
  if (await commitWithKnownCounter(context, limit, subject, document)) {
    return;
  }
  const counter = await consumeHourlyLimit(context, limit, subject);
  storeKnownCounter(counter.id, {
    requestCount: requireData(counter).requestCount,
    updateTime: requireUpdateTime(counter),
  });
  await document.reference.set(document.model);
}
