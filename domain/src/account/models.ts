import type { Tier } from '../club';
import type { InvoiceDetails } from '../documents';
import type { IdentityStatus } from '../identity';
import type { Language } from '../text';

/** `id` is the Firebase Auth uid. The name and phone are empty until a new customer gives them. */
export interface User {
  id: string;
  email: string;
  phone: string;
  firstName: string;
  lastName: string;
  language: Language;
  identityStatus: IdentityStatus;
  /** Why the latest check was rejected. With `identityStatus: 'verified'`, that check was of a licence. */
  identityRejectReason: string | null;
  /** A verified customer's licence is under review; `identityStatus` stays `verified` meanwhile. */
  isLicencePending: boolean;
  licenceVerified: boolean;
  licenceNumber: string | null;
  licenceExpiresAt: number | null;
  invoiceDetails: InvoiceDetails | null;
  /** The customer's id at the payment provider, created with the first payment. */
  providerCustomerId: string | null;
  referralCode: string;
  referredBy: string | null;
  pointsBalance: number;
  lifetimePoints: number;
  tier: Tier;
  /** The bookings that were unpaid at the last checkout, including its own. Absent before the first. */
  pendingBookingIds?: string[];
  createdAt: number;
}

/** The copy of a customer's details that a booking or a request keeps. */
export type CustomerContact = Pick<
  User,
  'firstName' | 'lastName' | 'email' | 'phone'
>;

/** Exists while the Auth user with this id holds the `agent` role. */
export interface Agent {
  id: string;
  email: string;
  createdAt: number;
}

/** `id` is a keyed hash of the address and the code's purpose. */
export interface EmailCode {
  id: string;
  codeHash: string;
  remainingAttemptCount: number;
  resendAt: number;
  expiresAt: number;
}

/** The work that remains after an account is deleted. `id` is the customer's former uid. */
export interface AccountDeletion {
  id: string;
  /** `erasing` until the customer's data is gone, then `retaining` while legal records are kept. */
  stage: 'erasing' | 'retaining';
  providerCustomerId: string | null;
  /** Held while `erasing`, for a fee that has no invoice yet. */
  invoiceDetails: InvoiceDetails | null;
  /** When the scheduled job next works on this deletion. */
  dueAt: number;
}

export interface AccountCollections {
  users: User;
  agents: Agent;
  emailCodes: EmailCode;
  accountDeletions: AccountDeletion;
}
