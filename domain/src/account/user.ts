import type { User } from './models';

/** How long invoices, and the contracts and bookings of completed trips, outlive a deleted account. */
export const RECORD_RETENTION_YEARS = 10;

export function buildNewUser(
  fields: Pick<
    User,
    'id' | 'email' | 'language' | 'referralCode' | 'createdAt'
  >,
): User {
  return {
    phone: '',
    firstName: '',
    lastName: '',
    identityStatus: 'none',
    identityRejectReason: null,
    isLicencePending: false,
    licenceVerified: false,
    licenceNumber: null,
    licenceExpiresAt: null,
    invoiceDetails: null,
    providerCustomerId: null,
    referredBy: null,
    pointsBalance: 0,
    lifetimePoints: 0,
    tier: 'base',
    ...fields,
  };
}

export function isProfileComplete({
  firstName,
  lastName,
  phone,
}: User): boolean {
  return firstName !== '' && lastName !== '' && phone !== '';
}

/** The name must keep matching the identity document. firestore.rules enforces the same lock. */
export function isNameLocked({ identityStatus }: User): boolean {
  return identityStatus === 'pending' || identityStatus === 'verified';
}

export function formatFullName({
  firstName,
  lastName,
}: Pick<User, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}
