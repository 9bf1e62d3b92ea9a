import {
  addRomeCalendarUnits,
  type Clock,
  formatRomeTime,
  FUNCTIONS_REGION,
  type IdentityCheck,
  type IdentityDecision,
  type IdentityResult,
  SECOND_MS,
} from '@corsia/domain';
import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import type { Settings } from '../../functions/src/core/settings';
import type { IdentityService } from '../../functions/src/providers/identityService';
import {
  DEFAULT_IDENTITY_OUTCOME,
  FAKE_REJECT_REASONS,
  IDENTITY_OUTCOMES,
  type IdentityOutcome,
} from './identityOutcomes';

const REVIEW_DURATION_MS = 4 * SECOND_MS;
const LICENCE_VALIDITY_MONTHS = 60;

interface FakeReview {
  decision: IdentityDecision | null;
  readyAtMs: number;
}

// The Functions emulator runs a process for each function, so the fake's state is in Firestore.
function getOutcomeReference(userId: string): DocumentReference {
  return getFirestore().collection('fakeIdentityOutcomes').doc(userId);
}

function getReviewReference(checkId: string): DocumentReference {
  return getFirestore().collection('fakeIdentityReviews').doc(checkId);
}

export async function setIdentityOutcome(
  userId: string,
  outcome: IdentityOutcome,
): Promise<void> {
  await getOutcomeReference(userId).set({ outcome });
}

async function readIdentityOutcome(userId: string): Promise<IdentityOutcome> {
  const snapshot = await getOutcomeReference(userId).get();
  return z
    .enum(IDENTITY_OUTCOMES)
    .default(DEFAULT_IDENTITY_OUTCOME)
    .parse(snapshot.get('outcome'));
}

function buildDecision(
  check: IdentityCheck,
  outcome: IdentityOutcome,
): IdentityDecision | null {
  if (outcome === 'wait_for_agent') {
    return null;
  }
  if (outcome === 'reject') {
    return {
      status: 'rejected',
      reason: FAKE_REJECT_REASONS[check.customer.language],
    };
  }
  const isLicenceApproved =
    check.isLicenceOnly ||
    (outcome === 'verify' &&
      check.photos.some(photo => photo.kind === 'licence'));
  const expiryDate = formatRomeTime(
    addRomeCalendarUnits(check.createdAt, LICENCE_VALIDITY_MONTHS, 'month'),
    'YYYY-MM-DD',
  );
  return {
    status: 'verified',
    licence: isLicenceApproved ? { number: 'MI7654321B', expiryDate } : null,
  };
}

async function postResult(
  settings: Settings,
  result: IdentityResult,
): Promise<void> {
  await fetch(`${settings.functionsOrigin}/identityCallback`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${settings.identityCallbackSecret}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(result),
  });
}

/** Keeps a check pending for a few seconds, then posts the customer's chosen outcome to the callback. */
export function createFakeIdentityService({
  clock,
  settings,
}: {
  clock: Clock;
  settings: Settings;
}): IdentityService {
  return {
    async startVerification(check) {
      const decision = buildDecision(
        check,
        await readIdentityOutcome(check.userId),
      );
      const review: FakeReview = {
        decision,
        readyAtMs: clock.getNowMs() + REVIEW_DURATION_MS,
      };
      await getReviewReference(check.id).set(review);
      if (decision) {
        setTimeout(() => {
          postResult(settings, { checkId: check.id, decision }).catch(
            (error: unknown) => {
              logger.warn('identity callback failed', {
                checkId: check.id,
                reason: String(error),
              });
            },
          );
        }, REVIEW_DURATION_MS);
      }
    },

    async getStatus(checkId) {
      const review = (await getReviewReference(checkId).get()).data() as
        FakeReview | undefined;
      if (!review) {
        return { status: 'not_started' };
      }
      return review.decision && clock.getNowMs() >= review.readyAtMs
        ? review.decision
        : { status: 'pending' };
    },
  };
}

const outcomeQuerySchema = z.object({
  userId: z.string().min(1),
  outcome: z.enum(IDENTITY_OUTCOMES).optional(),
});

/** For the control panel: replies with the outcome of `?userId=`, after setting it to `&outcome=` when given. */
export function createIdentityOutcomeFunction(): HttpsFunction {
  return onRequest(
    { region: FUNCTIONS_REGION, cors: true },
    async (request, response) => {
      const { userId, outcome } = outcomeQuerySchema.parse(request.query);
      if (outcome) {
        await setIdentityOutcome(userId, outcome);
      }
      response.json(await readIdentityOutcome(userId));
    },
  );
}
