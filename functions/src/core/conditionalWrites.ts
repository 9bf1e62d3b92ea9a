import { setTimeout } from 'node:timers/promises';

import {
  type DocumentReference,
  type DocumentSnapshot,
  GrpcStatus,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { type Changes, encodeChanges } from './database';

// Optimistic transactions: read without locks, then commit one batch whose preconditions fail if a
// document has changed since. Unlike `runTransaction`, a batch returns the version that it wrote, so
// a following write needs no read.

const MAX_ATTEMPT_COUNT = 30;
const RETRY_DELAY_STEP_MS = 20;

/** True when a batch wrote nothing, because one of its preconditions failed. */
export function isWriteConflict(error: unknown): boolean {
  // Reading `GrpcStatus` loads gRPC, so it is not read when this module loads.
  const conflictCodes: unknown[] = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ];
  return conflictCodes.includes((error as { code?: unknown }).code);
}

/** `readAndCommit` must read again whatever its batch depends on. */
export async function retryOnConflict<Result>(
  readAndCommit: () => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await readAndCommit();
    } catch (error) {
      if (!isWriteConflict(error) || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    // A random delay keeps many contenders from colliding again.
    await setTimeout(Math.random() * attemptNumber * RETRY_DELAY_STEP_MS);
  }
}

/** The SDK treats an undefined `lastUpdateTime` as no precondition at all. */
export function requireUpdateTime<Model>({
  ref,
  updateTime,
}: DocumentSnapshot<Model>): Timestamp {
  if (!updateTime) {
    throw new Error(
      `document ${ref.path} has no updateTime, because it does not exist`,
    );
  }
  return updateTime;
}

/** `batch` must have no earlier write to the document, which would itself fail the precondition. */
export function updateIfUnchanged<Model>(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Model>,
  changes: Changes<Model>,
): void {
  batch.update(snapshot.ref, encodeChanges(changes), {
    lastUpdateTime: requireUpdateTime(snapshot),
  });
}

/** Commits `batch`, and resolves to the new version of the document that it wrote last. */
export async function commitBatch(batch: WriteBatch): Promise<Timestamp> {
  const lastResult = (await batch.commit()).at(-1);
  if (!lastResult) {
    throw new Error('batch must have at least one write');
  }
  return lastResult.writeTime;
}

/** Reads the document and adds its conditional update to `batch`, unless it has been deleted. */
export async function updateIfPresent<Model>(
  batch: WriteBatch,
  reference: DocumentReference<Model>,
  getChanges: (model: Model) => Changes<Model>,
): Promise<void> {
  const snapshot = await reference.get();
  const model = snapshot.data();
  if (model !== undefined) {
    updateIfUnchanged(batch, snapshot, getChanges(model));
  }
}
