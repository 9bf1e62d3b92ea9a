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
  identityRejectReason: string | null;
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
  createdAt: number;
}

/** Exists while the Auth user with this id holds the `agent` role. */
export interface Agent {
  id: string;
  email: string;
  createdAt: number;
}

export interface AccountCollections {
  users: User;
  agents: Agent;
}
