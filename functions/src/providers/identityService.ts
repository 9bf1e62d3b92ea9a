import type { IdentityCheck, IdentityDecision } from '@corsia/domain';

/** `not_started` means that the service has not received the check. */
export type VerificationStatus =
  { status: 'not_started' } | { status: 'pending' } | IdentityDecision;

/** The service reports its decision to the `identityCallback` endpoint. */
export interface IdentityService {
  /** Idempotent on `check.id`. */
  startVerification: (check: IdentityCheck) => Promise<void>;
  /** Polled for checks that are still pending here, in case a callback was lost. */
  getStatus: (checkId: string) => Promise<VerificationStatus>;
}
