import {
  canRentUntil,
  hasPendingIdentityCheck,
  isIdentityVerified,
  type User,
} from '@corsia/domain';

export type IdentityState =
  | 'not_started'
  | 'pending'
  | 'rejected'
  | 'licence_missing'
  | 'licence_rejected'
  | 'licence_expiring'
  | 'verified';

/** `validUntilMs` is the return of the rental being booked, or the current time. */
export function getIdentityState(
  user: User,
  validUntilMs: number,
): IdentityState {
  if (hasPendingIdentityCheck(user)) {
    return 'pending';
  }
  if (!isIdentityVerified(user)) {
    return user.identityStatus === 'rejected' ? 'rejected' : 'not_started';
  }
  if (canRentUntil(user, validUntilMs)) {
    return 'verified';
  }
  if (user.identityRejectReason !== null) {
    return 'licence_rejected';
  }
  return user.licenceVerified ? 'licence_expiring' : 'licence_missing';
}
