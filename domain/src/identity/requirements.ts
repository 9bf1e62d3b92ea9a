import type { User } from '../account';

export function isIdentityVerified(user: User): boolean {
  return user.identityStatus === 'verified';
}

/** A rental needs a verified identity and a verified licence that is still valid at `returnAt`. */
export function canRentUntil(user: User, returnAt: number): boolean {
  return (
    isIdentityVerified(user) &&
    user.licenceVerified &&
    user.licenceExpiresAt !== null &&
    user.licenceExpiresAt >= returnAt
  );
}

/** True while a check of the identity, or of the licence alone, awaits its decision. */
export function hasPendingIdentityCheck(user: User): boolean {
  return user.identityStatus === 'pending' || user.isLicencePending;
}
